import { noonOf, plusDays, toLocalDate, type LocalDate } from '@earnstile/core';
import { addMonths } from 'date-fns/addMonths';

const WEEK = 7;

/** The most that a month spans. Showing them all keeps the arrows in place. */
const WEEKS = 6;

/** The first of the month that is `months` after that of `date`. */
export function firstOfMonth(date: LocalDate, months = 0): LocalDate {
  return toLocalDate(addMonths(noonOf(`${date.slice(0, -2)}01`), months));
}

/** The weeks from a month's `first` on. They start on `weekStart`: 0 is Sunday. */
export function monthGrid(first: LocalDate, weekStart: number): LocalDate[][] {
  const before = (noonOf(first).getDay() - weekStart + WEEK) % WEEK;
  return Array.from({ length: WEEKS }, (_, week) =>
    Array.from({ length: WEEK }, (_, day) =>
      plusDays(first, week * WEEK + day - before)
    )
  );
}
