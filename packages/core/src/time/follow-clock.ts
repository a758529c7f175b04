import type { Opening } from '../model/lock';
import type { Instant, LocalDate } from '../model/primitives';
import type { Profile } from '../model/profile';
import type { ClockMove } from './read-clock';

function shift<T extends { startedAt: Instant; endsAt: Instant }>(
  span: T,
  by: number
): T {
  return { ...span, startedAt: span.startedAt + by, endsAt: span.endsAt + by };
}

/**
 * Moves what is running along with a clock that was turned, so that the turn
 * itself neither lengthens a ticket nor shortens focus.
 */
export function followClock(profile: Profile, move: ClockMove): Profile {
  const { clock, turned, corrected } = move;
  if (turned === 0 && !corrected) return { ...profile, clock };

  const back = Math.min(turned, 0);
  const notAfterToday = (date: LocalDate): LocalDate =>
    date > clock.date ? clock.date : date;
  const follow = <T extends Opening>(opening: T): T => {
    const moved = shift(opening, back);
    if (!corrected) return moved;
    return {
      ...moved,
      endsAt: Math.min(moved.endsAt, clock.at),
      date: notAfterToday(opening.date),
    };
  };

  const { focus, streak } = profile;
  return {
    ...profile,
    clock,
    tickets: profile.tickets.map(follow),
    passes: profile.passes.map(follow),
    focus: focus?.state === 'running' ? shift(focus, turned) : focus,
    rounds: profile.rounds.map((round) => ({
      ...round,
      touchedAt: round.touchedAt + turned,
    })),
    streak: {
      ...streak,
      lastDay: streak.lastDay && notAfterToday(streak.lastDay),
    },
  };
}
