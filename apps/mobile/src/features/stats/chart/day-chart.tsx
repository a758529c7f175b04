import { noonOf, WEEK_LENGTH, type LocalDate } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../shell/locale';
import { Bar, type DayBar, type Density } from './bar';
import { DateAxis } from './date-axis';

const LONGEST_MONTH = 31;
/** The lines across the chart, as shares of its top. */
const LINES = [1, 0.5, 0];

function densityOf(days: number): Density {
  if (days <= WEEK_LENGTH) return 'week';
  return days <= LONGEST_MONTH ? 'month' : 'season';
}

interface DayChartProps {
  label: string;
  bars: readonly DayBar[];
  top: number;
  /** Writes an amount on the scale. */
  format: (amount: number) => string;
  height: number;
  chosen?: LocalDate | null;
  onChoose?: (date: LocalDate | null) => void;
}

/** A bar for each day. A screen reader reads each as its date and figure. */
export function DayChart({
  label,
  bars,
  top,
  format,
  height,
  chosen,
  onChoose,
}: DayChartProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Box role="group" aria-label={label} tw="flex-row items-start gap-2 pt-2">
      <Box tw="flex-1">
        <Box tw="flex-row" style={{ height }}>
          <Box tw="pointer-events-none absolute inset-0 justify-between">
            {LINES.map((share) => (
              <Box key={share} tw="h-px bg-line" />
            ))}
          </Box>
          {bars.map(({ date, reading, ...bar }) => (
            <Bar
              key={date}
              {...bar}
              label={t('stats.reading', {
                label: formats.date(noonOf(date), 'fullDay'),
                value: reading,
              })}
              top={top}
              density={densityOf(bars.length)}
              chosen={date === chosen}
              dimmed={!!chosen && date !== chosen}
              onTap={
                onChoose && (() => onChoose(date === chosen ? null : date))
              }
            />
          ))}
        </Box>
        <DateAxis dates={bars.map(({ date }) => date)} />
      </Box>
      <Box aria-hidden tw="justify-between" style={{ height }}>
        {LINES.map((share) => (
          <Text key={share} variant="tab" color="muted" tw="-my-2">
            {format(share * top)}
          </Text>
        ))}
      </Box>
    </Box>
  );
}
