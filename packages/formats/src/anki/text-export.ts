import type { ImportSource } from '../drafts/types';
import type { Table } from '../table/table';
import { tableSource, type Markup } from '../table/table-source';
import { readDelimited } from '../text/delimited';
import { withHead } from '../text/head';
import { lineEnd } from '../text/lines';
import { chooseSeparator } from '../text/separators';
import type { Pacer } from '../work';
import { noticesFor } from './card-entry';
import { readSide } from './html';

const DIRECTIVE =
  /^ *"?#(separator|html|columns|tags|deck|notetype|if matches|(?:guid|notetype|deck|tags) column):(.*)/gim;
/** A spreadsheet pads each line to the width of the table. */
const PADDING = /["\t,; ]{1,200}$/;
const HEAD_LENGTH = 1000;
const COMMON_TAG = /<(?:br|div|b|i|u|span|img|p)[ />]|&nbsp;/i;

const SEPARATORS = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

const HTML: Markup = {
  toText: (cell) => readSide(cell).text,
  noticesFor: (cell) =>
    /<img|\[sound:/i.test(cell) ? noticesFor([readSide(cell)]) : [],
};

export function isAnkiText(text: string): boolean {
  const start = text.slice(0, HEAD_LENGTH).search(DIRECTIVE);
  // Below a quote, the line would be part of some other table.
  return start >= 0 && !text.slice(0, start).includes('","');
}

function delimiterOf(stated: string, body: string): string {
  const delimiter =
    SEPARATORS.get(stated.replace(PADDING, '').trim().toLowerCase()) ??
    [...SEPARATORS.values()].find((mark) => stated.startsWith(mark));
  // With no such mark, it has one column or was saved again with another.
  if (delimiter && body.includes(delimiter)) return delimiter;
  const guess = chooseSeparator(body, true);
  return (guess.share > 0.5 ? guess.delimiter : undefined) ?? '\t';
}

/** Anki's "Notes in Plain Text": a table under lines such as `#html:true`. */
export async function readAnkiText(
  text: string,
  pacer: Pacer
): Promise<ImportSource> {
  const directives = new Map<string, string>();
  const headEnd = lineEnd(text, HEAD_LENGTH);
  const body =
    text
      .slice(0, headEnd)
      .replace(DIRECTIVE, (_, key: string, value: string) => {
        directives.set(key.toLowerCase(), value);
        return '';
      }) + text.slice(headEnd);
  const setting = (key: string): string | undefined =>
    directives.get(key)?.replace(PADDING, '').trim();
  const columnOf = (key: string): number =>
    Number(setting(`${key} column`)) - 1;

  const delimiter = delimiterOf(directives.get('separator') ?? '', body);
  const deckColumn = columnOf('deck');
  const taken = [deckColumn, ...['guid', 'notetype', 'tags'].map(columnOf)];
  const fieldsOf = (cells: string[]): string[] =>
    cells.filter((_, at) => !taken.includes(at));

  const found = withHead(await readDelimited(body, delimiter, pacer));
  const header = setting('columns')?.split(delimiter) ?? found.header;
  const table: Table = {
    header: header && fieldsOf(header),
    rows: found.rows.map((row) => ({
      ...row,
      cells: fieldsOf(row.cells),
      subdeck: row.cells[deckColumn]?.trim(),
    })),
    title: setting('deck')?.split('::').at(-1) ?? found.title,
    setAside: found.setAside,
  };
  const html = setting('html')?.toLowerCase();
  const isHtml = html ? html === 'true' : COMMON_TAG.test(body);
  return tableSource(table, isHtml ? HTML : undefined);
}
