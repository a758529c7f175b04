import { GAP, type CardMode, type Pair } from '@earnstile/core';
import type { FoundCard } from '../drafts/types';
import { splitPair } from '../text/separators';
import type { Layout } from './layout';

type Cells = readonly string[];

const MODES: readonly [RegExp, CardMode][] = [
  [/^(?:(?:multiple.?)?choice|mcq?)$/i, 'choice'],
  [/^(?:typed|typing|short.?answer)$/i, 'typed'],
  [/^(?:true.?(?:or.?)?false|tf|boolean)$/i, 'truefalse'],
  [/^(?:gap|cloze|fill.{0,8}(?:blank|gap))$/i, 'gap'],
  [/^match(?:ing)?$/i, 'match'],
  [/^picture$/i, 'picture'],
];

const BLANK = /_{3,}/g;
/** Other ways to draw a gap, trusted only on a card that says it has one. */
const LOOSE_BLANK = /_{2,}|\[(?:blank|gap|\.{3}|…)\]|\{+(?:blank|gap)\}+/gi;
const LIST_SEPARATORS = ['\n', '|', ';', ', ', ' / ', ','];

/** The trimmed value of the first of `columns` that the row has. */
function findCell(
  cells: Cells,
  columns: readonly number[]
): string | undefined {
  for (const index of columns) {
    const cell = cells[index];
    if (cell !== undefined) return cell.trim();
  }
  return undefined;
}

export function getCell(cells: Cells, columns: readonly number[]): string {
  return findCell(cells, columns) ?? '';
}

/** A list, spread over several columns or held in one. */
function listIn(cells: Cells, columns: readonly number[]): string[] {
  let items = columns.map((at) => cells[at] ?? '');
  if (items.length === 1) {
    const [only = ''] = items;
    const separator = LIST_SEPARATORS.find((mark) => only.includes(mark));
    if (separator) items = only.split(separator);
  }
  return items.map((item) => item.trim()).filter(Boolean);
}

function pairsIn(cells: Cells, layout: Layout): Pair[] {
  return [
    ...listIn(cells, layout.pairs).map((pair) => splitPair(pair)),
    ...layout.left.map((at, n) => [cells[at], cells[layout.right[n] ?? -1]]),
  ]
    .map(([left = '', right = '']) => ({
      left: left.trim(),
      right: right.trim(),
    }))
    .filter(({ left, right }) => left || right);
}

function applyMode(card: FoundCard, name: string): void {
  const mode = MODES.find(([pattern]) => pattern.test(name))?.[1];
  if (mode) card.mode = mode;
  if (mode === 'gap' && !card.prompt.includes(GAP)) {
    card.prompt = card.prompt.replace(LOOSE_BLANK, GAP);
  } else if (mode === 'truefalse') {
    card.answer = card.answer.replace(/^(true|false)\.?$/i, (_, word: string) =>
      word.toLowerCase()
    );
    delete card.choices;
  }
}

/** A JSON item with no prompt or answer key falls back to its other keys. */
function readSides(cells: Cells, layout: Layout): FoundCard {
  const prompt = findCell(cells, layout.prompt);
  const answer = findCell(cells, layout.answer);
  if (prompt !== undefined || answer !== undefined) {
    return { prompt: prompt ?? '', answer: answer ?? '' };
  }
  const values = layout.spare.flatMap((index) => cells[index]?.trim() ?? []);
  return { prompt: values[0] ?? '', answer: values[1] ?? '' };
}

export function readRowCard(cells: Cells, layout: Layout): FoundCard {
  const card = readSides(cells, layout);
  if (card.prompt.includes('_')) card.prompt = card.prompt.replace(BLANK, GAP);
  const hint = getCell(cells, layout.hint);
  if (hint && hint !== card.prompt && hint !== card.answer) card.hint = hint;
  const explanation = getCell(cells, layout.explanation);
  if (explanation) card.explanation = explanation;

  if (layout.choice.length + layout.distractor.length > 0) {
    const choices = [
      ...listIn(cells, layout.choice),
      ...listIn(cells, layout.distractor),
    ];
    if (choices.length > 0) card.choices = choices;
  }
  if (layout.pairs.length + layout.left.length > 0) {
    const pairs = pairsIn(cells, layout);
    if (pairs.length > 0) Object.assign(card, { pairs, answer: '' });
  }
  if (layout.mode.length > 0) applyMode(card, getCell(cells, layout.mode));
  return card;
}
