import { Card, EmptyState } from '@earnstile/ui';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStudy } from '../round/open-study';

/** Stands where a chart would, for days on which nothing happened. */
export function NothingYet(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={ChartColumn}
        title={t('stats.empty.title')}
        message={t('stats.empty.message')}
        action={{ label: t('common.study'), onPress: () => openStudy() }}
      />
    </Card>
  );
}
