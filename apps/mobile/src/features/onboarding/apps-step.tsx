import { targetsOf } from '@earnstile/core';
import { Banner, Button, Screen } from '@earnstile/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../shell/toast';
import { useStore } from '../../store';
import { storeLock } from '../locks/actions';
import { AppPicker } from '../locks/app-picker';
import { refusalError } from '../locks/editor/refusal-error';
import { SkipButton } from '../permission/skip-button';
import { openPaywall } from '../pro/open-paywall';
import { DEFAULT_LOCK } from './default-lock';
import type { StepProps } from './step-props';
import { StepTitle } from './step-title';

export function AppsStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  // A stable `lockId` makes saving idempotent: a double tap adds one lock.
  const [lockId] = useState(store.newId);
  const [appIds, setAppIds] = useState<string[]>([]);
  const [error, setError] = useState<string>();

  const createLock = async (): Promise<void> => {
    const { apps, now, blockerStatus } = store.state.getState();
    const singleApp =
      appIds.length === 1 ? apps.find(({ id }) => id === appIds[0]) : undefined;
    const outcome = await storeLock(store, {
      ...DEFAULT_LOCK,
      id: lockId,
      name: singleApp?.name ?? t('locks.editor.defaultName'),
      targets: targetsOf({ apps: appIds, sites: [] }),
      createdAt: now,
    });
    if (outcome === 'saved' || outcome === 'unchanged') {
      if (blockerStatus === 'active') showToast(t('onboarding.apps.saved'));
      await onNext();
    } else if (outcome === 'needs-pro') {
      openPaywall('locks');
    } else if (outcome !== 'failed') {
      setError(
        refusalError(t, outcome, store.services.blocker?.limits).message
      );
    }
  };

  const footer = (
    <>
      {!!error && <Banner tone="wrong" message={error} />}
      <Button
        icon={Lock}
        label={
          appIds.length === 0
            ? t('locks.targets.chooseApps')
            : t('onboarding.apps.lock', { count: appIds.length })
        }
        disabled={appIds.length === 0}
        onPress={createLock}
      />
      <SkipButton onPress={() => onNext()} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepTitle
        title={t('onboarding.apps.title')}
        detail={t('onboarding.apps.detail', {
          count: DEFAULT_LOCK.cardsPerRound,
        })}
      />
      <AppPicker
        selected={appIds}
        onChange={(selectedIds) => {
          setAppIds(selectedIds);
          setError(undefined);
        }}
      />
    </Screen>
  );
}
