import type { CardContent } from '@earnstile/core';
import type { Draft, DraftOptions, ImportSource } from '@earnstile/formats';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../shell/navigation';
import type { Refusal } from '../create/refusal-text';
import { getDefaultPrompt } from '../decks/card-form/default-prompt';
import { revise, type DraftTools, type Revisions } from './revise';

interface Made {
  options: DraftOptions;
  drafts: readonly Draft[];
  refusal?: Refusal;
}

export interface Drafting {
  /** Undefined until the first are made. */
  drafts?: readonly Draft[];
  refusal?: Refusal;
  options: DraftOptions;
  changeOptions: (change: Partial<DraftOptions>) => void;
  /** From 0 to 1 while the drafts are behind the options. */
  progress: number | null;
  /** Returns to the options of the drafts shown or, with none yet, leaves. */
  cancel: () => void;
  edit: (key: string, card: CardContent) => void;
  remove: (keys: readonly string[]) => void;
  /** How many cards `undoRemoval` would bring back. */
  lastRemoved: number;
  undoRemoval: () => void;
  revised: boolean;
}

export function useDrafts(tools: DraftTools, source: ImportSource): Drafting {
  const { t } = useTranslation();
  const [options, setOptions] = useState<DraftOptions>(() => ({
    ...source.defaults,
    stockPrompts: {
      picture: getDefaultPrompt(t, 'picture'),
      match: getDefaultPrompt(t, 'match'),
    },
  }));
  const [made, setMade] = useState<Made>();
  const [progress, setProgress] = useState(0);
  const [edits, setEdits] = useState<Revisions['edits']>(new Map());
  const [removals, setRemovals] = useState<Revisions['removals']>([]);
  const behind = made?.options !== options;

  useEffect(() => {
    if (!behind) return;
    const work = new AbortController();
    void tools
      .draftCards(source, options, {
        signal: work.signal,
        onProgress: setProgress,
      })
      .then((outcome) => {
        if (outcome.ok) setMade({ options, drafts: outcome.drafts });
        else if (outcome.reason !== 'cancelled') {
          setMade({ options, drafts: [], refusal: outcome.reason });
        }
      });
    return () => work.abort();
  }, [tools, source, options, behind]);

  return {
    drafts: useMemo(
      () =>
        made && revise(tools, made.drafts, made.options, { edits, removals }),
      [tools, made, edits, removals]
    ),
    refusal: made?.refusal,
    options,
    changeOptions(change) {
      setProgress(0);
      setOptions({ ...options, ...change });
    },
    progress: behind ? progress : null,
    cancel: () => (made ? setOptions(made.options) : goBack('/decks')),
    edit: (key, card) =>
      setEdits(
        new Map(edits).set(key, { card, under: made?.options ?? options })
      ),
    remove: useCallback(
      (keys) => setRemovals((before) => [...before, keys]),
      []
    ),
    lastRemoved: removals.at(-1)?.length ?? 0,
    undoRemoval: () => setRemovals(removals.slice(0, -1)),
    revised: edits.size > 0 || removals.length > 0,
  };
}
