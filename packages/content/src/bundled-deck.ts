import type { Card } from '@earnstile/core';

export interface BundledDeck {
  id: string;
  source: 'essentials' | 'pack' | 'pro_pack';
  language: string;
  /** How many cards a learner with this interface language is asked. */
  cardCount: number;
}

/** A built-in deck: described at start-up, loaded when it is first dealt. */
export interface DeckEntry {
  id: string;
  describe(uiLanguage: string): Omit<BundledDeck, 'id'>;
  load(uiLanguage: string): Promise<readonly Card[]>;
}
