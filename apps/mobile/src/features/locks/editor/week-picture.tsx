import {
  daySpans,
  EVERY_DAY,
  MINUTES_A_DAY,
  type Schedule,
} from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useFormats } from '../../../shell/locale';
import { wallClock } from '../wall-clock';

/** A quarter, a half and three quarters of the way down. */
const MARKS = [6 * 60, 12 * 60, 18 * 60];

const ofDay = (minutes: number): `${number}%` =>
  `${(100 * minutes) / MINUTES_A_DAY}%`;

/** A column for each day, midnight at the top, filled where the lock holds. */
export function WeekPicture({ schedule }: { schedule: Schedule }): ReactNode {
  const formats = useFormats();
  return (
    <Box aria-hidden tw="flex-row gap-1.5">
      <Box tw="h-24 justify-around py-3 pe-1">
        {MARKS.map((minute) => (
          <Text key={minute} variant="tab" color="muted" tw="text-end">
            {formats.time(wallClock(1, minute))}
          </Text>
        ))}
      </Box>
      {EVERY_DAY.map((day) => (
        <Box key={day} tw="flex-1 gap-1">
          <Box tw="h-24 overflow-hidden rounded-sm bg-line">
            {daySpans(schedule, day).map(({ from, to }) => (
              <Box
                key={from}
                tw="absolute inset-x-0 min-h-0.5 bg-progress"
                style={{ top: ofDay(from), height: ofDay(to - from) }}
              />
            ))}
            {MARKS.map((minute) => (
              <Box
                key={minute}
                tw="absolute inset-x-0 h-px bg-card opacity-40"
                style={{ top: ofDay(minute) }}
              />
            ))}
          </Box>
          <Text variant="caption" color="muted" tw="text-center">
            {formats.date(wallClock(day), 'weekdayNarrow')}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
