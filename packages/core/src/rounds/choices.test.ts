import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { dealChoices, foldText, isPair, type CardContent } from '..';

const random = seedrandom('choices');
const card = (
  prompt: string,
  answer: string,
  choices?: string[]
): CardContent => ({ mode: 'choice', prompt, answer, choices });
const deckOf = (...answers: string[]) =>
  answers.map((answer, index) => card(`q${index}`, answer));
const everyChoice = (asked: CardContent, deck: CardContent[]) =>
  [
    ...new Set(
      Array.from({ length: 40 }, () =>
        dealChoices(asked, [asked, ...deck], random)
      ).flat()
    ),
  ].sort();

it('offers authored choices once each, with or without the answer among them', () => {
  const options = dealChoices(
    card('q', 'a', ['A.', 'b', 'B', 'c', '']),
    deckOf('z'),
    random
  );
  expect(options.map(foldText).sort()).toEqual(['a', 'b', 'c']);
});

it('never offers another right answer as a wrong one', () => {
  const deck = [
    card('Big?', 'large'),
    ...deckOf('HUGE!', 'huge; vast', 'tiny', 'red'),
  ];
  expect(everyChoice(card('big', 'huge'), deck)).toEqual([
    'huge',
    'red',
    'tiny',
  ]);
  expect(everyChoice(card('big', 'huge', ['large', 'wee']), deck)).toEqual([
    'huge',
    'wee',
  ]);
});

it('draws choices of the same kind', () => {
  const deck = deckOf(
    '1914',
    '1789',
    '1066',
    'Rome',
    'Oslo',
    'Lima',
    'кот',
    'дом',
    'сад'
  );
  expect(everyChoice(card('q', '1945'), deck)).toEqual([
    '1066',
    '1789',
    '1914',
    '1945',
  ]);
  expect(everyChoice(card('q', 'лес'), deck)).toEqual([
    'дом',
    'кот',
    'лес',
    'сад',
  ]);
});

it('draws choices of like length', () => {
  const deck = deckOf(
    ...Array.from({ length: 60 }, (_, index) => 'x'.repeat(index + 1))
  );
  const lengths = everyChoice(card('q', 'y'.repeat(30)), deck).map(
    ({ length }) => length
  );
  expect(Math.min(...lengths)).toBeGreaterThan(22);
  expect(Math.max(...lengths)).toBeLessThan(40);
});

it('always holds the answer exactly once', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ minLength: 1, maxLength: 4 }), { minLength: 1 }),
      (answers) => {
        const deck = deckOf(...answers);
        const options = dealChoices(deck[0]!, deck, random);
        expect(options).toContain(answers[0]);
        expect(new Set(options.map(foldText)).size).toBe(options.length);
        expect(options.length).toBeLessThanOrEqual(4);
      }
    )
  );
});

it('pairs tiles by their words', () => {
  const pairs = [
    { left: 'whale', right: 'mammal' },
    { left: 'bat', right: 'Mammal' },
    { left: 'owl', right: 'bird' },
  ];
  expect(isPair(pairs, { left: 'whale', right: 'Mammal' })).toBe(true);
  expect(isPair(pairs, { left: 'bat', right: 'bird' })).toBe(false);
});
