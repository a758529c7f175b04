import type { CardContent } from '@earnstile/core';
import type { Draft } from './types';

/** What a draft repeats: an earlier row, or a card of the deck it will join. */
export type Duplicate = { of: 'row'; row: number } | { of: 'deck' };

/** Remembered, so that looking again after one edit costs little. */
const fingerprints = new WeakMap<CardContent, string>();

function fingerprint(card: CardContent): string {
  let print = fingerprints.get(card);
  if (print === undefined) {
    const pairs = card.pairs?.flatMap(({ left, right }) => [left, right]) ?? [];
    print = [card.prompt, card.answer, ...pairs]
      .map((text) => text.trim())
      .join('\0')
      .normalize()
      .toLowerCase()
      .replace(/\s+/g, ' ');
    fingerprints.set(card, print);
  }
  return print;
}

/** By draft key. Letter case and spacing make no difference. */
export function findDuplicates(
  drafts: readonly Draft[],
  deckCards: readonly CardContent[] = []
): Map<string, Duplicate> {
  const seen = new Map<string, Duplicate>(
    deckCards.map((card) => [fingerprint(card), { of: 'deck' }])
  );
  const duplicates = new Map<string, Duplicate>();
  for (const { key, row, card, problems } of drafts) {
    if (problems.length > 0) continue;
    const print = fingerprint(card);
    const earlier = seen.get(print);
    if (earlier) duplicates.set(key, earlier);
    else seen.set(print, { of: 'row', row });
  }
  return duplicates;
}
