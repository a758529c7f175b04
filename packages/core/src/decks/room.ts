import type { Deck } from '../model/deck';
import type { Profile } from '../model/profile';
import { allows, FREE_LIMITS } from '../pro/free-plan';

export interface DeckState {
  profile: Profile;
  /** The learner's own. Built-in decks are not among them, so none can change. */
  decks: readonly Deck[];
}

export type DeckLimit = 'decks' | 'cards';

/** The free limit that keeps `count` cards out of a deck, or out of a new one. */
export function limitOnSaving(
  { profile, decks }: DeckState,
  into: Deck | undefined,
  count: number
): DeckLimit | null {
  if (!into && !allows(profile, 'decks', decks.length + 1)) return 'decks';
  return allows(profile, 'cards', (into?.cardCount ?? 0) + count)
    ? null
    : 'cards';
}

/** How many more cards a deck, or a new one, takes without Pro. */
export function freeRoomIn(deck: Deck | undefined): number {
  return Math.max(FREE_LIMITS.cards - (deck?.cardCount ?? 0), 0);
}
