import { cardProblems, type CardContent } from '@earnstile/core';
import { MAX_CARDS } from '../limits';
import { Refused, type Outcome } from '../outcome';
import { attempt, type Work } from '../work';
import { finishCard } from './choose-mode';
import type { Draft, DraftNotice, DraftOptions, ImportSource } from './types';

const NO_NOTICES: readonly DraftNotice[] = [];

/** A source's cards in its own order, flagged ones included. */
export function draftCards(
  source: ImportSource,
  options: DraftOptions = source.defaults,
  work: Work = {}
): Promise<Outcome<{ drafts: Draft[] }>> {
  return attempt(work, async (pacer) => {
    const read = source.records.reader(options);
    const drafts: Draft[] = [];
    await pacer.each(new Array(source.records.count), 1, (_, index) => {
      read(index).forEach((entry, part) => {
        const card = finishCard(entry.card, options);
        drafts.push({
          key: `${index}.${part}`,
          row: entry.row,
          card,
          // The reader's problem is the cause of any others.
          problems: entry.problem ? [entry.problem] : cardProblems(card),
          notices: entry.notices ?? NO_NOTICES,
        });
      });
      if (drafts.length > MAX_CARDS) throw new Refused('too-many-cards');
    });
    return { drafts };
  });
}

/** The draft after an edit, which settles whatever the reader flagged. */
export function editDraft(draft: Draft, card: CardContent): Draft {
  return { ...draft, card, problems: cardProblems(card) };
}
