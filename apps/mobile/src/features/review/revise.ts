import type { CardContent } from '@earnstile/core';
import type * as Tools from '@earnstile/formats/drafts';

export type DraftTools = typeof Tools;

/** What the learner did to single cards, by draft key. It outlasts any options. */
export interface Revisions {
  edits: ReadonlyMap<string, { card: CardContent; under: Tools.DraftOptions }>;
  /** One batch for each removal, so that the last can be undone. */
  removals: readonly (readonly string[])[];
}

/** The drafts as revised. An edited card follows options changed since its edit. */
export function revise(
  tools: DraftTools,
  drafts: readonly Tools.Draft[],
  options: Tools.DraftOptions,
  { edits, removals }: Revisions
): Tools.Draft[] {
  const removed = new Set(removals.flat());
  return drafts
    .filter(({ key }) => !removed.has(key))
    .map((draft) => {
      const edit = edits.get(draft.key);
      if (!edit) return draft;
      const swap = options.swap !== edit.under.swap;
      const card =
        swap || options.ask !== edit.under.ask
          ? tools.finishCard(edit.card, { ...options, swap })
          : edit.card;
      return tools.editDraft(draft, card);
    });
}
