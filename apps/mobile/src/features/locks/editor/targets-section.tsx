import { Box, Card, FieldError, Section } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../permission/permission-banner';
import { SitesOffNotice } from '../sites-off-notice';
import { AppsField } from './apps-field';
import { useLockField } from './lock-form';
import { SitesField } from './sites-field';

export function TargetsSection(): ReactNode {
  const { t } = useTranslation();
  const apps = useLockField('apps');
  const sites = useLockField('sites');
  const error = apps.error ?? sites.error;
  return (
    <Section title={t('locks.targets.title')}>
      <FieldError message={error} />
      <Card variant={error ? 'flagged' : 'plain'}>
        <AppsField apps={apps.value} onChange={apps.onChange} />
        <Box tw="h-px bg-line" />
        <SitesField sites={sites.value} onChange={sites.onChange} />
      </Card>
      {sites.value.length > 0 && <SitesOffNotice />}
      <PermissionBanner />
    </Section>
  );
}
