import { keptLock, locksInForce, runningFocus } from '@earnstile/core';
import { Banner, Button, CheckRow, Group, Sheet } from '@earnstile/ui';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../store';
import { openPaywall } from '../pro/open-paywall';
import { keepLockOn } from './actions';
import { LockIcon } from './lock-icon';
import { useScheduleText } from './schedule-text';
import { useLockState } from './use-lock-state';

/** After Pro has lapsed: says which lock stays on, and offers to change that. */
export function PausedNotice(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const scheduleText = useScheduleText('full');
  const state = useLockState();
  const [choosing, setChoosing] = useState(false);

  const enabled = state.locks.filter((lock) => lock.enabled);
  const kept = keptLock(state);
  const somePaused = locksInForce(state).length < enabled.length;
  if (!kept || !somePaused || runningFocus(state.profile)) return null;

  const close = (): void => setChoosing(false);
  return (
    <>
      <Banner
        tone="accent"
        icon={CirclePause}
        title={t('locks.paused.title')}
        message={t('locks.paused.message', { name: kept.name })}
        action={{
          label: t('locks.paused.choose'),
          onPress: () => setChoosing(true),
        }}
      />
      <Sheet
        open={choosing}
        title={t('locks.paused.choose')}
        onClose={close}
        footer={
          <>
            <Button label={t('common.done')} onPress={close} />
            <Button
              variant="outline"
              label={t('locks.paused.keepAll')}
              onPress={() => {
                close();
                openPaywall('locks');
              }}
            />
          </>
        }
      >
        <Group role="radiogroup" aria-label={t('locks.paused.choose')}>
          {enabled.map((lock) => (
            <CheckRow
              key={lock.id}
              role="radio"
              leading={<LockIcon lock={lock} />}
              title={lock.name}
              detail={scheduleText(lock.schedule)}
              checked={lock === kept}
              onPress={() => void keepLockOn(store, lock.id)}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
