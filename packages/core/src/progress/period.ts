import type { DayTotals } from '../model/history';
import type { LocalDate } from '../model/primitives';
import { plusDays } from '../time/calendar';
import { addToDay, emptyDay, type DayFigures } from '../time/day-totals';

export const STATS_PERIODS = [7, 30, 90] as const;
export type StatsPeriod = (typeof STATS_PERIODS)[number];

/**
 * How many of the newest stored days cover any period. It is twice the longest,
 * because a corrected clock leaves repeated and future dates among them.
 */
export const HISTORY_ROWS = 2 * Math.max(...STATS_PERIODS);

export interface Period {
  from: LocalDate;
  to: LocalDate;
  /** One for each date, oldest first. */
  days: DayTotals[];
  total: DayTotals;
}

/** The `length` days that end on `to`, from stored rows in any order. */
export function periodEnding(
  rows: readonly DayTotals[],
  to: LocalDate,
  length: number
): Period {
  const from = plusDays(to, 1 - length);
  const byDate = new Map<LocalDate, DayTotals>();
  for (let offset = 0; offset < length; offset += 1) {
    const date = plusDays(from, offset);
    byDate.set(date, emptyDay(date));
  }
  for (const row of rows) {
    const day = byDate.get(row.date);
    if (day) byDate.set(row.date, addToDay(day, row));
  }
  const days = [...byDate.values()];
  return { from, to, days, total: days.reduce(addToDay, emptyDay(to)) };
}

/** All that went into the wallet: answers and bonuses. */
export function minutesGained({ earned, bonus }: DayFigures): number {
  return earned + bonus;
}

/** The share of first tries that were right, or null with none tried. */
export function accuracyOf({ earned, answers }: DayFigures): number | null {
  return answers === 0 ? null : earned / answers;
}

/** The share of rounds that had no miss, or null with none played. */
export function cleanShare({ cleanRounds, rounds }: DayFigures): number | null {
  return rounds === 0 ? null : cleanRounds / rounds;
}
