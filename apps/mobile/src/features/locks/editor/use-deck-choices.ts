import { allowsDeck, type Deck } from '@earnstile/core';
import { useApp } from '../../../store';
import { useDeckProgress, useLibrary } from '../../library/use-library';

export function useDeckChoices(): (Deck & { needsPro: boolean })[] {
  const profile = useApp((state) => state.profile);
  const getProgress = useDeckProgress();
  return useLibrary().map((deck) => ({
    ...deck,
    needsPro: !allowsDeck(profile, deck, getProgress(deck.id).seen > 0),
  }));
}
