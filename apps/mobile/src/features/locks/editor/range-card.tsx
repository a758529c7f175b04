import type { TimeRange } from '@earnstile/core';
import { Box, Card, FieldError, IconButton, Row, Text } from '@earnstile/ui';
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
  const ends = [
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
      tw="gap-2 pb-3"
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
      <Box>
        {ends.map(([end, label]) => (
          <Row
            key={end}
            tw="min-h-12 py-1"
            title={label}
            trailing={
              <TimePicker
                label={label}
                time={range[end]}
                onChange={(time) => onChange({ ...range, [end]: time })}
              />
            }
          />
        ))}
      </Box>
    </Card>
  );
}
