import { ESSENTIALS_ID, saveLock, type SaveLockRefusal } from '@earnstile/core';
import type { Outcome, Store } from '../../store';
import { toggled } from '../locks/toggled';

/** Toggles `deckId` in the lock's `deckIds`. An empty list becomes Essentials. */
export function togglePackInLock(
  store: Store,
  lockId: string,
  deckId: string
): Promise<Outcome<SaveLockRefusal>> {
  return store.change((state) => {
    const lock = state.locks.find(({ id }) => id === lockId);
    if (!lock) return null;
    const deckIds = toggled(lock.deckIds, deckId);
    return saveLock(state, {
      ...lock,
      deckIds: deckIds.length > 0 ? deckIds : [ESSENTIALS_ID],
    });
  });
}
