import type { Change } from '../model/collections';
import { ESSENTIALS_ID } from '../model/deck';
import type { Lock } from '../model/lock';
import type { Profile } from '../model/profile';
import type { Settings } from '../model/settings';
import { allows } from '../pro/free-plan';
import { capOf } from './allowance';
import { runningFocus } from './focus';
import type { LockState } from './lock-state';
import { reachOf, valuesOf, within } from './reach';
import { ALWAYS, scheduleCovers } from './schedule';

const LIMITED = ['apps', 'sites', 'windows'] as const;
type Limited = (typeof LIMITED)[number];

/** What the device's Blocker can and cannot hold. */
interface BlockerBounds {
  limits: Record<Limited, number>;
  essentialApps: readonly string[];
}

export type SaveLockRefusal =
  'needs-pro' | 'focus' | 'essential-app' | `too-many-${Limited}`;

export function newLock(
  given: Pick<Lock, 'id' | 'name' | 'targets' | 'createdAt'>
): Lock {
  return {
    schedule: ALWAYS,
    cardsPerRound: 5,
    minutesPerTicket: 5,
    dailyCap: 0,
    skipAllowed: true,
    deckIds: [ESSENTIALS_ID],
    enabled: true,
    ...given,
  };
}

function loosens(before: Lock, after: Lock): boolean {
  const reach = reachOf(after.targets, { websiteLocks: true });
  return (
    (before.enabled && !after.enabled) ||
    (after.skipAllowed && !before.skipAllowed) ||
    after.cardsPerRound < before.cardsPerRound ||
    after.minutesPerTicket > before.minutesPerTicket ||
    capOf(after) > capOf(before) ||
    !scheduleCovers(after.schedule, before.schedule) ||
    !before.targets.every((target) => within(target)(reach))
  );
}

/** Sites count with website locks off too, so turning them on always fits. */
function loadOf(locks: readonly Lock[]): Record<Limited, number> {
  const enabled = locks.filter((lock) => lock.enabled);
  const targets = enabled.flatMap((lock) => lock.targets);
  return {
    apps: valuesOf(targets, 'app').length,
    sites: valuesOf(targets, 'site').length,
    windows: enabled.flatMap((lock) => lock.schedule.ranges).length,
  };
}

/** Adds a lock, or replaces the one with its id. Sites come from `readSites`. */
export function saveLock(
  state: LockState,
  lock: Lock,
  bounds?: BlockerBounds
): Change | SaveLockRefusal {
  const { profile } = state;
  const before = state.locks.find(({ id }) => id === lock.id);
  const locks = before
    ? state.locks.map((each) => (each === before ? lock : each))
    : [...state.locks, lock];

  if (before && runningFocus(profile) && loosens(before, lock)) {
    return 'focus';
  }
  if (bounds) {
    const apps = valuesOf(lock.targets, 'app');
    if (apps.some((app) => bounds.essentialApps.includes(app))) {
      return 'essential-app';
    }
    // Locks restored from a roomier phone can be cut down one at a time.
    const [was, load] = [loadOf(state.locks), loadOf(locks)];
    const over = LIMITED.find(
      (kind) => load[kind] > Math.max(bounds.limits[kind], was[kind])
    );
    if (over) return `too-many-${over}`;
  }
  if (!before && !allows(profile, 'locks', locks.length)) {
    return 'needs-pro';
  }
  return { replace: { locks } };
}

export function deleteLock(state: LockState, lockId: string): Change | 'focus' {
  if (runningFocus(state.profile)) return 'focus';
  const locks = state.locks.filter(({ id }) => id !== lockId);
  return { replace: { locks } };
}

/** During focus, website locks cannot go off, nor emergency passes on. */
export function changeSettings(
  profile: Profile,
  patch: Partial<Settings>
): Change | 'focus' {
  const before = profile.settings;
  const settings = { ...before, ...patch };
  const looser =
    (before.websiteLocks && !settings.websiteLocks) ||
    (settings.skipOptionsEnabled && !before.skipOptionsEnabled);
  if (looser && runningFocus(profile)) return 'focus';
  return { profile: { ...profile, settings } };
}
