import { SECOND } from '@earnstile/core';
import { AppState } from 'react-native';
import type { Clock } from '../services';

/** JavaScript has no time since boot that counts sleep, so this gives none. */
export const clock: Clock = {
  read: () => ({ at: Date.now() }),
  subscribe(listener) {
    const timer = setInterval(listener, SECOND);
    const waking = AppState.addEventListener('change', listener);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  },
};
