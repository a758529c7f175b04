import {
  accuracyOf,
  allows,
  noonOf,
  plusDays,
  type DayTotals,
  type LocalDate,
} from '@earnstile/core';
import { Appear, Box, IconButton, Text } from '@earnstile/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { useMeasure } from './use-measure';

const SHOWN = [
  'earned',
  'bonus',
  'spent',
  'clean',
  'focus',
  'walkAways',
] as const;

interface DayPanelProps {
  day: DayTotals;
  /** The first and last dates that can be stepped to. */
  from: LocalDate;
  to: LocalDate;
  onChoose: (date: LocalDate | null) => void;
}

/** The figures of the day that was tapped in the chart. */
export function DayPanel({
  day,
  from,
  to,
  onChoose,
}: DayPanelProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const measure = useMeasure();
  const insights = useApp((state) => allows(state.profile, 'insights'));

  const lines = SHOWN.map((name) => measure(name, day));
  const amount = accuracyOf(day);
  if (insights && amount !== null) {
    const value = formats.percent(amount);
    lines.push({ label: t('stats.accuracy.title'), amount, value });
  }
  return (
    <Appear tw="border-t border-line pt-1">
      <Box testID="day-panel" aria-live="polite" tw="gap-1.5">
        <Box tw="-me-3 flex-row items-center">
          <Text variant="strong" tw="flex-1">
            {formats.date(noonOf(day.date), 'fullDay')}
          </Text>
          <IconButton
            directional
            icon={ChevronLeft}
            label={t('stats.day.previous')}
            disabled={day.date <= from}
            onPress={() => onChoose(plusDays(day.date, -1))}
          />
          <IconButton
            directional
            icon={ChevronRight}
            label={t('stats.day.next')}
            disabled={day.date >= to}
            onPress={() => onChoose(plusDays(day.date, 1))}
          />
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={() => onChoose(null)}
          />
        </Box>
        {lines.map(({ label, value }) => (
          <Box accessible key={label} tw="flex-row justify-between gap-3">
            <Text variant="detail" color="muted" tw="flex-1">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </Box>
        ))}
      </Box>
    </Appear>
  );
}
