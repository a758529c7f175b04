import { hardestCards, type Review } from '..';

const review = (cardId: string, more: Partial<Review>): Review => ({
  cardId,
  easiness: 2.5,
  interval: 1,
  repetitions: 1,
  due: '2027-01-08',
  lapses: 0,
  lastResult: true,
  seenAt: 0,
  gradedOn: '2027-01-07',
  ...more,
});

test('cards of all decks rank by their misses, then by their easiness', () => {
  const hardest = hardestCards([
    {
      deckId: 'french',
      reviews: [
        review('once', { lapses: 1 }),
        review('twice', { lapses: 2, easiness: 1.9 }),
      ],
    },
    {
      deckId: 'cells',
      reviews: [review('worst', { lapses: 2, easiness: 1.3 })],
    },
  ]);
  expect(hardest).toEqual([
    { deckId: 'cells', cardId: 'worst', lapses: 2 },
    { deckId: 'french', cardId: 'twice', lapses: 2 },
    { deckId: 'french', cardId: 'once', lapses: 1 },
  ]);
});

test('a card never missed, or mastered since, is not hard', () => {
  const reviews = [
    review('easy', {}),
    review('learnt', { lapses: 4 }),
    review('learnt', { lapses: 4, repetitions: 3 }),
  ];
  expect(hardestCards([{ deckId: 'french', reviews }])).toEqual([]);
});
