import { CARD_MODES } from '@earnstile/core';
import { sourceFromEntries } from '../drafts/source';
import type { Entry, FoundCard, ImportSource } from '../drafts/types';
import { checkCardCount } from '../outcome';
import { isBundledPicture } from '../pictures';
import { columnsFor } from '../table/roles';
import type { Table } from '../table/table';
import type { Pacer } from '../work';
import { EXPORT_COLUMNS } from './csv-columns';
import { unguardCell } from './text-guard';

export function isExportedCsv({ header }: Table): boolean {
  return EXPORT_COLUMNS.every(
    ({ name }, at) => header?.[at]?.toLowerCase() === name
  );
}

/** Our own export is taken at its word: nothing is trimmed or interpreted. */
export async function exportedCsvSource(
  { header, rows, title, setAside }: Table,
  pacer: Pacer
): Promise<ImportSource> {
  checkCardCount(rows.length);
  const choiceColumns = columnsFor('choice', header ?? []);
  const leftColumns = columnsFor('left', header ?? []);
  const entries: Entry[] = [];

  await pacer.each(rows, 1, ({ line, cells, cutOff }) => {
    const cell = (at: number): string => unguardCell(cells[at] ?? '');
    const card: FoundCard = { prompt: '', answer: '' };
    EXPORT_COLUMNS.forEach(({ field }, at) => {
      const text = cell(at);
      if (field === 'mode') {
        card.mode = CARD_MODES.find((mode) => mode === text);
      } else if (field === 'imageUri' ? isBundledPicture(text) : text) {
        card[field] = text;
      }
    });
    // A spreadsheet that dropped the apostrophe saves these in capitals.
    if (card.mode === 'truefalse') card.answer = card.answer.toLowerCase();

    const choices = choiceColumns.map(cell).filter(Boolean);
    if (choices.length > 0) card.choices = choices;
    const pairs = leftColumns
      .map((at) => ({ left: cell(at), right: cell(at + 1) }))
      .filter(({ left, right }) => left || right);
    if (pairs.length > 0) card.pairs = pairs;
    entries.push({ row: line, card, problem: cutOff ? 'cut-off' : undefined });
  });
  return sourceFromEntries(entries, { title, setAside });
}
