import type { Deck, DeckProgress } from '@earnstile/core';

interface Mastery {
  part: number;
  total: number;
  /** From 0 to 1. */
  share: number;
}

export function masteryOf(
  { cardCount: total }: Deck,
  { mastered }: DeckProgress
): Mastery {
  // Essentials has fewer cards in some languages than may have been mastered.
  const part = Math.min(mastered, total);
  return { part, total, share: total > 0 ? part / total : 0 };
}
