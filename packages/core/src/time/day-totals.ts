import type { DayTotals } from '../model/history';
import type { LocalDate } from '../model/primitives';

export type DayFigures = Omit<DayTotals, 'date'>;

const NOTHING: DayFigures = {
  earned: 0,
  bonus: 0,
  spent: 0,
  answers: 0,
  rounds: 0,
  cleanRounds: 0,
  focusMinutes: 0,
  walkAways: 0,
};
const FIGURES = Object.keys(NOTHING) as (keyof DayFigures)[];

export function emptyDay(date: LocalDate): DayTotals {
  return { date, ...NOTHING };
}

export function isEmptyDay(day: DayTotals): boolean {
  return FIGURES.every((figure) => day[figure] === 0);
}

export function addToDay(day: DayTotals, more: Partial<DayFigures>): DayTotals {
  const sum = { ...day };
  for (const figure of FIGURES) sum[figure] += more[figure] ?? 0;
  return sum;
}
