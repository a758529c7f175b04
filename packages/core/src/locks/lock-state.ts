import type { Lock } from '../model/lock';
import type { Profile } from '../model/profile';

export interface LockState {
  profile: Profile;
  locks: readonly Lock[];
}
