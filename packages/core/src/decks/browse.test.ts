import fc from 'fast-check';
import type { CardContent } from '../model/card';
import type { Review } from '../model/review';
import { hasStanding, searchCards, standingOf } from './browse';

const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

function createReview(repetitions: number, due: string): Review {
  return {
    cardId: 'card',
    easiness: 2.5,
    interval: 1,
    repetitions,
    due,
    lapses: 0,
    lastResult: true,
    seenAt: 0,
    gradedOn: '2027-01-06',
  };
}

describe('standing', () => {
  test.each([
    ['new', undefined],
    ['due', createReview(1, TODAY)],
    ['learning', createReview(2, TOMORROW)],
    ['mastered', createReview(3, TOMORROW)],
  ])('classifies a %s card', (expected, review) => {
    expect(standingOf(review, TODAY)).toBe(expected);
  });

  test('a mastered card that is due matches both filters', () => {
    const review = createReview(3, TODAY);
    expect(hasStanding('due', review, TODAY)).toBe(true);
    expect(hasStanding('mastered', review, TODAY)).toBe(true);
  });
});

describe('searchCards', () => {
  const cards: CardContent[] = [
    { mode: 'typed', prompt: 'the summer', answer: 'l’été', hint: 'season' },
    { mode: 'typed', prompt: 'the language', answer: 'C++' },
    {
      mode: 'match',
      prompt: 'symbols',
      answer: '',
      pairs: [{ left: 'Iron', right: 'Fe' }],
    },
  ];

  test.each([
    ['ignores case, accents and apostrophe style', "L'ETE", ['the summer']],
    ['requires every word, in any order', 'summer the', ['the summer']],
    ['searches hints', 'season', ['the summer']],
    ['searches pairs', 'iron', ['symbols']],
    ['treats symbols literally', 'c++', ['the language']],
    ['returns nothing without a match', 'winter', []],
  ])('%s', (_, query, expectedPrompts) => {
    const prompts = searchCards(cards, query).map(({ prompt }) => prompt);
    expect(prompts).toEqual(expectedPrompts);
  });

  test('returns every card for a blank query', () => {
    expect(searchCards(cards, '  ')).toEqual(cards);
  });

  test('finds a Greek word by an upper-case prefix that ends in sigma', () => {
    const card: CardContent = { mode: 'typed', prompt: 'κόσμος', answer: 'x' };
    expect(searchCards([card], 'ΚΟΣ')).toEqual([card]);
  });

  test('finds any card by its own prompt', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (prompt) => {
        const card: CardContent = { mode: 'typed', prompt, answer: 'answer' };
        expect(searchCards([card], prompt)).toEqual([card]);
      })
    );
  });
});
