import type { Streak } from '../model/history';
import type { LocalDate } from '../model/primitives';
import { isoWeekOf, plusDays } from '../time/calendar';

export const NO_STREAK: Streak = {
  current: 0,
  best: 0,
  lastDay: null,
  graceUsedWeek: null,
};

/** Carries a streak over the days missed since its last day and before today. */
function bridge(
  streak: Streak,
  today: LocalDate
): { streak: Streak; forgiven: LocalDate[] } {
  const forgiven: LocalDate[] = [];
  let { graceUsedWeek } = streak;
  const first = streak.lastDay ? plusDays(streak.lastDay, 1) : today;
  for (let day = first; day < today; day = plusDays(day, 1)) {
    if (isoWeekOf(day) === graceUsedWeek) {
      return { streak: { ...streak, current: 0, graceUsedWeek }, forgiven: [] };
    }
    graceUsedWeek = isoWeekOf(day);
    forgiven.push(day);
  }
  return { streak: { ...streak, graceUsedWeek }, forgiven };
}

/** The streak's length. Today is not missed until it is over. */
export function streakOn(streak: Streak, today: LocalDate): number {
  return bridge(streak, today).streak.current;
}

/** The streak after a round is completed today. */
export function extendStreak(streak: Streak, today: LocalDate): Streak {
  if (streak.lastDay === today) return streak;
  const carried = bridge(streak, today).streak;
  const current = carried.current + 1;
  return {
    ...carried,
    current,
    best: Math.max(streak.best, current),
    lastDay: today,
  };
}

/** The missed days that a streak outlived, given the days with a round. */
export function forgivenDays(
  played: Iterable<LocalDate>,
  today: LocalDate
): LocalDate[] {
  const days = [...new Set(played)].filter((day) => day < today).sort();
  let streak = NO_STREAK;
  return [...days, today].flatMap((day) => {
    const { forgiven } = bridge(streak, day);
    streak = extendStreak(streak, day);
    return forgiven;
  });
}
