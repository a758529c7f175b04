import {
  EVERY_DAY,
  minuteOfDay,
  type Schedule,
  type TimeRange,
} from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';
import { wallClock } from './wall-clock';

/** From this many days in a row, only the first and the last are named. */
const SHORTEST_RUN = 3;

/** Puts a schedule in a few words. `full` says "Every day" too. */
export function useScheduleText(
  length: 'short' | 'full' = 'short'
): (schedule: Schedule) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  const clockText = (time: string): string =>
    formats.time(wallClock(1, minuteOfDay(time)));

  const daysText = (chosen: number[]): string | false => {
    const days = EVERY_DAY.filter((day) => chosen.includes(day));
    if (days.length === EVERY_DAY.length) {
      return length === 'full' && t('locks.schedule.everyDay');
    }
    const names = days.map((day) =>
      formats.date(wallClock(day), 'weekdayShort')
    );
    const inARow = Math.max(...days) - Math.min(...days) + 1 === days.length;
    return inARow && days.length >= SHORTEST_RUN
      ? t('locks.schedule.span', { from: names[0], to: names.at(-1) })
      : names.join(', ');
  };

  const hoursText = ({ start, end }: TimeRange): string => {
    const from = clockText(start);
    if (start !== end)
      return t('locks.schedule.span', { from, to: clockText(end) });
    return minuteOfDay(start) === 0
      ? t('locks.schedule.allDay')
      : t('locks.schedule.fullDay', { time: from });
  };

  return ({ ranges }) =>
    ranges.length === 0
      ? joinWithDots(daysText(EVERY_DAY), t('locks.schedule.allDay'))
      : ranges
          .map((range) => joinWithDots(daysText(range.days), hoursText(range)))
          .join(length === 'full' ? '\n' : ' / ');
}
