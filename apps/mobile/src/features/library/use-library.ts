import { bundledDecks } from '@earnstile/content';
import { NO_PROGRESS, type Deck, type DeckProgress } from '@earnstile/core';
import type { ParseKeys } from 'i18next';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shell/locale';
import { useApp } from '../../store';
import { useProgressByDeck } from './use-progress-by-deck';

/** Every deck: the learner's own, then the built-in ones, Pro's included. */
export function useLibrary(): readonly Deck[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const own = useApp((state) => state.decks);
  return useMemo(
    () => [
      ...own,
      ...bundledDecks(language).map((deck) => ({
        ...deck,
        title: t(`builtIn.${deck.id}.title` as ParseKeys),
        createdAt: 0,
      })),
    ],
    [own, language, t]
  );
}

/** Names a deck by its id, also after it has been deleted. */
export function useDeckTitle(): (deckId: string) => string {
  const { t } = useTranslation();
  const library = useLibrary();
  return useCallback(
    (deckId) =>
      library.find(({ id }) => id === deckId)?.title ?? t('common.deletedDeck'),
    [library, t]
  );
}

/** A deck's seen, due and mastered counts, without loading its cards. */
export function useDeckProgress(): (deckId: string) => DeckProgress {
  const progressByDeck = useProgressByDeck();
  return useCallback(
    (deckId) => progressByDeck?.get(deckId) ?? NO_PROGRESS,
    [progressByDeck]
  );
}
