import type { Draft, Duplicate } from '@earnstile/formats';
import { useCallback, useMemo } from 'react';
import { useLoaded } from '../../shell/use-loaded';
import { useStore } from '../../store';
import type { DraftTools } from './revise';

export type Duplicates = ReadonlyMap<string, Duplicate>;

/**
 * The drafts that repeat an earlier one, or a card of the deck they will join.
 * That deck is read once: as they are saved, they would all turn up in it.
 */
export function useDuplicates(
  tools: DraftTools,
  drafts: readonly Draft[],
  deckId?: string
): Duplicates {
  const store = useStore();
  const deckCards = useLoaded(
    useCallback(
      async () => (deckId ? store.read(`cards/${deckId}`) : undefined),
      [store, deckId]
    )
  );
  return useMemo(
    () => tools.findDuplicates(drafts, deckCards),
    [tools, drafts, deckCards]
  );
}
