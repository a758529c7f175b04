import { HISTORY_ROWS, type DayTotals, type LocalDate } from '@earnstile/core';
import { useMemo } from 'react';
import { useApp, useCollection } from '../../store';

export interface RecentDays {
  /** The recent days' totals in stored order, today's last. */
  rows: readonly DayTotals[];
  today: LocalDate;
}

/** Undefined while first loading. Its cost does not grow with the years. */
export function useRecentDays(): RecentDays | undefined {
  const past = useCollection('days', HISTORY_ROWS);
  const today = useApp((state) => state.profile.today);
  return useMemo(
    () => past && { rows: [...past, today], today: today.date },
    [past, today]
  );
}
