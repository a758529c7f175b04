import { excerptOf } from './pdf-excerpt';
import { MAX_TEXT } from './plan-parts';

const PAGES = ['One', '', 'Three', 'a'.repeat(MAX_TEXT), null];
const file = {
  pageCount: PAGES.length,
  pageText: async (page: number) =>
    PAGES[page - 1] ?? Promise.reject(new Error()),
  close: jest.fn(),
};

test.each([
  ['1', '3', { ok: true, text: 'One\n\nThree', pagesWithoutText: 1 }],
  ['2', '2', { ok: false, reason: 'no-text' }],
  ['3', '4', { ok: false, reason: 'too-much-text' }],
  ['5', '5', { ok: false, reason: 'damaged' }],
])('pages %s to %s give %j', async (from, to, expected) => {
  const pdf = { name: 'a.pdf', file, range: { from, to } };
  expect(await excerptOf(pdf)).toEqual(expected);
});
