import { hasCloze } from '../anki/cloze';
import { MAX_CARDS } from '../limits';
import { Refused } from '../outcome';
import { isHeader } from '../table/roles';
import { isFilled, MAX_COLUMNS, type Row, type Table } from '../table/table';
import { countLineBreaks } from './lines';
import { MAX_LINES_ABOVE_HEADER } from './separators';

/** Room for titles, headers and remarks, which are counted out later. */
const MAX_ROWS = MAX_CARDS + 1000;

const REMARK = /^\s*(?:#+ |\/\/)/;
const MARKED_TITLE = /^\s*(?:#|\/\/|\*\*)|:\s*$/;
const TITLE_MARKS = /^[#/*\s]+|[*:]{1,3}$/g;

export function addRow(rows: Row[], row: Row): void {
  if (rows.push(row) > MAX_ROWS) throw new Refused('too-many-cards');
}

const filled = (row: Row): string[] =>
  row.cells.filter(isFilled).map((cell) => cell.trim());

function hasGapBelow(rows: readonly Row[], at: number): boolean {
  const [row, next] = [rows[at], rows[at + 1]];
  if (!row || !next) return false;
  return next.line > row.line + 1 + countLineBreaks(row.cells.join(''));
}

/** Whether it was split at punctuation, in a table that has no such spaces. */
const isProse = (row: Row, below: readonly Row[]): boolean =>
  row.cells[1]?.[0] === ' ' &&
  below.every(({ cells }) => cells[1]?.[0] !== ' ');

/** Rows above a header are narrower than it, or stand apart from it. */
function findHeader(rows: readonly Row[]): number {
  const top = rows.slice(0, MAX_LINES_ABOVE_HEADER + 1);
  return top.findIndex((row, at) => {
    if (!isHeader(row.cells.slice(0, MAX_COLUMNS))) return false;
    const width = filled(row).length;
    const wide = top.slice(0, at).filter((up) => filled(up).length >= width);
    return (
      wide.every((up) => isProse(up, [row])) ||
      (wide.length <= 2 && hasGapBelow(rows, at - 1) && !hasGapBelow(rows, at))
    );
  });
}

/**
 * With no header, a lone cell at the top may be a card that lacks its answer.
 * It is a title only if it is marked as one or stands apart from the cards.
 */
function countTitleRows(rows: readonly Row[]): number {
  const top = rows.slice(0, MAX_LINES_ABOVE_HEADER);
  const firstCard = top.findIndex(
    (row, at) =>
      row.cells.some(hasCloze) ||
      (filled(row).length > 1 &&
        !(at === 0 && top.length > 2 && isProse(row, top.slice(1))))
  );
  if (firstCard <= 0) return 0;
  const [first = '', ...padding] = rows[0]?.cells ?? [];
  const isDoubleSpaced = padding.length > 0 && hasGapBelow(rows, firstCard);
  // A title can follow a leading comment line.
  const startIndex = REMARK.test(first) ? 1 : 0;
  for (
    let index = startIndex;
    index < firstCard && !isDoubleSpaced;
    index += 1
  ) {
    if (hasGapBelow(rows, index)) return index + 1;
  }
  return Number((padding.length === 0 ? MARKED_TITLE : REMARK).test(first));
}

const OPTION_NAME = /^(?:answer ?)?([a-h])$|^answer ?(\d)\b.*/i;

/** `A,B,C` or `Answer 1,Answer 2` are a quiz's options, but `A` is the answer. */
function columnNames(cells: readonly string[]): string[] {
  const names = cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
  return names.filter((name) => OPTION_NAME.test(name)).length > 1
    ? names.map((name) => name.replace(OPTION_NAME, 'Option $1$2'))
    : names;
}

/** Tells the title, the header and remarks from the cards. */
export function withHead(all: readonly Row[]): Table {
  const headerAt = findHeader(all);
  const header = all[headerAt]?.cells;
  const titleRows = header ? headerAt : countTitleRows(all);
  const table: Table = {
    header: header ? columnNames(header) : null,
    rows: [],
    setAside: [],
  };

  all.forEach((row, at) => {
    const { cells } = row;
    const isCard =
      at >= titleRows &&
      !header?.every((name, column) => name === cells[column]) &&
      !(cells.length === 1 && REMARK.test(cells[0] ?? ''));
    if (isCard) table.rows.push(row);
    else table.setAside.push({ row: row.line, text: filled(row).join(', ') });
  });
  if (titleRows > 0) {
    table.title = table.setAside[0]?.text.replace(TITLE_MARKS, '');
  }
  return table;
}
