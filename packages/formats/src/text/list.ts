import type { Row } from '../table/table';
import type { Pacer } from '../work';
import { addRow } from './head';
import { withoutMarkdown } from './lines';
import { splitPair } from './separators';

const SAMPLE_LENGTH = 4000;
const BULLET = /^[^\S\n]{0,8}(?:[-*–·][^\S\n]+|[•◦▪‣][^\S\n]*)/gm;
const NUMBER =
  /^[^\S\n]{0,8}\(?\d{1,4}(?:[.)][^\S\n]+|[.)、．](?=[^\d\s]))(?![-–—=:]\s)/gm;

/** Removes bullets and numbering, where a good part of the lines have them. */
export function withoutListMarkers(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const count = (pattern: RegExp): number => sample.match(pattern)?.length ?? 0;
  return (count(BULLET) + count(NUMBER)) * 2 >= count(/\S.*/g)
    ? text.replace(BULLET, '').replace(NUMBER, '')
    : text;
}

/** One pair a line, cut at the first place where the mark is. */
export async function readList(
  text: string,
  mark: RegExp,
  pacer: Pacer
): Promise<Row[]> {
  const rows: Row[] = [];
  await pacer.each(text.split('\n'), 1, (line, index) => {
    if (line.trim() === '') return;
    const cells = splitPair(withoutMarkdown(line), [mark]);
    addRow(rows, { line: index + 1, cells });
  });
  return rows;
}

/** Whether each card is two lines, with an empty line before the next. */
export function isStacked(text: string): boolean {
  const blocks = text
    .slice(0, SAMPLE_LENGTH)
    .trim()
    .split(/\n\s*\n/);
  if (text.length > SAMPLE_LENGTH) blocks.pop();
  return (
    blocks.length > 1 && blocks.every((block) => block.split('\n').length === 2)
  );
}

export async function readStacked(text: string, pacer: Pacer): Promise<Row[]> {
  const rows: Row[] = [];
  let cells: string[] | null = null;
  await pacer.each(text.split('\n'), 1, (line, index) => {
    if (line.trim() === '') cells = null;
    else if (cells) cells[1] += `\n${line}`;
    else addRow(rows, { line: index + 1, cells: (cells = [line, '']) });
  });
  return rows;
}
