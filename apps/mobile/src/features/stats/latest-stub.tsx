import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../store';
import { StubsSection } from './stubs-section';

export function LatestStub(): ReactNode {
  const { t } = useTranslation();
  const stubs = useCollection('stubs', 1);
  return <StubsSection title={t('stats.stubs')} stubs={stubs ?? []} />;
}
