import {
  getBaselineTotals,
  minutesGained,
  noonOf,
  type LocalDate,
  type WeeklyReport,
} from '@earnstile/core';
import { Badge, Card, Group, Row, Section } from '@earnstile/ui';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { MinutesChart } from '../stats/minutes-chart';
import { useMeasure } from '../stats/use-measure';
import { BestStubs } from './best-stubs';
import { ComparisonRow } from './comparison-row';
import { WeekTicket } from './week-ticket';

const COMPARED = [
  'earned',
  'spent',
  'rounds',
  'clean',
  'focus',
  'walkAways',
] as const;

interface ReportBodyProps {
  report: WeeklyReport;
  today: LocalDate;
}

export function ReportBody({ report, today }: ReportBodyProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const measure = useMeasure();
  const { week, before, bestDay } = report;
  const isCurrentWeek = today <= week.to;
  const baselineTotals = getBaselineTotals(report, today);
  return (
    <>
      <WeekTicket
        week={week}
        baselineMinutes={minutesGained(baselineTotals)}
        isCurrentWeek={isCurrentWeek}
      />
      <Card>
        <MinutesChart period={week} before={before} today={today} />
      </Card>
      {bestDay && (
        <Group>
          <Row
            testID="best-day"
            icon={Trophy}
            tone="accent"
            title={t('stats.report.bestDay')}
            detail={formats.date(noonOf(bestDay.date), 'fullDay')}
            trailing={
              <Badge
                tone="accent"
                label={t('common.minutes', { minutes: minutesGained(bestDay) })}
              />
            }
          />
        </Group>
      )}
      <Section
        title={t(
          isCurrentWeek ? 'stats.report.sameDays' : 'stats.report.about'
        )}
      >
        <Group>
          {COMPARED.map((name) => (
            <ComparisonRow
              key={name}
              testID={`report-${name}`}
              current={measure(name, week.total)}
              baseline={measure(name, baselineTotals)}
              unit={name === 'focus' ? t('common.minuteUnit') : undefined}
              better={name === 'spent' ? 'less' : 'more'}
            />
          ))}
        </Group>
      </Section>
      {week.total.rounds > 0 && <BestStubs report={report} />}
    </>
  );
}
