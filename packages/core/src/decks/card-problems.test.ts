import type { CardContent } from '../model/card';
import {
  cardProblems,
  MAX_CARD_LENGTH,
  type CardProblem,
} from './card-problems';

const VALID_CARD: CardContent = {
  mode: 'typed',
  prompt: 'cat',
  answer: 'gato',
};

function createPairs(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    left: `left ${index}`,
    right: `right ${index}`,
  }));
}

test.each<[string, Partial<CardContent>]>([
  ['a choice card without choices', { mode: 'choice' }],
  ['the answer 0', { answer: '0' }],
  ['a false statement', { mode: 'truefalse', answer: 'false' }],
  ['a sentence with a gap', { mode: 'gap', prompt: 'el ___ negro' }],
  ['2 pairs', { mode: 'match', answer: '', pairs: createPairs(2) }],
  ['6 pairs', { mode: 'match', answer: '', pairs: createPairs(6) }],
])('accepts %s', (_, overrides) => {
  expect(cardProblems({ ...VALID_CARD, ...overrides })).toEqual([]);
});

test.each<[string, CardProblem, Partial<CardContent>]>([
  ['a whitespace prompt', 'no-prompt', { prompt: ' \n\u00A0' }],
  ['an empty answer', 'no-answer', { answer: '' }],
  ['a gap card without a gap', 'no-gap', { mode: 'gap' }],
  ['a non-boolean answer', 'not-true-or-false', { mode: 'truefalse' }],
  ['1 pair', 'pair-count', { mode: 'match', pairs: createPairs(1) }],
  ['7 pairs', 'pair-count', { mode: 'match', pairs: createPairs(7) }],
  [
    'a pair with an empty side',
    'half-pair',
    { mode: 'match', pairs: [...createPairs(2), { left: 'a', right: '' }] },
  ],
  [
    'fields that total over MAX_CARD_LENGTH',
    'too-long',
    { explanation: 'x'.repeat(MAX_CARD_LENGTH) },
  ],
])('reports %s as %s', (_, expected, overrides) => {
  expect(cardProblems({ ...VALID_CARD, ...overrides })).toEqual([expected]);
});

test('reports every problem of a card', () => {
  expect(cardProblems({ mode: 'typed', prompt: '', answer: '' })).toEqual([
    'no-prompt',
    'no-answer',
  ]);
});
