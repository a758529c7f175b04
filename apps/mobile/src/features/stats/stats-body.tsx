import {
  allows,
  isEmptyDay,
  periodEnding,
  type StatsPeriod,
} from '@earnstile/core';
import { Group, Row } from '@earnstile/ui';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { AccuracyCard } from './insights/accuracy-card';
import { DeckInsights } from './insights/deck-insights';
import { InsightsTeaser } from './insights/insights-teaser';
import { LatestStub } from './latest-stub';
import { MinutesCard } from './minutes-card';
import { PeriodFigures } from './period-figures';
import { StreakCard } from './streak-card';
import type { RecentDays } from './use-recent-days';

export const StatsBody = memo(function StatsBody({
  rows,
  today,
  length,
}: RecentDays & { length: StatsPeriod }): ReactNode {
  const { t } = useTranslation();
  const hasInsights = useApp((state) => allows(state.profile, 'insights'));
  const period = periodEnding(rows, today, length);
  return (
    <>
      <MinutesCard period={period} />
      {!isEmptyDay(period.total) && <PeriodFigures total={period.total} />}
      {hasInsights && <AccuracyCard period={period} />}
      <Group>
        <Row
          icon={CalendarCheck}
          tone="indigo"
          title={t('stats.report.title')}
          detail={t('stats.report.about')}
          onPress={() => router.push('/report')}
        />
      </Group>
      <StreakCard rows={rows} today={today} />
      {hasInsights && <DeckInsights />}
      <LatestStub />
      {!hasInsights && <InsightsTeaser />}
    </>
  );
});
