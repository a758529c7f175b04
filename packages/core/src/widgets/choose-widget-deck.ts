import type { Collections } from '../model/collections';
import { ESSENTIALS_ID } from '../model/deck';
import type { Profile } from '../model/profile';
import { isExamComing } from '../rounds/deal';
import { progressByDeck } from '../rounds/reviews';

type Library = Pick<Collections, 'decks' | 'locks' | 'tallies'>;

/**
 * The one deck from which hourly cards are dealt, chosen without loading any
 * cards: the most cards due, else a coming exam, a lock's deck, the newest own
 * deck, or Essentials.
 */
export function chooseWidgetDeck(
  profile: Profile,
  { decks, locks, tallies }: Library,
  isAllowed: (deckId: string) => boolean
): string {
  const dueDeckIds = [...progressByDeck(tallies, profile.clock.date)]
    .filter(([, { due }]) => due > 0)
    .sort(([, a], [, b]) => b.due - a.due)
    .map(([deckId]) => deckId);
  const examDeckIds = Object.keys(profile.examDates).filter((deckId) =>
    isExamComing(profile, deckId)
  );
  const lockDeckIds = locks
    .flatMap(({ deckIds }) => deckIds)
    .filter((deckId) => deckId !== ESSENTIALS_ID);
  const ownDeckIds = decks
    .filter(({ cardCount }) => cardCount > 0)
    .sort((a, b) => b.createdAt - a.createdAt)
    .map(({ id }) => id);

  const candidates = [dueDeckIds, examDeckIds, lockDeckIds, ownDeckIds].flat();
  return candidates.find(isAllowed) ?? ESSENTIALS_ID;
}
