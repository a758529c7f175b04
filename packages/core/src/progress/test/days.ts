import { emptyDay, type DayFigures, type DayTotals } from '../..';

export function day(date: string, figures: Partial<DayFigures>): DayTotals {
  return { ...emptyDay(date), ...figures };
}
