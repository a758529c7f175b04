import { allowsDeck, type Deck } from '@earnstile/core';
import { useApp } from '../../store';
import { useDeckProgress } from '../library/use-library';

/** Whether studying `deck` would open the paywall. */
export function useNeedsPro(deck: Deck): boolean {
  const getProgress = useDeckProgress();
  const isStarted = getProgress(deck.id).seen > 0;
  return useApp(({ profile }) => !allowsDeck(profile, deck, isStarted));
}
