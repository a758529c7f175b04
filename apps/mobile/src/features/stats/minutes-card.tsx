import { isEmptyDay, type Period } from '@earnstile/core';
import { Box, Card, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { MinutesChart } from './minutes-chart';
import { NothingYet } from './nothing-yet';
import { useDateRange } from './use-date-range';
import { useMeasure } from './use-measure';

export function MinutesCard({ period }: { period: Period }): ReactNode {
  const { label, value } = useMeasure()('earned', period.total);
  const range = useDateRange(period);
  if (isEmptyDay(period.total)) return <NothingYet />;
  return (
    <Card testID="minutes-card">
      <Box accessible tw="gap-0.5">
        <Box tw="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="overline" color="muted">
            {label}
          </Text>
          <Text variant="caption" color="muted">
            {range}
          </Text>
        </Box>
        <Text testID="stats-earned" variant="title">
          {value}
        </Text>
      </Box>
      <MinutesChart period={period} today={period.to} />
    </Card>
  );
}
