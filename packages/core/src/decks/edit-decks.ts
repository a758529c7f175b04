import type { Card, CardContent, CardRef } from '../model/card';
import { ofDeck, type Change } from '../model/collections';
import { ESSENTIALS_ID, type Deck } from '../model/deck';
import type { Lock } from '../model/lock';
import type { Profile } from '../model/profile';
import type { Review, Tally } from '../model/review';
import { reviewsByCard, tallyOf } from '../rounds/reviews';
import { cardProblems } from './card-problems';
import { deckTitleSchema } from './deck-title';
import { withExamDate } from './exam';
import { limitOnSaving, type DeckLimit, type DeckState } from './room';

/** `gone`: the deck or the card is not, or no longer, one of the learner's. */
export type SaveCardsRefusal = DeckLimit | 'bad-title' | 'flagged' | 'gone';

export type NewDeck = Pick<Deck, 'id' | 'title' | 'source' | 'language'>;

const isFlagged = (card: CardContent): boolean => cardProblems(card).length > 0;

function replaceItem<Item>(
  items: readonly Item[],
  before: Item,
  after: Item
): Item[] {
  return items.map((item) => (item === before ? after : item));
}

/** A round that was dealt a deleted card is abandoned. Its minutes stay. */
function abandoning(
  profile: Profile,
  isDeleted: (card: CardRef) => boolean
): Profile {
  const rounds = profile.rounds.filter(
    ({ cardQueue }) => !cardQueue.some(isDeleted)
  );
  return { ...profile, rounds };
}

function deckToFill(
  { profile, decks }: DeckState,
  into: NewDeck | string
): Deck | 'gone' | 'bad-title' {
  if (typeof into === 'string') {
    return decks.find(({ id }) => id === into) ?? 'gone';
  }
  const title = deckTitleSchema.safeParse(into.title).data;
  return title
    ? { ...into, title, createdAt: profile.clock.at, cardCount: 0 }
    : 'bad-title';
}

/** Saves all the cards or none: as a new deck, or `into` the deck of an id. */
export function saveCards(
  state: DeckState,
  into: NewDeck | string,
  contents: readonly CardContent[],
  newId: () => string
): Change | SaveCardsRefusal {
  const deck = deckToFill(state, into);
  if (typeof deck === 'string') return deck;
  if (contents.some(isFlagged)) return 'flagged';
  const exists = state.decks.includes(deck);
  const limit = limitOnSaving(
    state,
    exists ? deck : undefined,
    contents.length
  );
  if (limit) return limit;

  const filled = { ...deck, cardCount: deck.cardCount + contents.length };
  const cards = contents.map((content) => ({
    ...content,
    id: newId(),
    deckId: deck.id,
  }));
  return {
    replace: {
      decks: exists
        ? replaceItem(state.decks, deck, filled)
        : [...state.decks, filled],
    },
    append: ofDeck('cards', deck.id, cards),
  };
}

/** The card keeps its id, and with it its place in the schedule. */
export function editCard(
  cards: readonly Card[],
  { deckId, cardId }: CardRef,
  content: CardContent
): Change | 'flagged' | 'gone' {
  const card = cards.find(({ id }) => id === cardId);
  if (!card) return 'gone';
  if (isFlagged(content)) return 'flagged';
  const edited = { ...content, id: cardId, deckId };
  return { replace: ofDeck('cards', deckId, replaceItem(cards, card, edited)) };
}

export function deleteCard(
  state: DeckState & { cards: readonly Card[]; reviews: readonly Review[] },
  { deckId, cardId }: CardRef
): Change | 'gone' {
  const deck = state.decks.find(({ id }) => id === deckId);
  const cards = state.cards.filter(({ id }) => id !== cardId);
  if (!deck || cards.length === state.cards.length) return 'gone';

  const reviews = reviewsByCard(state.reviews);
  const review = reviews.get(cardId);
  return {
    profile: abandoning(state.profile, (card) => card.cardId === cardId),
    replace: {
      decks: replaceItem(state.decks, deck, {
        ...deck,
        cardCount: cards.length,
      }),
      ...ofDeck('cards', deckId, cards),
      ...ofDeck(
        'reviews',
        deckId,
        [...reviews.values()].filter((each) => each !== review)
      ),
    },
    append: { tallies: review ? [tallyOf(deckId, review, -1)] : [] },
  };
}

export function renameDeck(
  decks: readonly Deck[],
  deckId: string,
  typed: string
): Change | 'bad-title' | 'gone' {
  const deck = decks.find(({ id }) => id === deckId);
  if (!deck) return 'gone';
  const title = deckTitleSchema.safeParse(typed).data;
  if (!title) return 'bad-title';
  return { replace: { decks: replaceItem(decks, deck, { ...deck, title }) } };
}

/** Falls back to Essentials if `deckId` is the lock's only deck. */
function removeDeckFromLock(lock: Lock, deckId: string): Lock {
  const others = lock.deckIds.filter((id) => id !== deckId);
  return { ...lock, deckIds: others.length > 0 ? others : [ESSENTIALS_ID] };
}

export interface LockDeckSetting {
  lockId: string;
  deckId: string;
  included: boolean;
}

/** Includes a deck in a lock's `deckIds`, or excludes it. */
export function setLockDeck(
  locks: readonly Lock[],
  { lockId, deckId, included }: LockDeckSetting
): Change | 'gone' {
  const lock = locks.find(({ id }) => id === lockId);
  if (!lock) return 'gone';
  const updatedLock = included
    ? { ...lock, deckIds: [...new Set([deckId, ...lock.deckIds])] }
    : removeDeckFromLock(lock, deckId);
  return { replace: { locks: replaceItem(locks, lock, updatedLock) } };
}

export function deleteDeck(
  state: DeckState & { locks: readonly Lock[]; tallies: readonly Tally[] },
  deckId: string
): Change | 'gone' {
  const decks = state.decks.filter(({ id }) => id !== deckId);
  if (decks.length === state.decks.length) return 'gone';
  return {
    profile: abandoning(
      withExamDate(state.profile, deckId, null),
      (card) => card.deckId === deckId
    ),
    replace: {
      decks,
      locks: state.locks.map((lock) => removeDeckFromLock(lock, deckId)),
      tallies: state.tallies.filter((tally) => tally.deckId !== deckId),
      ...ofDeck('cards', deckId, []),
      ...ofDeck('reviews', deckId, []),
    },
  };
}
