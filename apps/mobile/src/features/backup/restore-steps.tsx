import { Group, Row } from '@earnstile/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '../settings/headline';

const STEPS = [
  { name: 'export', icon: Upload },
  { name: 'transfer', icon: FolderOpen },
  { name: 'check', icon: ListChecks },
] as const;

export function RestoreSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Headline icon={ArchiveRestore} title={t('backup.restore.headline')} />
      <Group>
        {STEPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            tone="accent"
            tw="items-start"
            title={t(`backup.steps.${name}.title`)}
            detail={t(`backup.steps.${name}.about`)}
          />
        ))}
      </Group>
    </>
  );
}
