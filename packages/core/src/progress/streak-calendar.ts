import type { DayTotals } from '../model/history';
import type { LocalDate } from '../model/primitives';
import { forgivenDays } from '../rounds/streak';
import { plusDays } from '../time/calendar';
import { mondayOf, WEEK_LENGTH } from './weekly-report';

const CALENDAR_WEEKS = 5;

export interface CalendarDay {
  date: LocalDate;
  /** `open` is today without a round: it is not missed until it is over. */
  mark: 'played' | 'forgiven' | 'missed' | 'open' | 'future';
}

/** This week and those before it, oldest first, each from Monday to Sunday. */
export function streakCalendar(
  rows: readonly DayTotals[],
  today: LocalDate
): CalendarDay[][] {
  const played = rows
    .filter(({ rounds, date }) => rounds > 0 && date <= today)
    .map(({ date }) => date)
    .sort();
  const forgiven = forgivenDays(played, today);
  const markOf = (date: LocalDate): CalendarDay['mark'] => {
    if (played.includes(date)) return 'played';
    if (date >= today) return date === today ? 'open' : 'future';
    return forgiven.includes(date) ? 'forgiven' : 'missed';
  };

  const first = plusDays(mondayOf(today), (1 - CALENDAR_WEEKS) * WEEK_LENGTH);
  return Array.from({ length: CALENDAR_WEEKS }, (_, week) =>
    Array.from({ length: WEEK_LENGTH }, (_, weekday) => {
      const date = plusDays(first, week * WEEK_LENGTH + weekday);
      return { date, mark: markOf(date) };
    })
  );
}
