import { clozeCards, hasCloze } from '../anki/cloze';
import {
  countSubdecks,
  DEFAULT_OPTIONS,
  sampleOf,
  subdeckFilter,
} from '../drafts/source';
import type { DraftNotice, Entry, ImportSource } from '../drafts/types';
import { checkCardCount } from '../outcome';
import { layoutOf, widthOf, withSides, type Layout } from './layout';
import { firstPlace, withOptionAsAnswer } from './quiz-answer';
import { getCell, readRowCard } from './row-card';
import { isFilled, type Row, type Table } from './table';

/** For a table whose cells are not plain text. */
export interface Markup {
  toText(cell: string): string;
  noticesFor(cell: string): readonly DraftNotice[];
}

function createEntryReader(
  table: Table,
  layout: Layout,
  markup?: Markup
): (row: Row) => Entry[] {
  const isQuiz = layout.choice.length > 0;
  const byIndex = /index/i.test(getCell(table.header ?? [], layout.answer));
  const first = isQuiz
    ? (firstPlace(
        table.rows
          .filter(({ cells }) => getCell(cells, layout.answer).length === 1)
          .map(({ cells }) => readRowCard(cells, layout))
      ) ?? (byIndex ? 0 : undefined))
    : undefined;

  return ({ line, cells, cutOff }) => {
    const card = readRowCard(markup ? cells.map(markup.toText) : cells, layout);
    const problem = cutOff ? 'cut-off' : undefined;
    const notices = markup?.noticesFor(
      getCell(cells, layout.prompt) + getCell(cells, layout.answer)
    );
    if (hasCloze(card.prompt)) {
      return clozeCards(card.prompt, card.explanation ?? card.answer).map(
        (gapCard) => ({ row: line, card: gapCard, problem, notices })
      );
    }
    const resolvedCard = isQuiz ? withOptionAsAnswer(card, first) : card;
    return [{ row: line, card: resolvedCard, problem, notices }];
  };
}

export function tableSource(table: Table, markup?: Markup): ImportSource {
  const { header, rows } = table;
  checkCardCount(rows.length);
  const layout = layoutOf(table);
  const sides = {
    prompt: layout.prompt[0] ?? 0,
    answer: layout.answer[0] ?? 1,
  };
  const subdeckOf = (row: Row): string =>
    row.subdeck ?? getCell(row.cells, layout.subdeck);

  const width = widthOf(table);
  const hasChoice = Math.max(sides.prompt, sides.answer) < width;
  const columns = Array.from({ length: hasChoice ? width : 0 }, (_, at) => {
    const cell = rows.find(({ cells }) => isFilled(cells[at]))?.cells[at] ?? '';
    return {
      name: header?.[at]?.trim() || null,
      sample: sampleOf(markup ? markup.toText(cell) : cell),
    };
  });

  return {
    title: table.title ?? '',
    columns,
    subdecks: countSubdecks(rows.map(subdeckOf)),
    defaults: { ...DEFAULT_OPTIONS, columns: hasChoice ? sides : null },
    pictures: new Map(),
    setAside: table.setAside,
    records: {
      count: rows.length,
      reader(options) {
        const chosen = withSides(layout, options.columns ?? sides);
        const read = createEntryReader(table, chosen, markup);
        const isTaken = subdeckFilter(options);
        return (index) => {
          const row = rows[index];
          return row && isTaken(subdeckOf(row)) ? read(row) : [];
        };
      },
    },
  };
}
