import { allowsDeck, type Deck, type DeckProgress } from '@earnstile/core';
import { useApp } from '../../store';

/** Whether studying `deck` would open the paywall. */
export function useNeedsPro(deck: Deck, progress: DeckProgress): boolean {
  return useApp(({ profile }) => !allowsDeck(profile, deck, progress.seen > 0));
}
