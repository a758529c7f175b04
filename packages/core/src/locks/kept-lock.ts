import type { Change } from '../model/collections';
import type { Lock } from '../model/lock';
import { allows } from '../pro/free-plan';
import { runningFocus } from './focus';
import type { LockState } from './lock-state';

/** The lock that stays on without Pro: the learner's choice, else the oldest. */
export function keptLock({ profile, locks }: LockState): Lock | null {
  const enabled = locks
    .filter((lock) => lock.enabled)
    .sort((a, b) => a.createdAt - b.createdAt);
  const chosen = enabled.find(({ id }) => id === profile.keptLockId);
  return chosen ?? enabled[0] ?? null;
}

/** The enabled locks that the learner's plan covers. The rest are paused. */
export function locksInForce(state: LockState): Lock[] {
  const enabled = state.locks.filter((lock) => lock.enabled);
  if (allows(state.profile, 'locks', enabled.length)) return enabled;
  const kept = keptLock(state);
  return kept ? [kept] : [];
}

export function keepLock(
  { profile }: LockState,
  keptLockId: string
): Change | 'focus' {
  if (runningFocus(profile)) return 'focus';
  return { profile: { ...profile, keptLockId } };
}
