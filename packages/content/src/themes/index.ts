import { interleave } from '../authored/interleave';
import { toCards, type AuthoredCard } from '../authored/to-cards';
import type { DeckEntry } from '../bundled-deck';

function theme(
  id: string,
  cardCount: number,
  loadTopics: () => Promise<{ topics: AuthoredCard[][] }>
): DeckEntry {
  return {
    id,
    describe: () => ({ source: 'pro_pack', language: 'en', cardCount }),
    load: async () => toCards(id, interleave((await loadTopics()).topics)),
  };
}

export const themes: readonly DeckEntry[] = [
  theme('theme-space', 62, () => import('./space')),
  theme('theme-nature', 62, () => import('./nature')),
  theme('theme-history', 62, () => import('./history')),
  theme('theme-arts', 62, () => import('./arts')),
];
