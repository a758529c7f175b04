import type { Change } from '../model/collections';
import type { Lock, Opening, Target, Ticket } from '../model/lock';
import type { Profile } from '../model/profile';
import { MINUTE } from '../time/calendar';
import { addToDay } from '../time/day-totals';
import { capOf, PASS_MINUTES } from './allowance';
import { decideGate, runningLocks } from './decide-gate';
import type { LockState } from './lock-state';

function openFor({ clock }: Profile, lock: Lock, minutes: number): Opening {
  return {
    lockId: lock.id,
    date: clock.date,
    startedAt: clock.at,
    endsAt: clock.at + minutes * MINUTE,
    ended: false,
  };
}

/** Null unless the gate sells one and the wallet covers it. */
export function buyTicket(
  state: LockState,
  target: Target,
  ticketId: string
): Change | null {
  const { profile } = state;
  const decision = decideGate(state, target);
  if (decision.kind !== 'shut') return null;
  const { lock } = decision;
  const minutes = lock.minutesPerTicket;
  if (profile.wallet < minutes) return null;

  const ticket: Ticket = {
    ...openFor(profile, lock, minutes),
    id: ticketId,
    minutes,
    exceptLockIds: runningLocks(state)
      .filter((other) => capOf(other) < capOf(lock))
      .map(({ id }) => id),
  };
  const { at, date } = profile.clock;
  return {
    profile: {
      ...profile,
      wallet: profile.wallet - minutes,
      tickets: [...profile.tickets, ticket],
      today: addToDay(profile.today, { spent: minutes }),
    },
    append: {
      ledger: [{ at, date, delta: -minutes, reason: 'spend', ref: lock.id }],
    },
  };
}

/** Null unless the gate offers an emergency pass and one is left. */
export function takePass(state: LockState, target: Target): Change | null {
  const { profile } = state;
  const decision = decideGate(state, target);
  if (!('lock' in decision) || !decision.passesLeft) return null;
  const pass = openFor(profile, decision.lock, PASS_MINUTES);
  return { profile: { ...profile, passes: [...profile.passes, pass] } };
}

/** Leaving at the pause. The day's count is all that is kept of it. */
export function walkAway(profile: Profile): Change {
  const today = addToDay(profile.today, { walkAways: 1 });
  return { profile: { ...profile, today } };
}
