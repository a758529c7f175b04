import { readSite, siteLabel, type Target } from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { useInstalledApp } from '../apps/target-icon';

/** The app's name or the site's host. iOS may give no name at all. */
export function useTargetName(target: Target): string {
  const { t } = useTranslation();
  const app = useInstalledApp(target);
  const site = target.type === 'site' ? readSite(target.value) : null;
  return (site ? siteLabel(site) : app?.name) || t('gate.thisApp');
}
