import type { CardRef } from '@earnstile/core';
import { router } from 'expo-router';

type StudyChoice = { deckId: string } | { cards: readonly CardRef[] };

/** Studies one deck, some chosen cards, or with neither whatever is due. */
export function openStudy(choice?: StudyChoice): void {
  if (!choice) return router.push('/study');
  const params =
    'deckId' in choice
      ? { deck: choice.deckId }
      : {
          deck: [...new Set(choice.cards.map(({ deckId }) => deckId))].join(),
          cards: choice.cards.map(({ cardId }) => cardId).join(),
        };
  router.push({ pathname: '/study', params });
}
