import { erasedData } from '@earnstile/core';
import type { Outcome, Store } from '../../store';
import { refreshEntitlement } from '../pro/actions';

/**
 * Leaves the app as on its first start. Notices and the Blocker's plan are
 * derived from the store, so emptying it withdraws them too.
 */
export async function eraseEverything(
  store: Store
): Promise<Outcome<'focus' | 'files-left'>> {
  const outcome = await store.replaceAll(({ profile }) => erasedData(profile));
  if (outcome !== 'saved') return outcome;

  // A subscription is the app store's to keep, as after installing again.
  void refreshEntitlement(store);
  const { pictures, sharing, widgets } = store.services;
  const removals = await Promise.allSettled([
    pictures.names().then((names) => pictures.remove(names)),
    sharing.removeCopies?.(),
    widgets?.clear(),
  ]);
  return removals.some(({ status }) => status === 'rejected')
    ? 'files-left'
    : outcome;
}
