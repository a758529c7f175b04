import { loadBundledCards } from '@earnstile/content';
import type { Card } from '@earnstile/core';
import { useCallback } from 'react';
import { useLanguage } from '../../shell/locale';
import { useLoaded } from '../../shell/use-loaded';
import { useApp, useCollection } from '../../store';

/** Only the learner's own decks can be changed. */
export function useIsOwnDeck(deckId: string): boolean {
  return useApp(({ decks }) => decks.some(({ id }) => id === deckId));
}

/** Any deck's cards, kept up to date. Undefined while they first load. */
export function useDeckCards(deckId: string): readonly Card[] | undefined {
  const language = useLanguage();
  const stored = useCollection(`cards/${deckId}`);
  const bundled = useLoaded(
    useCallback(() => loadBundledCards(deckId, language), [deckId, language])
  );
  return useIsOwnDeck(deckId) ? stored : bundled;
}
