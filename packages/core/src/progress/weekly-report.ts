import { setHours } from 'date-fns/setHours';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ClockState } from '../model/clock';
import type { DayTotals, Stub } from '../model/history';
import type { Instant, LocalDate } from '../model/primitives';
import { noonOf, plusDays, toLocalDate } from '../time/calendar';
import { minutesGained, periodEnding, type Period } from './period';

export const WEEK_LENGTH = 7;
const NOTICE_HOUR = 9;
const BEST_STUBS = 3;

export function mondayOf(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(noonOf(date)));
}

export interface WeeklyReport {
  week: Period;
  before: Period;
  /** The first day with the most minutes, or null if none were earned. */
  bestDay: DayTotals | null;
  /** How many of the newest stubs reach back to the week's first. */
  stubsBack: number;
}

/** The Monday-to-Sunday week that holds `date`, from rows in stored order. */
export function weeklyReport(
  rows: readonly DayTotals[],
  date: LocalDate
): WeeklyReport {
  const sunday = plusDays(mondayOf(date), WEEK_LENGTH - 1);
  const week = periodEnding(rows, sunday, WEEK_LENGTH);
  const most = Math.max(1, ...week.days.map(minutesGained));
  const first = rows.findIndex((row) => holds(week, row.date));
  const since = first < 0 ? [] : rows.slice(first);
  return {
    week,
    before: periodEnding(rows, plusDays(week.from, -1), WEEK_LENGTH),
    bestDay: week.days.find((day) => minutesGained(day) === most) ?? null,
    stubsBack: since.reduce((sum, row) => sum + row.rounds, 0),
  };
}

function holds({ from, to }: Period, date: LocalDate): boolean {
  return from <= date && date <= to;
}

/** The period's stubs that earned most; of equals, the newest. */
export function bestStubs(stubs: readonly Stub[], period: Period): Stub[] {
  return stubs
    .filter(({ date }) => holds(period, date))
    .sort((a, b) => b.minutesEarned - a.minutesEarned || b.serial - a.serial)
    .slice(0, BEST_STUBS);
}

/** The next Monday morning, when a finished week's report is announced. */
export function nextReportAt({
  at,
  date,
}: Pick<ClockState, 'at' | 'date'>): Instant {
  const morningOf = (day: LocalDate): Instant =>
    setHours(noonOf(day), NOTICE_HOUR).getTime();
  const monday = mondayOf(date);
  return morningOf(
    morningOf(monday) > at ? monday : plusDays(monday, WEEK_LENGTH)
  );
}
