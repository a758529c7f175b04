import { MINUTE } from '@earnstile/core';
import { useSyncExternalStore } from 'react';
import { clock } from '../services';

const format = (
  options: Intl.DateTimeFormatOptions
): ((at: number) => string) => new Intl.DateTimeFormat('en-GB', options).format;

export const timeOf = format({ timeStyle: 'short' });
export const dayOf = format({ weekday: 'long', day: 'numeric', month: 'long' });

/** The pretend phone's time, to the minute. */
export function useNow(): number {
  return useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(clock.read().at / MINUTE) * MINUTE
  );
}
