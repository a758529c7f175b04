import type { FocusSession, Lock, Opening, Target } from '../model/lock';
import { capOf, opensLeft, passesLeft } from './allowance';
import { runningFocus } from './focus';
import { locksInForce } from './kept-lock';
import type { LockState } from './lock-state';
import { reachOf, within } from './reach';
import { scheduleRuns } from './schedule';

/** `passesLeft` is null where the pass is hidden, `opensLeft` with no cap. */
export type GateDecision =
  | { kind: 'open' }
  | { kind: 'focus'; focus: FocusSession }
  | { kind: 'limit'; lock: Lock; passesLeft: number | null }
  | {
      kind: 'shut';
      lock: Lock;
      opensLeft: number | null;
      passesLeft: number | null;
    };

/** The locks whose schedules run now: lowest cap first, then oldest. */
export function runningLocks(state: LockState): Lock[] {
  const now = new Date(state.profile.clock.at);
  return locksInForce(state)
    .filter((lock) => scheduleRuns(lock.schedule, now))
    .sort((a, b) => capOf(a) - capOf(b) || a.createdAt - b.createdAt);
}

/** What the learner meets on opening an app, or an address in the browser. */
export function decideGate(state: LockState, target: Target): GateDecision {
  const { profile } = state;
  const reaches = within(target);
  const naming = state.locks.filter((lock) =>
    reaches(reachOf(lock.targets, profile.settings))
  );

  const focus = runningFocus(profile);
  if (focus && naming.some((lock) => lock.enabled)) {
    return { kind: 'focus', focus };
  }

  const holding = runningLocks(state).filter((lock) => naming.includes(lock));
  const [lock] = holding;
  if (!lock) return { kind: 'open' };

  const namesIt = (id: string): boolean =>
    naming.some((each) => each.id === id);
  const opensIt = ({ ended, lockId }: Opening): boolean =>
    !ended && namesIt(lockId);
  const paid = profile.tickets.some(
    (ticket) => opensIt(ticket) && !ticket.exceptLockIds.some(namesIt)
  );
  const passable = holding.every((each) => each.skipAllowed);
  if (paid || (passable && profile.passes.some(opensIt))) {
    return { kind: 'open' };
  }

  const offersPass = passable && profile.settings.skipOptionsEnabled;
  const pass = { passesLeft: offersPass ? passesLeft(profile) : null };
  const capped = holding.find((each) => opensLeft(profile, each) === 0);
  if (capped) return { kind: 'limit', lock: capped, ...pass };
  return { kind: 'shut', lock, opensLeft: opensLeft(profile, lock), ...pass };
}
