import type { Lock } from '../model/lock';
import type { Instant } from '../model/primitives';
import { opensLeft } from './allowance';
import { runningFocus } from './focus';
import { locksInForce } from './kept-lock';
import type { LockState } from './lock-state';
import { reachOf } from './reach';
import { nextStart, scheduleRuns, type NextStart } from './schedule';

type LockStatus =
  /** The learner switched it off. */
  | { kind: 'off' }
  /** Nothing is blocking for it: no Blocker, or only sites with those off. */
  | { kind: 'inactive' }
  /** It is beyond the free plan since Pro lapsed. */
  | { kind: 'paused' }
  | { kind: 'focus' }
  | { kind: 'open'; until: Instant }
  | { kind: 'waiting'; start: NextStart }
  | { kind: 'limit' }
  | { kind: 'shut' };

/** `blocking` says whether the Blocker is there, allowed and running. */
export function lockStatus(
  state: LockState,
  lock: Lock,
  blocking: boolean
): LockStatus {
  const { profile } = state;
  if (!lock.enabled) return { kind: 'off' };
  const { apps, sites } = reachOf(lock.targets, profile.settings);
  if (!blocking || apps.length + sites.length === 0) {
    return { kind: 'inactive' };
  }
  if (runningFocus(profile)) return { kind: 'focus' };
  if (!locksInForce(state).some(({ id }) => id === lock.id)) {
    return { kind: 'paused' };
  }

  const now = new Date(profile.clock.at);
  if (!scheduleRuns(lock.schedule, now)) {
    const start = nextStart(lock.schedule, now);
    return start ? { kind: 'waiting', start } : { kind: 'off' };
  }

  const ends = [...profile.tickets, ...(lock.skipAllowed ? profile.passes : [])]
    .filter(({ lockId, ended }) => lockId === lock.id && !ended)
    .map(({ endsAt }) => endsAt);
  if (ends.length > 0) return { kind: 'open', until: Math.max(...ends) };
  return { kind: opensLeft(profile, lock) === 0 ? 'limit' : 'shut' };
}
