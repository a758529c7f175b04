import { allows } from '@earnstile/core';
import type { IncomingFile } from '@earnstile/formats';
import { MAX_FILE_BYTES } from '@earnstile/formats/limits';
import { Badge, Button, EmptyState, Group, Row } from '@earnstile/ui';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Package from 'lucide-react-native/icons/package';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pickFile } from '../../device/pick-file';
import { useApp } from '../../store';
import { openPaywall } from '../pro/open-paywall';
import { ReadingFooter } from './reading-footer';
import { STATED_LIMITS } from './refusal-text';
import { TabBody } from './tab-body';
import type { TabProps } from './tab-props';
import { useReading } from './use-reading';

const KINDS = [
  { name: 'table', icon: Table, formats: 'CSV · TSV' },
  { name: 'text', icon: FileText, formats: 'TXT · Q:/A: · JSON' },
  { name: 'anki', icon: Package, formats: 'APKG' },
] as const;

export function FileTab({ deckId }: TabProps): ReactNode {
  const { t } = useTranslation();
  const reading = useReading();
  const allowAnkiPackages = useApp(({ profile }) =>
    allows(profile, 'ankiPackages')
  );
  /** The last file that could be read, or that can be with Pro. */
  const [kept, setKept] = useState<IncomingFile | null>(null);
  if (allowAnkiPackages && reading.refusal === 'needs-pro')
    reading.setRefusal(null);

  async function review(file: IncomingFile): Promise<void> {
    const refusal = await reading.read(
      (formats, work) =>
        formats.readFile(file, {
          ...work,
          allowAnkiPackages,
          openDatabase: async (bytes) =>
            (await import('../../device/sqlite')).openDatabase(bytes),
        }),
      { deckSource: 'import', deckId, fileName: file.name }
    );
    setKept(refusal && refusal !== 'needs-pro' ? null : file);
    if (refusal === 'needs-pro') openPaywall('ankiPackages');
  }

  async function choose(): Promise<void> {
    const picked = await pickFile(MAX_FILE_BYTES);
    if (picked.ok) await review(picked);
    else if (picked.reason !== 'cancelled') reading.setRefusal(picked.reason);
  }

  return (
    <TabBody
      footer={
        <ReadingFooter reading={reading}>
          <Button
            icon={FileUp}
            label={t('create.file.choose')}
            onPress={() => void choose()}
          />
        </ReadingFooter>
      }
    >
      {kept && (
        <Group>
          <Row
            icon={FileText}
            tone="accent"
            title={kept.name}
            detail={t('create.review')}
            onPress={() => void review(kept)}
          />
        </Group>
      )}
      <EmptyState
        icon={FileUp}
        title={t('create.file.pitch')}
        message={t('create.file.limits', STATED_LIMITS)}
      />
      <Group>
        {KINDS.map(({ name, icon, formats }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`create.file.${name}`)}
            detail={formats}
            trailing={
              name === 'anki' &&
              !allowAnkiPackages && (
                <Badge tone="accent" label={t('common.pro')} />
              )
            }
            onPress={() => void choose()}
          />
        ))}
      </Group>
    </TabBody>
  );
}
