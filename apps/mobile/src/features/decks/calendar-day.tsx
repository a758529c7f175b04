import { noonOf, type LocalDate } from '@earnstile/core';
import { Press, Text } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useFormats } from '../../shell/locale';
import type { CalendarProps } from './calendar';

const day = cva('min-h-11 min-w-11 items-center justify-center rounded-full', {
  variants: {
    current: { true: 'border border-edge' },
    past: { true: 'opacity-35' },
    chosen: { true: 'border-accent bg-accent' },
  },
});

export function CalendarDay({
  date,
  today,
  value,
  onChange,
}: CalendarProps & { date: LocalDate }): ReactNode {
  const formats = useFormats();
  const chosen = date === value;
  const past = date < today;
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      aria-label={formats.date(noonOf(date), 'fullDay')}
      disabled={past}
      tw={day({ current: date === today, past, chosen })}
      onPress={() => onChange(date)}
    >
      <Text
        variant={chosen ? 'label' : 'detail'}
        color={chosen ? 'navy' : 'ink'}
      >
        {formats.number(noonOf(date).getDate())}
      </Text>
    </Press>
  );
}
