import { newLock } from '@earnstile/core';

/** A new lock's default values, which the onboarding steps display and save. */
export const DEFAULT_LOCK = newLock({
  id: '',
  name: '',
  targets: [],
  createdAt: 0,
});
