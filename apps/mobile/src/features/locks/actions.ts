import {
  changeSettings,
  deleteLock,
  keepLock,
  saveLock,
  type Lock,
  type SaveLockRefusal,
} from '@earnstile/core';
import type { Outcome, Store } from '../../store';
import { refreshApps } from '../gate/blocker-link';

/** Adds a lock or replaces it, within the learner's plan and the Blocker's limits. */
export function storeLock(
  store: Store,
  lock: Lock
): Promise<Outcome<SaveLockRefusal>> {
  const { blocker } = store.services;
  const essentialApps = store.state
    .getState()
    .apps.filter((app) => app.essential)
    .map(({ id }) => id);
  return store.change((state) =>
    saveLock(state, lock, blocker && { limits: blocker.limits, essentialApps })
  );
}

export function removeLock(
  store: Store,
  lockId: string
): Promise<Outcome<'focus'>> {
  return store.change((state) => deleteLock(state, lockId));
}

export function keepLockOn(
  store: Store,
  lockId: string
): Promise<Outcome<'focus'>> {
  return store.change((state) => keepLock(state, lockId));
}

export function turnWebsiteLocksOn(store: Store): Promise<Outcome<'focus'>> {
  return store.change(({ profile }) =>
    changeSettings(profile, { websiteLocks: true })
  );
}

/** Opens the system's own picker, and gives the lockable apps chosen there. */
export async function pickMoreApps(store: Store): Promise<string[]> {
  const picked = (await store.services.blocker?.pickApps?.()) ?? [];
  await refreshApps(store);
  return picked.filter((app) => !app.essential).map(({ id }) => id);
}
