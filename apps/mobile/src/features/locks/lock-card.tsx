import { opensLeft, type Lock } from '@earnstile/core';
import { Box, card, Icon, Press, Text } from '@earnstile/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { LockRow } from './lock-row';
import { openLock } from './open-lock';
import { useScheduleText } from './schedule-text';

export function LockCard({ lock }: { lock: Lock }): ReactNode {
  const { t } = useTranslation();
  const scheduleText = useScheduleText('full');
  const left = useApp(({ profile }) => opensLeft(profile, lock));
  const terms = [
    [t('locks.list.round'), t('common.cards', { count: lock.cardsPerRound })],
    [
      t('locks.list.ticket'),
      t('common.minutes', { minutes: lock.minutesPerTicket }),
    ],
    [
      t('locks.list.opensLeft'),
      left === null
        ? t('locks.price.noCap')
        : t('common.outOf', { part: left, total: lock.dailyCap }),
    ],
  ];
  return (
    <Press
      tw={card({ padded: false, className: 'px-4 pb-4 pt-1' })}
      onPress={() => openLock(lock.id)}
    >
      <LockRow inCard lock={lock} />
      <Box tw="flex-row items-center gap-2 pb-3">
        <Icon glyph={CalendarClock} size={16} color="muted" />
        <Text variant="detail" color="muted" tw="flex-1">
          {scheduleText(lock.schedule)}
        </Text>
      </Box>
      <Box tw="flex-row flex-wrap gap-x-4 gap-y-2 border-t border-line pt-3">
        {terms.map(([label, value]) => (
          <Box key={label} tw="min-w-[25%] grow">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </Box>
        ))}
      </Box>
    </Press>
  );
}
