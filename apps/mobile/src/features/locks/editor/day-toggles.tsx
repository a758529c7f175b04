import { WEEKDAYS, WEEKEND } from '@earnstile/core';
import { Box, Press, Text } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useFormats } from '../../../shell/locale';
import { toggled } from '../toggled';
import { wallClock } from '../wall-clock';

const disc = cva('h-10 w-10 items-center justify-center rounded-full border', {
  variants: {
    chosen: { true: 'border-ink bg-ink', false: 'border-line bg-quiet' },
  },
});

interface DayTogglesProps {
  days: number[];
  onChange: (days: number[]) => void;
}

/** Where seven do not fit in a row, the weekend moves to the next together. */
export function DayToggles({ days, onChange }: DayTogglesProps): ReactNode {
  const formats = useFormats();
  const toggle = (day: number): ReactNode => {
    const chosen = days.includes(day);
    return (
      <Press
        key={day}
        role="checkbox"
        aria-checked={chosen}
        aria-label={formats.date(wallClock(day), 'weekday')}
        tw="h-11 w-11 items-center justify-center"
        onPress={() => onChange(toggled(days, day).sort())}
      >
        <Box tw={disc({ chosen })}>
          <Text variant="label" color={chosen ? 'page' : 'ink'}>
            {formats.date(wallClock(day), 'weekdayNarrow')}
          </Text>
        </Box>
      </Press>
    );
  };
  return (
    <Box tw="-mx-3 flex-row flex-wrap justify-center">
      <Box tw="flex-row">{WEEKDAYS.map(toggle)}</Box>
      <Box tw="flex-row">{WEEKEND.map(toggle)}</Box>
    </Box>
  );
}
