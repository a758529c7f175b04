import type { Draft, Duplicate } from '@earnstile/formats';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useLoaded } from '../../shell/use-loaded';
import { useStore } from '../../store';
import type { DraftTools } from './revise';

export type Duplicates = ReadonlyMap<string, Duplicate>;

/**
 * Finds the `drafts` that repeat an earlier draft or a card of `deckId`. The
 * deck is read only once, or saving would mark every draft as a duplicate.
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
  // Deferred, so that the list paints before thousands of drafts are compared.
  const deferredDrafts = useDeferredValue(drafts);
  return useMemo(
    () => tools.findDuplicates(deferredDrafts, deckCards),
    [tools, deferredDrafts, deckCards]
  );
}
