import type { Random } from '@earnstile/core';
import type { Billing } from './billing';
import type { Blocker } from './blocker';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { KeyValue } from './key-value';
import type { Notifier } from './notifier';
import type { Pictures } from './pictures';
import type { Relay } from './relay';
import type { Sharing } from './sharing';
import type { Widgets } from './widgets';

export type * from './billing';
export type * from './blocker';
export type * from './clock';
export type * from './connectivity';
export type * from './key-value';
export type * from './notifier';
export type * from './pictures';
export type * from './relay';
export type * from './sharing';
export type * from './widgets';

/** What an entry hands to the app. The screens say so when one is absent. */
export interface Services {
  clock: Clock;
  keyValue: KeyValue;
  pictures: Pictures;
  sharing: Sharing;
  connectivity: Connectivity;
  /** For dealing and shuffling, never for secrets. */
  random: Random;
  blocker?: Blocker;
  billing?: Billing;
  notifier?: Notifier;
  relay?: Relay;
  widgets?: Widgets;
}
