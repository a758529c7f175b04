import type { ComponentType } from 'react';

/** Drawn above the apps, in a grid of two columns. */
export const HOME_WIDGETS: ComponentType[] = [];

/** Drawn under the lock screen's clock. */
export const LOCK_WIDGETS: ComponentType[] = [];
