import { minutesGained, type Period } from '@earnstile/core';
import { Box, Text, Ticket } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useDateRange } from '../stats/use-date-range';

function getVerdict(
  difference: number,
  isCurrentWeek: boolean
): 'level' | 'ahead' | 'behind' | 'more' | 'fewer' {
  if (difference === 0) return 'level';
  if (isCurrentWeek) return difference > 0 ? 'ahead' : 'behind';
  return difference > 0 ? 'more' : 'fewer';
}

interface WeekTicketProps {
  week: Period;
  /** The minutes earned on the same weekdays of the previous week. */
  baselineMinutes: number;
  isCurrentWeek: boolean;
}

export function WeekTicket({
  week,
  baselineMinutes,
  isCurrentWeek,
}: WeekTicketProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const minutes = minutesGained(week.total);
  const difference = minutes - baselineMinutes;
  return (
    <Ticket
      accessible
      testID="week-ticket"
      end={
        <>
          <Text variant="caption" color="navy" tw="text-center">
            {t('stats.rounds')}
          </Text>
          <Text variant="title" color="navy">
            {formats.number(week.total.rounds)}
          </Text>
        </>
      }
    >
      <Text variant="overline" color="navy">
        {useDateRange(week)}
      </Text>
      <Box tw="flex-row flex-wrap items-baseline gap-x-2">
        <Text testID="report-minutes" variant="display" color="navy">
          {formats.number(minutes)}
        </Text>
        <Text variant="lead" color="navy">
          {t('common.minuteUnit')}
        </Text>
      </Box>
      <Text variant="detail" color="navy">
        {t(`stats.report.${getVerdict(difference, isCurrentWeek)}`, {
          minutes: Math.abs(difference),
        })}
      </Text>
    </Ticket>
  );
}
