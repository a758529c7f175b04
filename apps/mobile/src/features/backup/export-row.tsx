import { MAX_BACKUP_BYTES, MEGABYTE } from '@earnstile/formats/limits';
import { Confirm, Row, useTheme } from '@earnstile/ui';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { showToast } from '../../shell/toast';
import { useStore } from '../../store';
import { RowError } from '../settings/row-error';
import { exportBackup } from './export-backup';

type Stage = 'idle' | 'busy' | 'picturesTooBig' | 'tooBig' | 'failed';

export function ExportRow({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useStore();
  const [stage, setStage] = useState<Stage>('idle');
  const busy = stage === 'busy';

  const runExport = async (withPictures: boolean): Promise<void> => {
    setStage('busy');
    const result = await exportBackup(store, { withPictures });
    if (result === 'downloaded') showToast(t('backup.export.done'));
    if (result === 'too-big') {
      setStage(withPictures ? 'picturesTooBig' : 'tooBig');
    } else setStage(result === 'failed' ? result : 'idle');
  };

  return (
    <>
      <Row
        icon={Upload}
        title={title}
        detail={t('backup.export.about')}
        disabled={busy}
        aria-busy={busy}
        trailing={
          busy ? (
            <ActivityIndicator aria-hidden color={colors.muted} />
          ) : undefined
        }
        onPress={() => void runExport(true)}
      />
      {(stage === 'failed' || stage === 'tooBig') && (
        <RowError message={t(`backup.export.${stage}`)} />
      )}
      <Confirm
        open={stage === 'picturesTooBig'}
        title={title}
        message={t('backup.export.picturesTooBig', {
          megabytes: MAX_BACKUP_BYTES / MEGABYTE,
        })}
        confirmLabel={t('backup.export.withoutPictures')}
        onClose={() => setStage('idle')}
        onConfirm={() => void runExport(false)}
      />
    </>
  );
}
