import { lockStatus, type Lock } from '@earnstile/core';
import { Badge, Text } from '@earnstile/ui';
import Ban from 'lucide-react-native/icons/ban';
import LockIcon from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Power from 'lucide-react-native/icons/power';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { useLockState } from './use-lock-state';
import { wallClock } from './wall-clock';

const LOOKS = {
  shut: { icon: LockIcon, tone: 'quiet' },
  focus: { icon: Timer, tone: 'indigo' },
  limit: { icon: Ban, tone: 'accent' },
  paused: { icon: Pause, tone: 'accent' },
  inactive: { icon: ShieldOff, tone: 'accent' },
  off: { icon: Power, tone: 'quiet' },
} as const;

export function StatusBadge({ lock }: { lock: Lock }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const blocking = useApp((state) => state.blockerStatus === 'active');
  const status = lockStatus(useLockState(), lock, blocking);

  if (status.kind === 'open') {
    const time = formats.time(status.until);
    return <Badge tone="right" label={t('locks.status.open', { time })} />;
  }
  if (status.kind === 'waiting') {
    const start = wallClock(status.start.day, status.start.minute);
    const time = formats.time(start);
    const day = formats.date(start, 'weekdayShort');
    return (
      <Text variant="detail" color="muted">
        {status.start.daysAhead === 0
          ? t('locks.status.from', { time })
          : t('locks.status.fromDay', { day, time })}
      </Text>
    );
  }
  return (
    <Badge {...LOOKS[status.kind]} label={t(`locks.status.${status.kind}`)} />
  );
}
