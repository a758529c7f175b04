import type { CardRef } from '../model/card';
import type { Review } from '../model/review';
import { isMastered, reviewsByCard } from '../rounds/reviews';

export interface HardCard extends CardRef {
  /** The days on which it was missed. */
  lapses: number;
}

/** Cards that were missed and not mastered since, the most often missed first. */
export function hardestCards(
  decks: readonly { deckId: string; reviews: readonly Review[] }[]
): HardCard[] {
  return decks
    .flatMap(({ deckId, reviews }) =>
      [...reviewsByCard(reviews).values()]
        .filter((review) => review.lapses > 0 && !isMastered(review))
        .map((review) => ({ deckId, ...review }))
    )
    .sort(
      (a, b) =>
        b.lapses - a.lapses || a.easiness - b.easiness || b.seenAt - a.seenAt
    )
    .map(({ deckId, cardId, lapses }) => ({ deckId, cardId, lapses }));
}
