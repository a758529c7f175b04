import { getPackCover, type PackCover } from '@earnstile/content';
import type { Deck, DeckProgress } from '@earnstile/core';
import { useDeckProgress, useLibrary } from '../library/use-library';

export interface Pack extends Deck {
  cover: PackCover;
  progress: DeckProgress;
}

/** Returns the language packs available in the interface language. */
export function usePacks(): readonly Pack[] {
  const library = useLibrary();
  const getProgress = useDeckProgress();
  return library
    .filter(({ source }) => source === 'pack')
    .map((deck) => ({
      ...deck,
      cover: getPackCover(deck.language),
      progress: getProgress(deck.id),
    }));
}
