import { Confirm, Group, Row } from '@earnstile/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../shell/toast';
import { useStore } from '../../store';
import { useInFocus } from '../settings/use-in-focus';
import { eraseEverything } from './erase-everything';
import { ExportRow } from './export-row';

export function EraseRow(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const inFocus = useInFocus();
  const [stage, setStage] = useState<'idle' | 'confirming' | 'busy'>('idle');

  const eraseData = async (): Promise<void> => {
    setStage('busy');
    const outcome = await eraseEverything(store);
    setStage('idle');
    // This row is unmounted by now, so the outcome is shown as a toast.
    if (outcome === 'saved') showToast(t('backup.erase.done'));
    if (outcome === 'files-left') showToast(t('backup.erase.filesLeft'));
  };

  return (
    <>
      <Row
        icon={Trash}
        tone={inFocus ? 'quiet' : 'wrong'}
        title={t('backup.erase.title')}
        detail={inFocus ? t('settings.inFocus') : undefined}
        disabled={inFocus}
        trailing={null}
        onPress={() => setStage('confirming')}
      />
      <Confirm
        destructive
        open={stage !== 'idle'}
        busy={stage === 'busy'}
        title={t('backup.erase.question')}
        message={t('backup.erase.message')}
        confirmLabel={t('backup.erase.title')}
        onClose={() => setStage('idle')}
        onConfirm={() => void eraseData()}
      >
        <Group>
          <ExportRow title={t('backup.erase.exportFirst')} />
        </Group>
      </Confirm>
    </>
  );
}
