import type { Instant } from '../model/primitives';
import { HOUR, MINUTE } from '../time/calendar';
import type { HourlyCard } from './widget-snapshot';

/**
 * The start of the local hour. Unlike date-fns' `startOfHour`, it distinguishes
 * the two hours that share a wall-clock time when daylight saving ends.
 */
export function getHourStart(at: Instant): Instant {
  const localTime = at - new Date(at).getTimezoneOffset() * MINUTE;
  return at - (localTime % HOUR);
}

/** The entry shown at `now`: the first one if the clock was turned back. */
export function findCurrentEntry<Entry extends { at: Instant }>(
  timeline: readonly Entry[],
  now: Instant
): Entry | undefined {
  return timeline.findLast(({ at }) => at <= now) ?? timeline[0];
}

export function listHourlyCards(
  entries: readonly { card?: HourlyCard }[]
): HourlyCard[] {
  return entries.flatMap(({ card }) => card ?? []);
}
