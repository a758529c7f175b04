import { minutesGained, type WeeklyReport } from '@earnstile/core';
import { Box, Text, Ticket } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useDateRange } from '../stats/use-date-range';

/** A week that is still running is not behind: it has some way to go. */
function verdictOf(
  lead: number,
  running: boolean
): 'more' | 'level' | 'toMatch' | 'fewer' {
  if (lead >= 0) return lead > 0 ? 'more' : 'level';
  return running ? 'toMatch' : 'fewer';
}

interface WeekTicketProps {
  report: WeeklyReport;
  running: boolean;
}

export function WeekTicket({
  report: { week, before },
  running,
}: WeekTicketProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const minutes = minutesGained(week.total);
  const lead = minutes - minutesGained(before.total);
  return (
    <Ticket
      accessible
      testID="week-ticket"
      end={
        <>
          <Text variant="title" color="navy">
            {formats.number(week.total.rounds)}
          </Text>
          <Text variant="overline" color="navy" tw="text-center">
            {t('stats.rounds')}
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
        {t(`stats.report.${verdictOf(lead, running)}`, {
          minutes: Math.abs(lead),
        })}
      </Text>
    </Ticket>
  );
}
