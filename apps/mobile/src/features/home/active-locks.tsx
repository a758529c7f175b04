import { Card, EmptyState, Group, Section } from '@earnstile/ui';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { LockRow } from '../locks/lock-row';

const MOST_SHOWN = 4;

export function ActiveLocks(): ReactNode {
  const { t } = useTranslation();
  const locks = useApp((state) => state.locks);
  const canBlock = useApp((state) => state.blockerStatus !== 'unavailable');
  if (locks.length === 0) {
    return (
      <Card tw="grow py-0">
        <EmptyState
          icon={Lock}
          title={t('home.firstLock')}
          message={canBlock ? t('home.firstLockWhy') : undefined}
          action={{
            label: t('locks.targets.chooseApps'),
            onPress: () => router.push('/lock/new'),
          }}
        />
      </Card>
    );
  }

  const enabled = locks.filter((lock) => lock.enabled);
  const shown = (enabled.length > 0 ? enabled : locks).slice(0, MOST_SHOWN);
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.navigate('/locks'),
  };
  return (
    <Section
      title={t(enabled.length > 0 ? 'home.activeLocks' : 'common.tabs.locks')}
      action={shown.length < locks.length ? seeAll : undefined}
    >
      <Group>
        {shown.map((lock) => (
          <LockRow key={lock.id} lock={lock} />
        ))}
      </Group>
    </Section>
  );
}
