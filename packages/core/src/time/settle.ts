import type { ClockReading } from '../model/clock';
import { mergeChanges, type Change } from '../model/collections';
import type { LedgerLine } from '../model/history';
import type { Opening } from '../model/lock';
import type { Profile } from '../model/profile';
import { isPro } from '../pro/free-plan';
import { DAY, laterDate, toLocalDate } from './calendar';
import { addToDay, emptyDay, isEmptyDay } from './day-totals';
import { followClock } from './follow-clock';
import { readClock } from './read-clock';

const ROUND_IDLE_LIMIT = DAY;

/** A week's passes fall on three days at most. */
const DAYS_OF_USE_KEPT = 3;

/** One consequence of time passing, or null while it has none. */
type Step = (profile: Profile) => Change | null;

const endOpenings: Step = (profile) => {
  const isOver = (opening: Opening): boolean =>
    !opening.ended && opening.endsAt <= profile.clock.at;
  const end = <T extends Opening>(opening: T): T =>
    isOver(opening) ? { ...opening, ended: true } : opening;
  const { tickets, passes } = profile;
  if (!tickets.some(isOver) && !passes.some(isOver)) return null;

  const ledger = tickets.filter(isOver).map((ticket): LedgerLine => ({
    at: ticket.endsAt,
    date: laterDate(ticket.date, toLocalDate(ticket.endsAt)),
    delta: 0,
    reason: 'expire',
    ref: ticket.lockId,
  }));
  return {
    profile: { ...profile, tickets: tickets.map(end), passes: passes.map(end) },
    append: { ledger },
  };
};

const endFocus: Step = (profile) => {
  const { focus, today, clock } = profile;
  if (focus?.state !== 'running' || focus.endsAt > clock.at) return null;
  return {
    profile: {
      ...profile,
      focus: { ...focus, state: 'done' },
      today: addToDay(today, { focusMinutes: focus.lengthMin }),
    },
  };
};

const abandonIdleRounds: Step = (profile) => {
  const rounds = profile.rounds.filter(
    (round) => profile.clock.at - round.touchedAt < ROUND_IDLE_LIMIT
  );
  if (rounds.length === profile.rounds.length) return null;
  return { profile: { ...profile, rounds } };
};

/**
 * Kept by days of use, not by age: a clock turned far forward and back again
 * must still find today's opens and this week's passes.
 */
function recent<T extends Opening>(openings: T[]): T[] {
  const dates = [...new Set(openings.map(({ date }) => date))];
  const kept = dates.sort().slice(-DAYS_OF_USE_KEPT);
  return openings.filter(({ ended, date }) => !ended || kept.includes(date));
}

const turnDay: Step = (profile) => {
  const { date } = profile.clock;
  if (profile.today.date === date) return null;
  return {
    profile: {
      ...profile,
      today: emptyDay(date),
      tickets: recent(profile.tickets),
      passes: recent(profile.passes),
    },
    append: { days: isEmptyDay(profile.today) ? [] : [profile.today] },
  };
};

const STEPS = [endOpenings, endFocus, abandonIdleRounds, turnDay];

export interface Settled extends Change {
  profile: Profile;
  /** More happened than the clock moving on. */
  eventful: boolean;
}

/**
 * Brings a profile up to the clock's reading. Every other rule expects a
 * settled profile, so nothing depends on a timer having fired.
 */
export function settle(stored: Profile, reading: ClockReading): Settled {
  const move = readClock(stored.clock, reading);
  const profile = followClock(stored, move);
  let settled: Settled = {
    profile,
    eventful: move.turned !== 0 || isPro(profile) !== isPro(stored),
  };
  for (const step of STEPS) {
    const change = step(settled.profile);
    if (!change) continue;
    settled = {
      ...mergeChanges(settled, change),
      profile: change.profile ?? settled.profile,
      eventful: true,
    };
  }
  return settled;
}
