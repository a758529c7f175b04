import { valuesOf } from '@earnstile/core';
import { Button, EmptyState } from '@earnstile/ui';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../shell/tab-screen';
import { useApp } from '../../store';
import { PermissionBanner } from '../permission/permission-banner';
import { EveryLockSection } from './every-lock-section';
import { LockCard } from './lock-card';
import { openLock } from './open-lock';
import { PausedNotice } from './paused-notice';
import { SitesOffNotice } from './sites-off-notice';

export function LocksScreen(): ReactNode {
  const { t } = useTranslation();
  const locks = useApp((state) => state.locks);
  const holdsSites = locks.some(
    (lock) => lock.enabled && valuesOf(lock.targets, 'site').length > 0
  );
  return (
    <TabScreen
      title={t('common.tabs.locks')}
      footer={<Button icon={Plus} label={t('locks.new')} onPress={openLock} />}
    >
      <PermissionBanner />
      <PausedNotice />
      {holdsSites && <SitesOffNotice />}
      {locks.map((lock) => (
        <LockCard key={lock.id} lock={lock} />
      ))}
      {locks.length > 0 ? (
        <EveryLockSection />
      ) : (
        <EmptyState
          icon={LockKeyhole}
          title={t('home.firstLock')}
          message={t('locks.list.empty')}
        />
      )}
    </TabScreen>
  );
}
