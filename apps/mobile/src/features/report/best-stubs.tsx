import { bestStubs, type WeeklyReport } from '@earnstile/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../store';
import { StubsSection } from '../stats/stubs-section';

export function BestStubs({ report }: { report: WeeklyReport }): ReactNode {
  const { t } = useTranslation();
  const recent = useCollection('stubs', report.stubsBack);
  return (
    <StubsSection
      title={t('stats.report.bestStubs')}
      stubs={bestStubs(recent ?? [], report.week)}
    />
  );
}
