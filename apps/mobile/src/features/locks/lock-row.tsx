import { valuesOf, type Lock } from '@earnstile/core';
import { Row } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { LockIcon } from './lock-icon';
import { openLock } from './open-lock';
import { StatusBadge } from './status-badge';

interface LockRowProps {
  lock: Lock;
  /** It heads a card that gives the schedule and opens the editor itself. */
  inCard?: boolean;
}

export function LockRow({ lock, inCard }: LockRowProps): ReactNode {
  const { t } = useTranslation();
  const apps = valuesOf(lock.targets, 'app').length;
  const sites = valuesOf(lock.targets, 'site').length;
  const allDay = lock.schedule.ranges.length === 0;
  return (
    <Row
      leading={<LockIcon lock={lock} />}
      title={lock.name}
      detail={joinWithDots(
        apps > 0 && t('locks.apps', { count: apps }),
        sites > 0 && t('locks.sites', { count: sites }),
        allDay && !inCard && t('locks.schedule.allDay')
      )}
      trailing={<StatusBadge lock={lock} />}
      onPress={inCard ? undefined : () => openLock(lock.id)}
    />
  );
}
