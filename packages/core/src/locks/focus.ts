import type { Change } from '../model/collections';
import type { FocusSession } from '../model/lock';
import type { Profile } from '../model/profile';
import { allows } from '../pro/free-plan';
import { MINUTE } from '../time/calendar';
import { addToDay } from '../time/day-totals';

export const FOCUS_LENGTHS = [25, 45, 90, 180] as const;
export type FocusLength = (typeof FOCUS_LENGTHS)[number];

export interface FocusRequest {
  id: string;
  lengthMin: FocusLength;
  /** Makes it strict. */
  exitKey?: { hash: string; salt: string };
}

export function runningFocus({ focus }: Profile): FocusSession | null {
  return focus?.state === 'running' ? focus : null;
}

/** The Pro feature that a session would need and the learner lacks, if any. */
export function focusNeeds(
  profile: Profile,
  lengthMin: FocusLength,
  strict: boolean
): 'focusMinutes' | 'strictFocus' | null {
  if (!allows(profile, 'focusMinutes', lengthMin)) return 'focusMinutes';
  return strict && !allows(profile, 'strictFocus') ? 'strictFocus' : null;
}

export function startFocus(
  profile: Profile,
  { id, lengthMin, exitKey }: FocusRequest
): Change | 'running' | 'focusMinutes' | 'strictFocus' {
  if (runningFocus(profile)) return 'running';
  const strict = exitKey !== undefined;
  const needs = focusNeeds(profile, lengthMin, strict);
  if (needs) return needs;

  const { at, date } = profile.clock;
  const focus: FocusSession = {
    id,
    lengthMin,
    strict,
    ...(exitKey && { exitKeyHash: exitKey.hash, exitKeySalt: exitKey.salt }),
    date,
    startedAt: at,
    endsAt: at + lengthMin * MINUTE,
    state: 'running',
  };
  return { profile: { ...profile, focus } };
}

/** Ends focus early. Strict focus needs the hash of its key. */
export function breakFocus(
  profile: Profile,
  keyHash?: string
): Change | 'not-running' | 'wrong-key' {
  const focus = runningFocus(profile);
  if (!focus) return 'not-running';
  if (focus.strict && (!keyHash || keyHash !== focus.exitKeyHash)) {
    return 'wrong-key';
  }
  const { at } = profile.clock;
  const focusMinutes = Math.floor((at - focus.startedAt) / MINUTE);
  return {
    profile: {
      ...profile,
      focus: { ...focus, endsAt: at, state: 'broken' },
      today: addToDay(profile.today, { focusMinutes }),
    },
  };
}
