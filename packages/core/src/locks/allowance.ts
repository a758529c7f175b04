import type { Lock } from '../model/lock';
import type { Profile } from '../model/profile';
import { isoWeekOf, SECOND } from '../time/calendar';

export const PASSES_A_WEEK = 3;
export const PASS_MINUTES = 5;
export const PASS_HOLD_MS = 10 * SECOND;

/** A lock's cap for comparing with another's: having none is the highest. */
export function capOf({ dailyCap }: Lock): number {
  return dailyCap || Number.MAX_SAFE_INTEGER;
}

/** Tickets that a lock may still sell today, or null if it has no cap. */
export function opensLeft(profile: Profile, lock: Lock): number | null {
  if (lock.dailyCap === 0) return null;
  const opens = profile.tickets.filter(
    ({ lockId, date }) => lockId === lock.id && date === profile.clock.date
  );
  return Math.max(lock.dailyCap - opens.length, 0);
}

export function passesLeft({ passes, clock }: Profile): number {
  const week = isoWeekOf(clock.date);
  const used = passes.filter(({ date }) => isoWeekOf(date) === week);
  return Math.max(PASSES_A_WEEK - used.length, 0);
}
