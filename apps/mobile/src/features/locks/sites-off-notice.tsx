import { Banner } from '@earnstile/ui';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../../store';
import { turnWebsiteLocksOn } from './actions';

export function SitesOffNotice(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  if (useApp((state) => state.profile.settings.websiteLocks)) return null;
  return (
    <Banner
      icon={Globe}
      message={t('locks.sitesOff.message')}
      action={{
        label: t('locks.sitesOff.action'),
        onPress: () => void turnWebsiteLocksOn(store),
      }}
    />
  );
}
