import type { Card } from '@earnstile/core';
import type { BundledDeck, DeckEntry } from './bundled-deck';
import { essentials } from './essentials';
import { packs } from './packs';
import { themes } from './themes';

export {
  getPackCover,
  loadClip,
  loadPackEntries,
  meaningLanguage,
  type PackCover,
  type PackEntry,
} from './packs';
export { loadPicture } from './pictures/load-picture';

const DECKS: readonly DeckEntry[] = [essentials, ...packs, ...themes];

export function bundledDecks(uiLanguage: string): readonly BundledDeck[] {
  return DECKS.map((deck) => ({
    id: deck.id,
    ...deck.describe(uiLanguage),
  })).filter(({ cardCount }) => cardCount > 0);
}

/** A built-in deck's cards in the order they are first dealt, or none. */
export async function loadBundledCards(
  deckId: string,
  uiLanguage: string
): Promise<readonly Card[]> {
  return DECKS.find(({ id }) => id === deckId)?.load(uiLanguage) ?? [];
}
