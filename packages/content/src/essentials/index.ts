import { ESSENTIALS_ID } from '@earnstile/core';
import { toCards } from '../authored/to-cards';
import type { DeckEntry } from '../bundled-deck';
import { translations, WORLDWIDE_COUNT } from './generated';

const ENGLISH_ONLY_COUNT = 120;

/** A learner is asked only the cards that exist in their language. */
export const essentials: DeckEntry = {
  id: ESSENTIALS_ID,
  describe(uiLanguage) {
    const translated = translations.has(uiLanguage);
    return {
      source: 'essentials',
      language: translated ? uiLanguage : 'en',
      cardCount: WORLDWIDE_COUNT + (translated ? 0 : ENGLISH_ONLY_COUNT),
    };
  },
  async load(uiLanguage) {
    const cards = await (translations.get(uiLanguage)?.() ??
      import('./english'));
    return toCards(ESSENTIALS_ID, cards.default);
  },
};
