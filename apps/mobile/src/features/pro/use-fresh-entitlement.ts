import { DAY, MINUTE, type Profile } from '@earnstile/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp, useStore } from '../../store';
import { refreshEntitlement } from './actions';

const NEAR_EXPIRY = DAY;
const ASK_EVERY = 10 * MINUTE;

/** Changes at intervals around expiry, and at the moment of expiry itself. */
function expiryStep({ entitlement, clock }: Profile): number | null {
  const left = (entitlement.expiresAt ?? Infinity) - clock.latest;
  return entitlement.pro && left < NEAR_EXPIRY
    ? Math.ceil(left / ASK_EVERY)
    : null;
}

/** Asks the app store at the start, on each return to the app, and near expiry. */
export function useFreshEntitlement(): void {
  const store = useStore();
  const step = useApp(({ profile }) => expiryStep(profile));

  useEffect(() => {
    void refreshEntitlement(store);
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(store);
    });
    return () => returning.remove();
  }, [store, step]);
}
