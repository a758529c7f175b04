import { CARD_MODES } from '@earnstile/core';
import { cardsReplySchema } from '@earnstile/relay-client';
import fc from 'fast-check';
import { readModelCards } from './model-cards';

const GOOD = { mode: 'typed', prompt: 'Capital of Peru?', answer: 'Lima' };

const read = (...cards: unknown[]) =>
  readModelCards({ cards }, 10).cards.map(({ id, deckId, ...card }) => card);

test.each([
  [{ choices: null, pairs: null, explanation: null }, {}],
  [{ mode: undefined, answer: ' Lima ' }, {}],
  [{ mode: 'picture', imageUri: 'https://example.com/a.png' }, {}],
  [{ mode: 'choice', choices: ['Lima', 'Lima', ''] }, {}],
  [
    { mode: 'multiple_choice', answer: 4, choices: [3, 4] },
    { mode: 'choice', answer: '4', choices: ['3', '4'] },
  ],
  [
    { mode: 'choice', answer: 'C', choices: ['A', 'B12', 'Folate'] },
    { mode: 'choice', answer: 'C', choices: ['A', 'B12', 'Folate'] },
  ],
  [
    { mode: 'truefalse', answer: 'True', choices: ['True', 'False'] },
    { mode: 'truefalse', answer: 'true' },
  ],
  [
    { mode: 'true_false', answer: false },
    { mode: 'truefalse', answer: 'false' },
  ],
  [
    { mode: 'gap', prompt: '______ is in Peru.' },
    { mode: 'gap', prompt: '___ is in Peru.' },
  ],
])('%j is read as %j', (given, expected) => {
  expect(read({ ...GOOD, ...given })).toEqual([{ ...GOOD, ...expected }]);
});

test.each([
  null,
  'a card',
  { ...GOOD, prompt: ' ' },
  { ...GOOD, answer: null },
  { ...GOOD, answer: 'a'.repeat(1001) },
  { ...GOOD, mode: 'gap' },
  { ...GOOD, mode: 'truefalse' },
  { ...GOOD, mode: 'match', pairs: [{ left: 'a', right: 'b' }] },
  { ...GOOD, mode: 'choice', answer: 'B', choices: ['Quito', 'Lima'] },
])('bad card %# is left out, and the rest kept', (bad) => {
  expect(read(bad, GOOD)).toEqual([GOOD]);
});

test('ids are its own, and there are no more cards than asked for', () => {
  const given = Array(5).fill({ ...GOOD, id: 'essentials-1' });
  const ids = readModelCards(given, 3).cards.map(({ id }) => id);
  expect(new Set(ids).size).toBe(3);
  expect(ids).not.toContain('essentials-1');
});

test('whatever the model writes, the app accepts the reply', () => {
  const value = fc.oneof(fc.string(), fc.jsonValue({ maxDepth: 1 }));
  const card = fc.record({
    mode: fc.constantFrom(...CARD_MODES, null),
    prompt: value,
    answer: value,
    choices: fc.option(fc.array(value)),
  });
  fc.assert(
    fc.property(fc.array(card), (cards) => {
      const reply = readModelCards({ cards: [...cards, GOOD] }, 50);
      expect(cardsReplySchema.safeParse(reply).success).toBe(true);
    })
  );
});
