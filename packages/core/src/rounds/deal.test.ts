import fc from 'fast-check';
import { dealCards, fillHand, newProfile, studySize, type Review } from '..';
import { cardsOf, noon } from './test/table';

const profile = newProfile({ at: noon('2027-01-07') });

const review = (
  cardId: string,
  due: string,
  seenAt: number,
  repetitions = 1
): Review => ({
  cardId,
  due,
  seenAt,
  repetitions,
  easiness: 2.5,
  interval: 1,
  lapses: 0,
  lastResult: true,
  gradedOn: '2027-01-01',
});
const ids = (cards: { id: string }[]) => cards.map(({ id }) => id);

const plain = {
  deckId: 'a',
  cards: cardsOf('a', 5),
  reviews: [
    review('a0', '2027-02-01', 900),
    review('a1', '2027-01-07', 100),
    review('a2', '2027-02-01', 200),
    review('a4', '2027-01-02', 800),
  ],
};
const exam = {
  deckId: 'x',
  cards: cardsOf('x', 2),
  reviews: [
    review('x0', '2027-03-01', 300, 3),
    review('x1', '2027-03-01', 950),
  ],
};

it('deals overdue, then exam, then new, then least recently seen', () => {
  const calendar = { ...profile, examDates: { x: '2027-01-07' } };
  expect(ids(dealCards([plain, exam], 7, calendar))).toEqual([
    'a4',
    'a1',
    'x1',
    'a3',
    'a2',
    'x0',
    'a0',
  ]);
});

it('gives a past exam no place', () => {
  const calendar = { ...profile, examDates: { x: '2027-01-06' } };
  expect(ids(dealCards([plain, exam], 7, calendar)).at(-1)).toBe('x1');
});

it('takes new cards from each deck in turn', () => {
  const piles = ['a', 'b'].map((deckId) => ({
    deckId,
    cards: cardsOf(deckId, 9),
    reviews: [],
  }));
  expect(ids(dealCards(piles, 4, profile))).toEqual(['a0', 'b0', 'a1', 'b1']);
});

it('always reaches the size with distinct cards, Essentials filling in', () => {
  const essentials = { deckId: 'e', cards: cardsOf('e', 20), reviews: [] };
  fc.assert(
    fc.property(fc.nat(30), fc.integer({ min: 3, max: 20 }), (own, size) => {
      const pile = { deckId: 'a', cards: cardsOf('a', own), reviews: [] };
      const hand = fillHand(
        dealCards([pile], size, profile),
        essentials,
        size,
        profile
      );
      expect(new Set(ids(hand)).size).toBe(size);
      expect(hand.filter(({ deckId }) => deckId === 'a')).toHaveLength(
        Math.min(own, size)
      );
    })
  );
});

it('studies up to 10 cards and at least 3', () => {
  expect([0, 3, 7, 500].map(studySize)).toEqual([3, 3, 7, 10]);
});
