import { ESSENTIALS_ID } from '@earnstile/core';
import type { DeckEntry } from '../bundled-deck';

export const essentials: DeckEntry = {
  id: ESSENTIALS_ID,
  describe: () => ({ source: 'essentials', language: 'en', cardCount: 127 }),
  load: async () => (await import('./english')).cards,
};
