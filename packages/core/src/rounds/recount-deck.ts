import type { Tally } from '../model/review';
import type { DeckPile } from './deal';
import { reviewsByCard, tallyOf } from './reviews';

/** Replaces the tallies of `deckId` with ones that count only `cards`. */
export function recountDeck(
  tallies: readonly Tally[],
  { deckId, cards, reviews }: DeckPile
): Tally[] {
  const reviewsByCardId = reviewsByCard(reviews);
  const deckTallies = cards
    .flatMap((card) => reviewsByCardId.get(card.id) ?? [])
    .map((review) => tallyOf(deckId, review, 1));
  return [
    ...tallies.filter((tally) => tally.deckId !== deckId),
    ...deckTallies,
  ];
}
