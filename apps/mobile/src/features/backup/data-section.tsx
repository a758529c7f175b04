import { Group, Row, Section } from '@earnstile/ui';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInFocus } from '../settings/use-in-focus';
import { EraseRow } from './erase-row';
import { ExportRow } from './export-row';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const inFocus = useInFocus();
  return (
    <Section title={t('backup.title')}>
      <Group>
        <ExportRow title={t('backup.export.title')} />
        <Row
          icon={ArchiveRestore}
          title={t('backup.restore.title')}
          detail={inFocus ? t('settings.inFocus') : undefined}
          disabled={inFocus}
          trailing={inFocus ? null : undefined}
          onPress={() => router.push('/settings/restore')}
        />
        <EraseRow />
      </Group>
    </Section>
  );
}
