import type { Change } from '../model/collections';
import type { Lock } from '../model/lock';
import type { Profile } from '../model/profile';

export interface LockState {
  profile: Profile;
  locks: readonly Lock[];
}

/** What to save, or why nothing may be. */
export type Ruling<Reason extends string> =
  { ok: true; change: Change } | { ok: false; reason: Reason };
