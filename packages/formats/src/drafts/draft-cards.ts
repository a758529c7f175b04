import { cardProblems, type CardContent } from '@earnstile/core';
import { MAX_CARDS } from '../limits';
import { Refused, type Outcome } from '../outcome';
import { attempt, type Work } from '../work';
import { finishCard } from './choose-mode';
import type {
  Draft,
  DraftNotice,
  DraftOptions,
  Entry,
  ImportSource,
} from './types';

const NO_NOTICES: readonly DraftNotice[] = [];

function createDraft(key: string, entry: Entry, options: DraftOptions): Draft {
  const card = finishCard(entry.card, options);
  return {
    key,
    row: entry.row,
    card,
    // `entry.problem` is the cause of any others.
    problems: entry.problem ? [entry.problem] : cardProblems(card),
    notices: entry.notices ?? NO_NOTICES,
  };
}

/** A source's cards in its own order, flagged ones included. */
export function draftCards(
  source: ImportSource,
  options: DraftOptions = source.defaults,
  work: Work = {}
): Promise<Outcome<{ drafts: Draft[] }>> {
  return attempt(work, async (pacer) => {
    const readEntries = source.records.reader(options);
    const drafts: Draft[] = [];
    await pacer.each(new Array(source.records.count), 1, (_, recordIndex) => {
      let entryIndex = 0;
      for (const entry of readEntries(recordIndex)) {
        drafts.push(
          createDraft(`${recordIndex}.${entryIndex}`, entry, options)
        );
        entryIndex += 1;
      }
      if (drafts.length > MAX_CARDS) throw new Refused('too-many-cards');
    });
    return { drafts };
  });
}

/** The draft after an edit, which settles whatever the reader flagged. */
export function editDraft(draft: Draft, card: CardContent): Draft {
  return { ...draft, card, problems: cardProblems(card) };
}
