import type { TimeRange } from '@earnstile/core';
import { Box, Card, FieldError, IconButton, Text } from '@earnstile/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayToggles } from './day-toggles';
import { TimePicker } from './time-picker';

interface RangeCardProps {
  name: string;
  range: TimeRange;
  error?: string;
  onChange: (range: TimeRange) => void;
  onRemove?: () => void;
}

export function RangeCard({
  name,
  range,
  error,
  onChange,
  onRemove,
}: RangeCardProps): ReactNode {
  const { t } = useTranslation();
  const overnight = range.end <= range.start;
  const timeFields = [
    ['start', t('locks.schedule.start')],
    [
      'end',
      overnight ? t('locks.schedule.endNextDay') : t('locks.schedule.end'),
    ],
  ] as const;
  return (
    <Card
      role="group"
      aria-label={name}
      variant={error ? 'flagged' : 'plain'}
      tw="gap-2"
    >
      <Box tw="flex-row items-center justify-between gap-2 pb-1">
        <Text variant="label" color="muted" tw="shrink">
          {name}
        </Text>
        {onRemove && (
          <IconButton
            tw="-my-3 -me-3"
            icon={X}
            color="muted"
            label={t('locks.targets.remove', { name })}
            onPress={onRemove}
          />
        )}
      </Box>
      <DayToggles
        days={range.days}
        onChange={(days) => onChange({ ...range, days })}
      />
      <FieldError message={error} />
      <Box tw="flex-row flex-wrap gap-2 pt-1">
        {timeFields.map(([field, label]) => (
          <Box key={field} tw="min-w-[45%] grow gap-1">
            <Text aria-hidden variant="label">
              {label}
            </Text>
            <TimePicker
              label={label}
              time={range[field]}
              onChange={(time) => onChange({ ...range, [field]: time })}
            />
          </Box>
        ))}
      </Box>
    </Card>
  );
}
