import { allows, type Deck } from '@earnstile/core';
import { useApp } from '../../../store';
import { useLibrary } from '../../library/use-library';

export function useDeckChoices(): (Deck & { needsPro: boolean })[] {
  const themed = useApp(({ profile }) => allows(profile, 'themedDecks'));
  return useLibrary().map((deck) => ({
    ...deck,
    needsPro: deck.source === 'pro_pack' && !themed,
  }));
}
