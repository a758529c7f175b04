import { getISODay } from 'date-fns/getISODay';
import type { Schedule } from '../model/lock';

export const MINUTES_A_DAY = 24 * 60;
const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 7];

export const PRESETS = ['sleep', 'work', 'evening', 'weekend'] as const;
type Preset = (typeof PRESETS)[number];

const PRESET_RANGES: Record<Preset, Schedule['ranges']> = {
  sleep: [{ days: EVERY_DAY, start: '22:00', end: '07:00' }],
  work: [{ days: WEEKDAYS, start: '09:00', end: '17:00' }],
  evening: [{ days: WEEKDAYS, start: '18:00', end: '21:00' }],
  weekend: [{ days: WEEKEND, start: '00:00', end: '00:00' }],
};

export const ALWAYS: Schedule = { ranges: [] };

export function presetSchedule(preset: Preset): Schedule {
  return { preset, ranges: PRESET_RANGES[preset] };
}

export function presetOf({ preset }: Schedule): Preset | undefined {
  return PRESETS.find((each) => each === preset);
}

/** Minutes on the wall clock, with `from` and without `to`. */
interface Span {
  from: number;
  to: number;
}

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function minuteOfWeek(at: Date): number {
  const day = getISODay(at) - 1;
  return day * MINUTES_A_DAY + at.getHours() * 60 + at.getMinutes();
}

/** How far `to` lies ahead of `from` on a dial of the given size. */
function ahead(from: number, to: number, dial: number): number {
  return (to - from + dial) % dial;
}

/** Counted from Monday 00:00. Sunday night's span runs past the week's end. */
function weekSpans({ ranges }: Schedule): Span[] {
  if (ranges.length === 0) return [{ from: 0, to: MINUTES_A_WEEK }];
  return ranges.flatMap(({ days, start, end }) => {
    const first = minuteOfDay(start);
    const length =
      ahead(first, minuteOfDay(end), MINUTES_A_DAY) || MINUTES_A_DAY;
    return days.map((day) => {
      const from = (day - 1) * MINUTES_A_DAY + first;
      return { from, to: from + length };
    });
  });
}

/** Whether a schedule runs at an instant, by the device's wall clock. */
export function scheduleRuns(schedule: Schedule, at: Date): boolean {
  const now = minuteOfWeek(at);
  return weekSpans(schedule).some(
    ({ from, to }) => ahead(from, now, MINUTES_A_WEEK) < to - from
  );
}

export interface NextStart {
  /** 0 is today. */
  daysAhead: number;
  day: number;
  minute: number;
}

/** When, by the wall clock, a schedule that is not running starts again. */
export function nextStart(schedule: Schedule, at: Date): NextStart | null {
  const now = minuteOfWeek(at);
  const waits = weekSpans(schedule).map(({ from }) =>
    ahead(now, from, MINUTES_A_WEEK)
  );
  if (waits.length === 0) return null;
  const start = now + Math.min(...waits);
  const daysFromMonday = Math.floor(start / MINUTES_A_DAY);
  return {
    daysAhead: daysFromMonday - Math.floor(now / MINUTES_A_DAY),
    day: (daysFromMonday % 7) + 1,
    minute: start % MINUTES_A_DAY,
  };
}

/** The parts of one weekday that a schedule covers, joined and in order. */
export function daySpans(schedule: Schedule, day: number): Span[] {
  const midnight = (day - 1) * MINUTES_A_DAY;
  const parts = weekSpans(schedule)
    .flatMap(({ from, to }) =>
      [midnight, midnight + MINUTES_A_WEEK].map((zero) => ({
        from: Math.max(from - zero, 0),
        to: Math.min(to - zero, MINUTES_A_DAY),
      }))
    )
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);

  const joined: Span[] = [];
  for (const part of parts) {
    const last = joined.at(-1);
    if (last && part.from <= last.to) last.to = Math.max(last.to, part.to);
    else joined.push(part);
  }
  return joined;
}

/** Whether `outer` runs whenever `inner` does. */
export function scheduleCovers(outer: Schedule, inner: Schedule): boolean {
  return EVERY_DAY.every((day) => {
    const spans = daySpans(outer, day);
    return daySpans(inner, day).every(({ from, to }) =>
      spans.some((span) => span.from <= from && to <= span.to)
    );
  });
}
