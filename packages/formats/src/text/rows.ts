import { hasCloze } from '../anki/cloze';
import type { Table } from '../table/table';
import type { Pacer } from '../work';
import { readDelimited } from './delimited';
import { withHead } from './head';
import { isStacked, readList, readStacked, withoutListMarkers } from './list';
import { mendOverflow } from './overflow';
import { chooseSeparator, splitPair } from './separators';

/** Where a text came from, which says how far it can be trusted to be tidy. */
export type Origin =
  'table-file' | 'json-file' | 'file' | 'word-list' | 'reply';

/** Excel's way to name the separator, on a line of its own. */
const STATED_SEPARATOR = /^"?sep=([\t,;|:~])"?[\t,;]*(?=\n)/i;
/** Below this share of its lines, a delimiter is one of a mixture. */
const TABLE_SHARE = 0.6;

/** Quizlet can export all on one line, with a semicolon between cards. */
function withOneCardALine(text: string): string {
  if (text.trim().includes('\n')) return text;
  const lines = text.replace(/;(?! )/g, '\n');
  const first = lines.trim().split('\n', 3);
  const areCards =
    first.length > 1 && first.every((card) => /\t|\D,\S|,[^\s\d]/.test(card));
  return areCards ? lines : text;
}

async function readTable(
  text: string,
  delimiter: string,
  pacer: Pacer
): Promise<Table> {
  const table = withHead(await readDelimited(text, delimiter, pacer));
  if (delimiter !== '\t') mendOverflow(table, delimiter);
  return table;
}

/** A typed list may change its separator from one line to the next. */
async function splitStrays(table: Table, pacer: Pacer): Promise<Table> {
  await pacer.each(table.rows, 1, (row) => {
    if (row.cells.length === 1) row.cells = splitPair(row.cells.join(''));
  });
  return table;
}

/** Text with a card to a row: CSV and its kin, or a list as people type one. */
export async function readRows(
  raw: string,
  origin: Origin,
  pacer: Pacer
): Promise<Table> {
  const stated = STATED_SEPARATOR.exec(raw);
  if (stated?.[1]) {
    return readTable(raw.slice(stated[0].length), stated[1], pacer);
  }

  const isPasted = origin === 'word-list' || origin === 'reply';
  const text = withOneCardALine(isPasted ? withoutListMarkers(raw) : raw);
  const namedAsTable = origin === 'table-file';
  const { delimiter, pattern, share } = chooseSeparator(text, namedAsTable);

  if (share < TABLE_SHARE && isStacked(text) && !hasCloze(text)) {
    return { header: null, rows: await readStacked(text, pacer), setAside: [] };
  }
  if (share === 0 && !isPasted) return readTable(text, '\t', pacer);
  if (delimiter && (share >= TABLE_SHARE || namedAsTable)) {
    const table = await readTable(text, delimiter, pacer);
    return origin === 'word-list' && delimiter !== '\t'
      ? splitStrays(table, pacer)
      : table;
  }
  const list = isPasted ? text : withoutListMarkers(text);
  const table = withHead(await readList(list, pattern, pacer));
  // Around a reply's list is prose; under a tabbed card, more of its answer.
  const straysAreCards =
    origin === 'word-list' || (origin !== 'reply' && delimiter !== '\t');
  return straysAreCards ? splitStrays(table, pacer) : table;
}
