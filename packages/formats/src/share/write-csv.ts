import type { CardContent } from '@earnstile/core';
import Papa from 'papaparse';
import { withKnownPicture } from '../pictures';
import { EXPORT_COLUMNS } from './csv-columns';
import { guardCell } from './text-guard';

/** Without it Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function places(lengths: number[]): number[] {
  const most = lengths.reduce((a, b) => Math.max(a, b), 0);
  return Array.from({ length: most }, (_, index) => index);
}

/** One row a card. Each choice and each half of a pair has its own column. */
export function csvText(cards: readonly CardContent[]): string {
  const choices = places(cards.map((card) => card.choices?.length ?? 0));
  const pairs = places(cards.map((card) => card.pairs?.length ?? 0));
  const header = [
    ...EXPORT_COLUMNS.map(({ name }) => name),
    ...choices.map((at) => `choice ${at + 1}`),
    ...pairs.flatMap((at) => [`left ${at + 1}`, `right ${at + 1}`]),
  ];
  const rows = cards.map((stored) => {
    const card = withKnownPicture(stored);
    return [
      ...EXPORT_COLUMNS.map(({ field }) => card[field]),
      ...choices.map((at) => card.choices?.[at]),
      ...pairs.flatMap((at) => [
        card.pairs?.[at]?.left,
        card.pairs?.[at]?.right,
      ]),
    ].map((text) => guardCell(text ?? ''));
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { quotes: true })}\r\n`;
}
