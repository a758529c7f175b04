import { EmptyState } from '@earnstile/ui';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from './pushed-screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedScreen>
      <EmptyState
        icon={SearchX}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.action'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </PushedScreen>
  );
}
