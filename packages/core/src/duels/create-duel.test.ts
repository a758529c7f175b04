import fc from 'fast-check';
import { dealChoices, dealDuelCards, DUEL_CARDS, type CardContent } from '..';
import { createCards } from '../decks/test/deck-fixture';

const randomArbitrary = fc
  .infiniteStream(fc.nat(999))
  .map((values) => () => values.next().value / 1000);

function dealOrThrow(
  deck: CardContent[],
  random = () => 0.5,
  fitsInLink: (cards: CardContent[]) => boolean = () => true
) {
  const dealtCards = dealDuelCards(deck, random, fitsInLink);
  if (typeof dealtCards === 'string')
    throw new Error(`dealDuelCards returned "${dealtCards}"`);
  return dealtCards;
}

function createDeck(count: number, fields: Partial<CardContent>) {
  return createCards(count).map((card) => ({ ...card, ...fields }));
}

it('deals ten distinct cards of the deck', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 40 }),
      randomArbitrary,
      (count, random) => {
        const deck = createCards(count);
        const dealtCards = dealOrThrow(deck, random);
        expect(new Set(dealtCards.map(({ prompt }) => prompt)).size).toBe(
          DUEL_CARDS
        );
        expect(deck).toEqual(expect.arrayContaining(dealtCards));
      }
    )
  );
});

it('gives both players the same four choices for each card', () => {
  fc.assert(
    fc.property(randomArbitrary, (random) => {
      const dealtCards = dealOrThrow(
        createDeck(30, { mode: 'choice' }),
        random
      );
      for (const card of dealtCards) {
        const displayedChoices = dealChoices(card, dealtCards, random);
        expect(displayedChoices).toHaveLength(4);
        expect(new Set(displayedChoices)).toEqual(new Set(card.choices));
      }
    }),
    { numRuns: 20 }
  );
});

it('omits ids, clips and explanations', () => {
  const extraFields = { id: 'c', audioText: 'clip', explanation: 'because' };
  expect(dealOrThrow(createDeck(10, extraFields))).toEqual(createCards(10));
});

it('deals cards with a bundled picture', () => {
  const deck = createDeck(10, { imageUri: 'bundled:cat' });
  expect(dealOrThrow(deck)).toEqual(deck);
});

it('refuses a deck of nine cards', () => {
  expect(() => dealOrThrow(createCards(9))).toThrow('too-few-cards');
});

it('does not count cards with a stored picture', () => {
  const deck = [...createCards(9), ...createDeck(5, { imageUri: 'cat.png' })];
  expect(() => dealOrThrow(deck)).toThrow('too-few-cards');
});

describe('when the random deal does not fit in a link', () => {
  const longCards = createDeck(10, { hint: 'a long hint' });
  const hasNoHints = (cards: CardContent[]) => cards.every(({ hint }) => !hint);

  it('deals the shortest cards', () => {
    const deck = [...longCards, ...createCards(10)];
    expect(dealOrThrow(deck, undefined, hasNoHints)).toEqual(createCards(10));
  });

  it('refuses if the shortest cards do not fit either', () => {
    expect(() => dealOrThrow(longCards, undefined, hasNoHints)).toThrow(
      'cards-too-long'
    );
  });
});
