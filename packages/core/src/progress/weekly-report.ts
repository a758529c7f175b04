import { setHours } from 'date-fns/setHours';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ClockState } from '../model/clock';
import type { DayTotals, Stub } from '../model/history';
import type { Instant, LocalDate } from '../model/primitives';
import { noonOf, plusDays, toLocalDate } from '../time/calendar';
import { addToDay, emptyDay } from '../time/day-totals';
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

/**
 * The previous week's totals over the weekdays that `week` has reached by
 * `today`, so that an unfinished week is not compared with a complete one.
 */
export function getBaselineTotals(
  { week, before }: WeeklyReport,
  today: LocalDate
): DayTotals {
  const elapsedDayCount = week.days.filter(({ date }) => date <= today).length;
  return before.days
    .slice(0, elapsedDayCount)
    .reduce(addToDay, emptyDay(before.to));
}

/**
 * When to announce the next report: the coming Monday at `NOTICE_HOUR`, or null
 * if no round has been completed since the reported week began.
 */
export function getReportNoticeTime(
  clock: Pick<ClockState, 'at' | 'date'>,
  lastRoundDate: LocalDate | null
): Instant | null {
  const getNoticeTime = (date: LocalDate): Instant =>
    setHours(noonOf(date), NOTICE_HOUR).getTime();
  const monday = mondayOf(clock.date);
  const weekStart =
    clock.at < getNoticeTime(monday) ? plusDays(monday, -WEEK_LENGTH) : monday;
  if (lastRoundDate === null || lastRoundDate < weekStart) return null;
  return getNoticeTime(plusDays(weekStart, WEEK_LENGTH));
}
