import Papa from 'papaparse';
import { isFilled, type Row } from '../table/table';
import type { Pacer } from '../work';
import { addRow } from './head';
import { countLineBreaks, endsInQuotes, lineEnd } from './lines';

const SLICE_LENGTH = 32_768;

interface Slice {
  /** Whole rows, with every quote where CSV allows one. */
  csv: string;
  end: number;
}

/**
 * In `"Hola" means` the quote opens no quoted cell, yet a CSV parser would read
 * on into the next rows for its end. So such a cell is quoted properly first.
 */
function* slices(text: string, delimiter: string): Generator<Slice> {
  const mark = `[${delimiter}]`;
  const quotedCell = new RegExp(
    `(^|${mark})( *)(?:("[^"]*(?:""[^"]*)*")( *)(?=${mark}|$)|("[^${delimiter}\\n]*))`,
    'gm'
  );
  let cell = quotedCell.exec(text);
  for (let at = 0; at < text.length;) {
    let end = lineEnd(text, at + SLICE_LENGTH);
    let csv = '';
    for (; cell && cell.index < end; cell = quotedCell.exec(text)) {
      if (quotedCell.lastIndex > end) end = lineEnd(text, quotedCell.lastIndex);
      const [, before, lead, quoted, trail, stray = ''] = cell;
      if (quoted && !lead && !trail) continue;
      const mended = quoted ?? `"${stray.replace(/"/g, '""')}"`;
      csv += text.slice(at, cell.index) + before + mended;
      at = quotedCell.lastIndex;
    }
    yield { csv: csv + text.slice(at, end), end };
    at = end + 1;
  }
}

/** The line of a last cell whose quote is never closed, else 0. */
function cutOffLine(text: string, delimiter: string): number {
  let at = text.lastIndexOf('"');
  while (at > 1 && text[at - 1] === '"') at = text.lastIndexOf('"', at - 2);
  const opensLastCell =
    at > 0 && text[at - 1] === delimiter && !endsInQuotes(text.slice(0, at));
  return opensLastCell ? countLineBreaks(text.slice(0, at)) + 1 : 0;
}

/** The rows that hold anything. Lines must end in `\n`. */
export async function readDelimited(
  text: string,
  delimiter: string,
  pacer: Pacer
): Promise<Row[]> {
  const rows: Row[] = [];
  const cutAt = cutOffLine(text, delimiter);
  let line = 1;
  for (const { csv, end } of slices(text, delimiter)) {
    const { data } = Papa.parse<string[]>(csv, { delimiter, newline: '\n' });
    const hasTallCells = countLineBreaks(csv) >= data.length;
    for (const cells of data) {
      if (cells.some(isFilled)) {
        addRow(rows, { line, cells, cutOff: line === cutAt });
      }
      line += 1 + (hasTallCells ? countLineBreaks(cells.join('')) : 0);
    }
    await pacer.reach(end / text.length);
  }
  return rows;
}
