import { loadBundledCards } from '@earnstile/content';
import {
  ESSENTIALS_ID,
  progressByDeck,
  recountDeck,
  type DeckProgress,
} from '@earnstile/core';
import { useCallback, useMemo } from 'react';
import { useLanguage } from '../../shell/locale';
import { useLoaded } from '../../shell/use-loaded';
import { useApp, useCollection } from '../../store';

/**
 * Returns the progress of each deck by id, or undefined while loading. Essentials
 * is recounted, because its set of cards depends on the interface language.
 */
export function useProgressByDeck():
  ReadonlyMap<string, DeckProgress> | undefined {
  const language = useLanguage();
  const today = useApp((state) => state.profile.clock.date);
  const tallies = useCollection('tallies');
  const reviews = useCollection(`reviews/${ESSENTIALS_ID}`);
  const cards = useLoaded(
    useCallback(() => loadBundledCards(ESSENTIALS_ID, language), [language])
  );
  return useMemo(() => {
    if (!tallies || !reviews || !cards) return undefined;
    const essentials = { deckId: ESSENTIALS_ID, cards, reviews };
    return progressByDeck(recountDeck(tallies, essentials), today);
  }, [tallies, reviews, cards, today]);
}
