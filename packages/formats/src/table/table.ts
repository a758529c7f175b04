import type { SetAsideLine } from '../drafts/types';
import { MAX_CARDS } from '../limits';
import { Refused } from '../outcome';

export const MAX_COLUMNS = 100;
const MAX_SET_ASIDE = 100;

export interface Row {
  line: number;
  /** Untrimmed. There is a hole where a JSON item lacks a key. */
  cells: string[];
  cutOff?: boolean;
  subdeck?: string;
}

/** What every text format is read into. */
export interface Table {
  header: string[] | null;
  rows: Row[];
  title?: string;
  setAside: SetAsideLine[];
}

export const isFilled = (cell: string | undefined): boolean =>
  cell !== undefined && cell.trim() !== '';

const RULE_OR_FENCE = /^(?:[-=*_]{3,}|(?:```|~~~)\w*)?$/;

/** Builds a table from values that each come with their column's name. */
export class NamedTable implements Table {
  readonly header: string[] = [];
  readonly rows: Row[] = [];
  readonly setAside: SetAsideLine[] = [];
  title: string | undefined;
  private readonly positions = new Map<string, number>();

  add(
    values: Iterable<readonly [name: string, value: string]>,
    about: Omit<Row, 'cells'>
  ): void {
    if (this.rows.length === MAX_CARDS) throw new Refused('too-many-cards');
    const cells: string[] = [];
    for (const [name, value] of values) {
      const key = name.toLowerCase();
      if (!this.positions.has(key) && this.header.length < MAX_COLUMNS) {
        this.positions.set(key, this.header.push(name) - 1);
      }
      const at = this.positions.get(key);
      if (at !== undefined) cells[at] = value;
    }
    this.rows.push({ ...about, cells });
  }

  /** Notes a line of prose. A heading above all the cards is their title. */
  skip(line: number, raw: string): void {
    const text = raw.trim();
    if (RULE_OR_FENCE.test(text) || this.setAside.length === MAX_SET_ASIDE) {
      return;
    }
    if (this.rows.length === 0) this.title ??= /^#+ +(.+)/.exec(text)?.[1];
    this.setAside.push({ row: line, text });
  }
}
