import fc from 'fast-check';
import { newLock } from '../locks/edit-locks';
import { ESSENTIALS_ID } from '../model/deck';
import {
  isMastered,
  NO_PROGRESS,
  progressByDeck,
  reviewsByCard,
} from '../rounds/reviews';
import { deleteCard, deleteDeck, saveCards } from './edit-decks';
import { createCards, DeckFixture } from './test/deck-fixture';

const DECK_IDS = ['french', 'biology', 'history'];
const INITIAL_CARD_COUNT = 4;

interface Operation {
  type: 'play' | 'miss' | 'add-cards' | 'delete-card' | 'delete-deck';
  deckId: string;
  /** A round size, a card count or a card index, depending on `type`. */
  operand: number;
  elapsedDays: number;
}

const operationArbitrary = fc.record<Operation>({
  // Rounds are the most frequent, so that cards get mastered before deletion.
  type: fc.oneof(
    { weight: 12, arbitrary: fc.constant('play') },
    {
      weight: 8,
      arbitrary: fc.constantFrom('miss', 'add-cards', 'delete-card'),
    },
    { weight: 1, arbitrary: fc.constant('delete-deck') }
  ),
  deckId: fc.constantFrom(...DECK_IDS),
  operand: fc.integer({ min: 1, max: 6 }),
  elapsedDays: fc.nat(8),
});
const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});

function createFixture() {
  const fixture = new DeckFixture({ pro: true });
  for (const deckId of DECK_IDS) fixture.addDeck(deckId, INITIAL_CARD_COUNT);
  return fixture;
}

function applyOperation(fixture: DeckFixture, operation: Operation) {
  const { type, deckId, operand, elapsedDays } = operation;
  fixture.advanceDays(elapsedDays);
  const state = fixture.getState(deckId);
  if (state.cards.length === 0) return;

  switch (type) {
    case 'play':
      return fixture.playRound(deckId, operand);
    case 'miss':
      return fixture.playRound(deckId, operand, { missFirstCard: true });
    case 'add-cards':
      return fixture.applyChange(
        saveCards(state, deckId, createCards(operand), fixture.generateId)
      );
    case 'delete-card': {
      const cardId = state.cards[operand % state.cards.length]!.id;
      return fixture.applyChange(deleteCard(state, { deckId, cardId }));
    }
    case 'delete-deck':
      return fixture.applyChange(deleteDeck(state, deckId));
  }
}

/** Computes a deck's progress from its cards and reviews, without tallies. */
function recountProgress(fixture: DeckFixture, deckId: string) {
  const { cards, reviews, profile } = fixture.getState(deckId);
  const cardReviews = cards.flatMap(
    ({ id }) => reviewsByCard(reviews).get(id) ?? []
  );
  return {
    seen: cardReviews.length,
    due: cardReviews.filter(({ due }) => due <= profile.clock.date).length,
    mastered: cardReviews.filter(isMastered).length,
  };
}

test('tallies equal a recount after every operation', () => {
  fc.assert(
    fc.property(operationsArbitrary, (operations) => {
      const fixture = createFixture();
      for (const operation of operations) {
        applyOperation(fixture, operation);
        const { tallies, profile } = fixture.getState();
        const progress = progressByDeck(tallies, profile.clock.date);
        expect(DECK_IDS.map((id) => progress.get(id) ?? NO_PROGRESS)).toEqual(
          DECK_IDS.map((id) => recountProgress(fixture, id))
        );
      }
    })
  );
});

test('cardCount equals the number of stored cards', () => {
  fc.assert(
    fc.property(operationsArbitrary, (operations) => {
      const fixture = createFixture();
      for (const operation of operations) applyOperation(fixture, operation);
      for (const deck of fixture.getState().decks) {
        expect(fixture.getState(deck.id).cards).toHaveLength(deck.cardCount);
      }
    })
  );
});

test('a lock always references at least one deck, and only existing decks', () => {
  const lockDeckIds = fc.subarray(DECK_IDS, { minLength: 1 });
  const deletedDeckIds = fc.shuffledSubarray(DECK_IDS);
  fc.assert(
    fc.property(lockDeckIds, deletedDeckIds, (deckIds, deletedIds) => {
      const fixture = createFixture();
      const lock = newLock({ id: 'a', name: 'A', targets: [], createdAt: 0 });
      fixture.applyChange({ replace: { locks: [{ ...lock, deckIds }] } });

      for (const deckId of deletedIds) {
        fixture.applyChange(deleteDeck(fixture.getState(), deckId));
      }

      const { decks, locks } = fixture.getState();
      const existingIds = [ESSENTIALS_ID, ...decks.map(({ id }) => id)];
      expect(locks[0]!.deckIds).not.toEqual([]);
      expect(existingIds).toEqual(expect.arrayContaining(locks[0]!.deckIds));
    })
  );
});
