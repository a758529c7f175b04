import { noonOf, type CalendarDay as Day } from '@earnstile/core';
import { Box, Icon, Text, type ColorName } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';

const disc = cva(
  'h-8 w-8 items-center justify-center rounded-full border-2 border-transparent',
  {
    variants: {
      mark: {
        played: 'border-accent bg-accent',
        forgiven: 'border-progress bg-progress',
        missed: '',
        open: 'border-dashed border-accent',
        future: '',
      },
    },
  }
);

const INK = {
  played: 'navy',
  forgiven: 'card',
  missed: 'muted',
  open: 'ink',
  future: 'muted',
} satisfies Record<Day['mark'], ColorName>;

interface CalendarDayProps extends Day {
  /** Whether the streak runs on from the day before, and to the day after. */
  joins: { before: boolean; after: boolean };
}

export function CalendarDay({
  date,
  mark,
  joins,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const noon = noonOf(date);
  const day = formats.date(noon, 'fullDay');
  const label =
    mark === 'open' || mark === 'future'
      ? day
      : t('stats.reading', { label: day, value: t(`stats.streak.${mark}`) });
  return (
    <Box accessible role="img" aria-label={label} tw="flex-1 items-center">
      <Box tw="absolute inset-0 flex-row">
        <Box tw={joins.before ? 'flex-1 bg-accent-soft' : 'flex-1'} />
        <Box tw={joins.after ? 'flex-1 bg-accent-soft' : 'flex-1'} />
      </Box>
      <Box tw={disc({ mark })}>
        {mark === 'forgiven' ? (
          <Icon glyph={ShieldCheck} size={18} color={INK[mark]} />
        ) : (
          <Text variant="caption" color={INK[mark]}>
            {formats.number(noon.getDate())}
          </Text>
        )}
      </Box>
    </Box>
  );
}
