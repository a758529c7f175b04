import type { Lock, Opening, Target, TimeRange } from '../model/lock';
import type { Instant } from '../model/primitives';
import { runningFocus } from './focus';
import { keptLock, locksInForce } from './kept-lock';
import type { LockState } from './lock-state';
import { reachOf, within, type Reach } from './reach';
import { scheduleRuns } from './schedule';

const ALREADY: Instant = 0;

export interface PlannedLock extends Reach {
  /** When it runs, by the local wall clock. With none, it always runs. */
  windows: TimeRange[];
  /** When Pro ends for it. From then on only focus shuts it. */
  pausesAt: Instant | null;
  allowsPasses: boolean;
}

export interface PlannedOpening extends Reach {
  until: Instant;
}

/** All that a Blocker needs to hold the locks while the app is not running. */
export interface BlockPlan {
  locks: PlannedLock[];
  tickets: (PlannedOpening & { except: Reach })[];
  passes: PlannedOpening[];
  focusUntil: Instant | null;
}

/** It names end times, never the present, so it stays true as time passes. */
export function planBlocking(state: LockState): BlockPlan {
  const { profile, locks } = state;
  const reachOfLocks = (ids: string[]): Reach =>
    reachOf(
      locks.flatMap(({ id, targets }) => (ids.includes(id) ? targets : [])),
      profile.settings
    );
  const planOpening = ({ lockId, endsAt }: Opening): PlannedOpening => ({
    ...reachOfLocks([lockId]),
    until: endsAt,
  });

  const kept = keptLock(state);
  const inForce = locksInForce(state);
  const pausesAt = (lock: Lock): Instant | null => {
    if (lock === kept) return null;
    if (!inForce.includes(lock)) return ALREADY;
    return profile.entitlement.expiresAt ?? null;
  };

  return {
    locks: locks
      .filter((lock) => lock.enabled)
      .map((lock) => ({
        ...reachOf(lock.targets, profile.settings),
        windows: lock.schedule.ranges,
        pausesAt: pausesAt(lock),
        allowsPasses: lock.skipAllowed,
      })),
    tickets: profile.tickets
      .filter(({ ended }) => !ended)
      .map((ticket) => ({
        ...planOpening(ticket),
        except: reachOfLocks(ticket.exceptLockIds),
      })),
    passes: profile.passes.filter(({ ended }) => !ended).map(planOpening),
    focusUntil: runningFocus(profile)?.endsAt ?? null,
  };
}

/** How every Blocker must read a plan. */
export function planBlocks(
  plan: BlockPlan,
  target: Target,
  at: Instant
): boolean {
  const reaches = within(target);
  const naming = plan.locks.filter(reaches);
  if (plan.focusUntil !== null && at < plan.focusUntil) {
    return naming.length > 0;
  }

  const holding = naming.filter(
    ({ windows, pausesAt }) =>
      at < (pausesAt ?? Infinity) &&
      scheduleRuns({ ranges: windows }, new Date(at))
  );
  const opensIt = (opening: PlannedOpening): boolean =>
    at < opening.until && reaches(opening);
  const paid = plan.tickets.some(
    (ticket) => opensIt(ticket) && !reaches(ticket.except)
  );
  const passed =
    plan.passes.some(opensIt) && holding.every((lock) => lock.allowsPasses);
  return holding.length > 0 && !paid && !passed;
}
