/** A week in which no zone changes its clocks; its first day is a Monday. */
const PLAIN_WEEK = { year: 2024, month: 0 };

/** A date that stands for an ISO weekday and a minute, for showing them. */
export function wallClock(day: number, minute = 12 * 60): Date {
  return new Date(PLAIN_WEEK.year, PLAIN_WEEK.month, day, 0, minute);
}

/** `HH:mm`, as a schedule keeps it. */
export function timeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
