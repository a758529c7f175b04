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
 * Matches a cell that starts with a quote. The groups are its leading padding
 * and, only if a quote also closes the cell, its trailing padding.
 * The literal quote comes first so that other positions fail on one comparison.
 */
function createQuotedCellPattern(delimiter: string): RegExp {
  const openingQuote = `"(?<=(?:^|[${delimiter}])( *)")`;
  const quotedRest = `[^"]*(?:""[^"]*)*"( *)(?=[${delimiter}]|$)`;
  const unquotedRest = `[^${delimiter}\\n]*`;
  return new RegExp(`${openingQuote}(?:${quotedRest}|${unquotedRest})`, 'gm');
}

/**
 * In `"Hola" means` the quote opens no quoted cell, yet a CSV parser would read
 * on into the next rows for its end. So such a cell is quoted properly first,
 * and the padding around a quoted cell is removed.
 */
function* generateSlices(text: string, delimiter: string): Generator<Slice> {
  const pattern = createQuotedCellPattern(delimiter);
  let match = pattern.exec(text);
  // Keeps a `delimiter` that is a space from being removed as padding.
  let minCellIndex = 0;
  for (let index = 0; index < text.length;) {
    let end = lineEnd(text, index + SLICE_LENGTH);
    let csv = '';
    for (; match && match.index < end; match = pattern.exec(text)) {
      if (pattern.lastIndex > end) end = lineEnd(text, pattern.lastIndex);
      const leadingPadding = match[1] ?? '';
      const trailingPadding = match[2];
      if (leadingPadding === '' && trailingPadding === '') continue;
      const isQuoted = trailingPadding !== undefined;
      const cell = isQuoted
        ? match[0].trimEnd()
        : `"${match[0].replace(/"/g, '""')}"`;
      const cellIndex = Math.max(
        match.index - leadingPadding.length,
        minCellIndex
      );
      csv += text.slice(index, cellIndex) + cell;
      index = pattern.lastIndex;
      minCellIndex = index + 1;
    }
    yield { csv: csv + text.slice(index, end), end };
    index = end + 1;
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
  for (const { csv, end } of generateSlices(text, delimiter)) {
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
