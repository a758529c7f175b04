import { isFilled, type Row, type Table } from '../table/table';

/** A few short rows are damage; this many show how wide the table is. */
const TELLING_SHARE = 0.2;

const LEADING_SPACE = /^[ \u00A0]/;

/** Rejoins cells split at punctuation: a `delimiter` followed by a space. */
function joinProse(
  cells: readonly string[],
  delimiter: string
): readonly string[] {
  if (delimiter === '|') return cells;
  const joined: string[] = [];
  for (const cell of cells) {
    const isContinuation =
      joined.length > 0 && LEADING_SPACE.test(cell) && isFilled(cell);
    joined.push(isContinuation ? joined.pop() + delimiter + cell : cell);
  }
  return joined;
}

function narrowestCommonWidth(rows: readonly Row[]): number {
  const widths = Uint32Array.from(rows, ({ cells }) => cells.length).sort();
  return widths[Math.ceil(rows.length * TELLING_SHARE) - 1] ?? 0;
}

function intendedWidth({ header, rows }: Table, delimiter: string): number {
  if (header) return header.length;
  const split = rows.filter(({ cells }) => cells.length > 1);
  const proseWidth = joinProse(split[0]?.cells ?? [], delimiter).length;
  const isEven =
    proseWidth > 1 &&
    split.every(
      ({ cells }) => joinProse(cells, delimiter).length === proseWidth
    );
  return isEven ? proseWidth : narrowestCommonWidth(split);
}

/**
 * People who type a table do not quote its cells, so `ir,to go, to leave` has
 * one cell too many. Such rows are joined up again.
 */
export function mendOverflow(table: Table, delimiter: string): void {
  if (table.rows.every(({ cells }) => cells.length <= 2)) return;
  const width = intendedWidth(table, delimiter);
  for (const row of table.rows) {
    const { cells } = row;
    while (cells.length > width && !isFilled(cells.at(-1))) cells.pop();
    if (cells.length <= width) continue;
    const joined = joinProse(cells, delimiter);
    const parts = joined.length >= width ? joined : cells;
    row.cells = [
      ...parts.slice(0, width - 1),
      parts.slice(width - 1).join(delimiter),
    ];
  }
}
