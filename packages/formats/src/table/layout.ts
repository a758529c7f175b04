import type { ColumnChoice } from '../drafts/types';
import { columnsFor, roleOf, type Role } from './roles';
import { isFilled, MAX_COLUMNS, type Row, type Table } from './table';

/** For each part of a card, the columns that may hold it. */
export type Layout = Record<
  Exclude<Role, 'language' | 'other'> | 'spare',
  number[]
>;

export function widthOf({ header, rows }: Table): number {
  const widest = rows.reduce(
    (most, { cells }) => Math.max(most, cells.length),
    header?.length ?? 0
  );
  return Math.min(widest, MAX_COLUMNS);
}

/** 1, 2, 3 down a column. */
function isRowCounter(rows: readonly Row[], at: number): boolean {
  const first = Number(rows[0]?.cells[at]);
  return (
    first <= 1 &&
    rows.every(({ cells }, index) => Number(cells[at]) === first + index)
  );
}

/** Columns that no header explains, less empty ones and a row counter. */
function unnamedColumns(table: Table): number[] {
  const { header, rows } = table;
  const filled = Array.from({ length: widthOf(table) }, (_, at) => at).filter(
    (at) => rows.some(({ cells }) => isFilled(cells[at]))
  );
  const [first = 0] = filled;
  return filled
    .slice(filled.length > 2 && isRowCounter(rows, first) ? 1 : 0)
    .filter((at) => roleOf(header?.[at] ?? '') === undefined);
}

export function layoutOf(table: Table): Layout {
  const named = (role: Role): number[] => columnsFor(role, table.header ?? []);
  const prompt = named('prompt');
  const answer = named('answer');
  const spare = [
    ...named('language'),
    ...unnamedColumns(table),
    ...named('explanation'),
    ...prompt.slice(1),
    ...named('hint'),
  ];
  // A lone column stays on its side, so that the other is the one flagged.
  if (!table.header && spare.length === 1 && spare[0] === 1) spare.unshift(0);
  if (prompt.length === 0)
    prompt.push(spare.shift() ?? Number(answer[0] === 0));
  if (answer.length === 0) answer.push(spare.shift() ?? widthOf(table));

  return {
    prompt,
    answer,
    spare,
    explanation: named('explanation'),
    hint: named('hint'),
    choice: named('choice'),
    distractor: named('distractor'),
    pairs: named('pairs'),
    left: named('left'),
    right: named('right'),
    mode: named('mode'),
    subdeck: named('subdeck'),
  };
}

/** The layout with the learner's two columns, which then play no other part. */
export function withSides(layout: Layout, sides: ColumnChoice): Layout {
  const others = (columns: number[]): number[] =>
    columns.filter((at) => at !== sides.prompt && at !== sides.answer);
  const explanation = others(layout.explanation);
  const hint = sides.prompt === layout.prompt[0] ? others(layout.hint) : [];
  if (sides.prompt === layout.prompt[0] && sides.answer === layout.answer[0]) {
    return { ...layout, explanation, hint };
  }
  // The file's modes and choices belong to its own answers.
  return {
    ...layout,
    prompt: [sides.prompt],
    answer: [sides.answer],
    explanation,
    hint,
    choice: [],
    distractor: [],
    mode: [],
  };
}
