import { allows, STATS_PERIODS, type StatsPeriod } from '@earnstile/core';
import { Loading, Segmented } from '@earnstile/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { TabScreen } from '../../shell/tab-screen';
import { useApp } from '../../store';
import { openPaywall } from '../pro/open-paywall';
import { StatsBody } from './stats-body';
import { useRecentDays } from './use-recent-days';

const [SHORTEST] = STATS_PERIODS;

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const recent = useRecentDays();
  const allowed = useApp(
    useShallow(({ profile }) =>
      STATS_PERIODS.filter((days) => allows(profile, 'statsDays', days))
    )
  );
  // A period that opened the paywall shows as soon as Pro is bought.
  const [requestedLength, setRequestedLength] = useState<StatsPeriod>(SHORTEST);
  const length = allowed.includes(requestedLength) ? requestedLength : SHORTEST;

  return (
    <TabScreen title={t('common.tabs.stats')}>
      <Segmented
        label={t('stats.period')}
        value={length}
        options={STATS_PERIODS.map((count) => ({
          value: count,
          label: t('common.days', { count }),
          icon: allowed.includes(count) ? undefined : Lock,
        }))}
        onChange={(days) => {
          setRequestedLength(days);
          if (!allowed.includes(days)) openPaywall('statsDays');
        }}
      />
      {recent ? <StatsBody {...recent} length={length} /> : <Loading />}
    </TabScreen>
  );
}
