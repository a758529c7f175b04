import type { Backup } from '@earnstile/formats/backup';
import { Banner, Button } from '@earnstile/ui';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { showToast } from '../../shell/toast';
import { useStore } from '../../store';
import { useInFocus } from '../settings/use-in-focus';
import { BackupPreview } from './backup-preview';
import { chooseBackup, type ChosenBackup } from './choose-backup';
import { restoreBackup } from './restore-backup';
import { RestoreSteps } from './restore-steps';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const inFocus = useInFocus();
  const [chosen, setChosen] = useState<ChosenBackup | null>(null);
  const [busy, setBusy] = useState(false);

  const chooseFile = async (): Promise<void> => {
    setBusy(true);
    setChosen(await chooseBackup());
    setBusy(false);
  };
  const restoreData = async (backup: Backup): Promise<void> => {
    setBusy(true);
    const outcome = await restoreBackup(store, backup);
    setBusy(false);
    if (outcome !== 'saved') return;
    showToast(t('backup.restore.done'));
    // The screens below this one belong to the data that was replaced.
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  };

  const footer = chosen?.ok ? (
    <>
      <Button
        label={t('backup.restore.confirm')}
        busy={busy}
        disabled={inFocus}
        onPress={() => void restoreData(chosen.backup)}
      />
      <Button
        variant="outline"
        label={t('common.cancel')}
        disabled={busy}
        onPress={() => setChosen(null)}
      />
    </>
  ) : (
    <Button
      label={t('backup.restore.choose')}
      busy={busy}
      disabled={inFocus}
      onPress={() => void chooseFile()}
    />
  );

  return (
    <PushedScreen
      title={t('backup.restore.title')}
      parent="/settings"
      footer={footer}
    >
      {inFocus && <Banner icon={Timer} message={t('settings.inFocus')} />}
      {chosen?.ok === false && (
        <Banner
          tone="wrong"
          title={t('backup.refused.title')}
          message={t(`backup.refused.${chosen.reason}`)}
        />
      )}
      {chosen?.ok ? <BackupPreview backup={chosen.backup} /> : <RestoreSteps />}
    </PushedScreen>
  );
}
