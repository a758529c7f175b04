import fc from 'fast-check';
import { splitText } from './split-text';

test.each([
  ['a paragraph', `${'a '.repeat(22)}b\n\nc. d ${'e '.repeat(25)}`, /b$/],
  ['a sentence', `${'a '.repeat(22)}b. c\nd ${'e '.repeat(25)}`, /b\.$/],
  [
    'a sentence without spaces',
    `${'水'.repeat(45)}。${'火'.repeat(54)}`,
    /。$/,
  ],
])('a cut falls after %s', (_, text, ending) => {
  expect(splitText(text, 60)).toEqual([
    expect.stringMatching(ending),
    expect.any(String),
  ]);
});

test('nothing is lost, no character is halved, and no piece is long', () => {
  const unit = fc.constantFrom('a', '𠮷', '😀', ' ', '\n', '\r\n', '. ');
  const bare = (text: string) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(
      fc.string({ unit, size: 'large' }),
      fc.integer({ min: 8, max: 200 }),
      (text, length) => {
        const pieces = splitText(text, length);
        expect(bare(pieces.join(''))).toBe(bare(text));
        for (const piece of pieces) {
          expect(piece).toMatch(/^\P{Surrogate}+$/u);
          expect(piece.length).toBeLessThanOrEqual(length * 1.5);
        }
      }
    )
  );
});
