import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import type { Instant, LocalDate } from '../model/primitives';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The date of an instant in the device's zone. */
export function toLocalDate(at: Instant | Date): LocalDate {
  return formatISO(at, { representation: 'date' });
}

/** Noon, because daylight saving skips midnight in some zones. */
export function noonOf(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function plusDays(date: LocalDate, days: number): LocalDate {
  return toLocalDate(addDays(noonOf(date), days));
}

export function laterDate(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

/** The Monday-to-Sunday week, as in `2026-W53`. These sort as text. */
export function isoWeekOf(date: LocalDate): string {
  const noon = noonOf(date);
  const week = String(getISOWeek(noon)).padStart(2, '0');
  return `${getISOWeekYear(noon)}-W${week}`;
}
