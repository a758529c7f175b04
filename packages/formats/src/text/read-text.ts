import { isAnkiText, readAnkiText } from '../anki/text-export';
import type { ImportSource } from '../drafts/types';
import { Refused } from '../outcome';
import { exportedCsvSource, isExportedCsv } from '../share/read-csv';
import { NamedTable, type Table } from '../table/table';
import { tableSource } from '../table/table-source';
import type { Pacer } from '../work';
import { readJson } from './json';
import { jsonStart } from './json-spans';
import { labelledStart } from './labels';
import { endsInQuotes, FENCE } from './lines';
import { markdownTableStart, readMarkdownTables } from './markdown-table';
import { readQuestionsAndAnswers } from './question-answer';
import { readRows, type Origin } from './rows';
import { chooseSeparator, TABLE_WEIGHT } from './separators';

/** Cards begin within this many characters, if there are any. */
const OPENING_LENGTH = 20_000;
const LIST_SHARE = 0.4;
/** That of a comma with a space after it. */
const PROSE_WEIGHT = 0.51;
const EMPTY_JSON = /^\s*(?:\[\s*\]|\{\s*\})\s*$/;

/** Tells a list of pairs from prose with its commas. */
function isList(text: string): boolean {
  const { weight, share } = chooseSeparator(text);
  return share >= LIST_SHARE && weight / share > PROSE_WEIGHT;
}

/** Rows within fences, if there are fences, with the prose set aside. */
async function readFencedRows(text: string, pacer: Pacer): Promise<Table> {
  const prose = new NamedTable();
  let isInside = false;
  const lines = text.split('\n').map((line, index) => {
    if (FENCE.test(line)) isInside = !isInside;
    else if (isInside) return line;
    else prose.skip(index + 1, line);
    return '';
  });
  const table = await readRows(lines.join('\n'), 'reply', pacer);
  const last = table.rows.at(-1);
  if (last && isInside) last.cutOff = true;
  return { ...table, setAside: [...prose.setAside, ...table.setAside] };
}

/**
 * The form that begins first is the text's, since an answer can itself hold
 * JSON or a table. What begins below rows of a table is part of a cell.
 */
function readTable(text: string, origin: Origin, pacer: Pacer): Promise<Table> {
  const opening = text.slice(0, OPENING_LENGTH);
  const isReply = origin === 'reply';
  const followsProse = (start: number): boolean => {
    if (start <= 0) return start === 0;
    const above = text.slice(0, start);
    return !endsInQuotes(above) && chooseSeparator(above).weight < TABLE_WEIGHT;
  };

  const json = jsonStart(opening);
  const markdown = markdownTableStart(opening);
  const labelled = labelledStart(opening);
  const start = Math.min(...[json, markdown, labelled].filter(followsProse));
  if (start === json) return readJson(text, pacer);
  if (start === markdown) return readMarkdownTables(text, pacer);
  if (start === labelled) {
    const intro = text.slice(0, start);
    return readQuestionsAndAnswers(text, { intro, isReply }, pacer);
  }
  if (followsProse(opening.search(/^```\w*$/m))) {
    return readFencedRows(text, pacer);
  }
  if (isReply && !isList(opening)) throw new Refused('empty');
  if (origin === 'json-file' && (/^\s*[[{]/.test(text) || !isList(opening))) {
    throw new Refused('damaged');
  }
  return readRows(text, origin, pacer);
}

export async function readText(
  raw: string,
  origin: Origin,
  pacer: Pacer
): Promise<ImportSource> {
  const text = raw.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n');
  if (EMPTY_JSON.test(text)) throw new Refused('empty');
  await pacer.reach();
  if (isAnkiText(text)) return readAnkiText(text, pacer);
  const table = await readTable(text, origin, pacer);
  await pacer.reach();
  return isExportedCsv(table)
    ? exportedCsvSource(table, pacer)
    : tableSource(table);
}
