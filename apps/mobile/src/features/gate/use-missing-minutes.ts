import type { Lock } from '@earnstile/core';
import { useApp } from '../../store';

/** Returns the ticket price of `lock` minus the wallet, and at least 0. */
export function useMissingMinutes(lock: Lock): number {
  return useApp(({ profile }) =>
    Math.max(lock.minutesPerTicket - profile.wallet, 0)
  );
}
