import type { CardContent } from '@earnstile/core';
import { makeGap, toCard, toValues } from './card-values';

const PAIRS = [
  { left: 'Iron', right: 'Fe' },
  { left: 'Gold', right: 'Au' },
];

test.each<CardContent>([
  { mode: 'choice', prompt: 'cat', answer: 'gato', choices: ['perro'] },
  { mode: 'typed', prompt: 'cat', answer: 'gato', hint: 'g', explanation: 'e' },
  { mode: 'truefalse', prompt: 'Cats bark.', answer: 'false' },
  { mode: 'gap', prompt: 'el ___ negro', answer: 'gato' },
  { mode: 'match', prompt: 'Symbols', answer: '', pairs: PAIRS },
  { mode: 'picture', prompt: 'What?', answer: 'gato', imageUri: 'cat.png' },
])('a $mode card round-trips through the form values', (card) => {
  expect(toCard(toValues(card))).toEqual(card);
});

test('toCard omits the fields of other modes', () => {
  const card: CardContent = { mode: 'typed', prompt: 'cat', answer: 'gato' };
  const values = {
    ...toValues(card),
    pairs: PAIRS,
    wrong: [{ text: 'perro' }],
  };
  expect(toCard(values)).toEqual(card);
});

describe('makeGap', () => {
  test('leaves selected outer spaces in the prompt', () => {
    expect(
      makeGap({ prompt: 'el gato negro', answer: '' }, { start: 2, end: 8 })
    ).toEqual({ prompt: 'el ___ negro', answer: 'gato' });
  });

  test('restores the answer of the previous gap', () => {
    expect(
      makeGap({ prompt: 'el ___ negro', answer: 'gato' }, { start: 7, end: 12 })
    ).toEqual({ prompt: 'el gato ___', answer: 'negro' });
  });

  test('inserts a gap at an empty selection', () => {
    expect(
      makeGap({ prompt: 'el ', answer: 'gato' }, { start: 3, end: 3 })
    ).toEqual({ prompt: 'el ___', answer: 'gato' });
  });
});
