import type { LocalDate } from '../model/primitives';
import type { Review, Tally } from '../model/review';

const MASTERED_REPETITIONS = 3;

export function isMastered(review: Review | undefined): boolean {
  return (review?.repetitions ?? 0) >= MASTERED_REPETITIONS;
}

const indexes = new WeakMap<readonly Review[], Map<string, Review>>();

/** Each card's present review, from a deck's stored list. */
export function reviewsByCard(
  reviews: readonly Review[]
): ReadonlyMap<string, Review> {
  let index = indexes.get(reviews);
  if (!index) {
    index = new Map();
    for (const review of reviews) index.set(review.cardId, review);
    indexes.set(reviews, index);
  }
  return index;
}

/** The row that counts a card in (1) or out (-1) of its deck's totals. */
export function tallyOf(deckId: string, review: Review, sign: 1 | -1): Tally {
  return {
    deckId,
    due: review.due,
    cards: sign,
    mastered: isMastered(review) ? sign : 0,
  };
}

/** One row for each deck and day, leaving out those that cancel. */
export function sumTallies(tallies: readonly Tally[]): Tally[] {
  const sums = new Map<string, Tally>();
  for (const tally of tallies) {
    const key = `${tally.due}${tally.deckId}`;
    const sum = sums.get(key);
    sums.set(key, {
      ...tally,
      cards: tally.cards + (sum?.cards ?? 0),
      mastered: tally.mastered + (sum?.mastered ?? 0),
    });
  }
  return [...sums.values()].filter(
    (sum) => sum.cards !== 0 || sum.mastered !== 0
  );
}

export interface DeckProgress {
  seen: number;
  due: number;
  mastered: number;
}

export const NO_PROGRESS: DeckProgress = { seen: 0, due: 0, mastered: 0 };

export function progressByDeck(
  tallies: readonly Tally[],
  today: LocalDate
): ReadonlyMap<string, DeckProgress> {
  const decks = new Map<string, DeckProgress>();
  for (const { deckId, due, cards, mastered } of tallies) {
    const progress = decks.get(deckId) ?? { ...NO_PROGRESS };
    progress.seen += cards;
    progress.mastered += mastered;
    if (due <= today) progress.due += cards;
    decks.set(deckId, progress);
  }
  return decks;
}
