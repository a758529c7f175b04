import type { LocalDate } from '@earnstile/core';
import { Box, type ColorName } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';

export interface DayBar {
  date: LocalDate;
  /** What a screen reader says of it after the date. */
  reading: string;
  /** Stacked from the bottom. */
  parts: readonly { amount: number; color: ColorName }[];
  /** A quiet bar beside it, to compare with. */
  beside?: number;
}

export type Density = 'week' | 'month' | 'season';

const slot = cva('flex-1 flex-row items-end justify-center gap-0.5', {
  variants: {
    density: { week: 'px-1', month: 'px-px', season: 'px-[0.5px]' },
    chosen: { true: 'rounded-t-sm bg-accent-soft' },
  },
});

const bar = cva('max-w-12 flex-col-reverse overflow-hidden', {
  variants: {
    density: {
      week: 'rounded-t-sm',
      month: 'rounded-t-[3px]',
      season: 'rounded-t-[1px]',
    },
    dimmed: { true: 'opacity-60' },
  },
});

interface BarProps extends Pick<DayBar, 'parts' | 'beside'> {
  label: string;
  top: number;
  density: Density;
  chosen: boolean;
  dimmed: boolean;
  onTap?: () => void;
}

/** Too narrow to be a button: the chart's own buttons reach every day too. */
export function Bar({
  parts,
  beside,
  label,
  top,
  density,
  chosen,
  dimmed,
  onTap,
}: BarProps): ReactNode {
  const heightOf = (amount: number): `${number}%` => `${(100 * amount) / top}%`;
  const total = parts.reduce((sum, { amount }) => sum + amount, 0);
  return (
    <Box
      accessible
      role="img"
      aria-label={label}
      tw={slot({ density, chosen })}
      onStartShouldSetResponder={onTap && (() => true)}
      onResponderRelease={onTap}
    >
      {beside !== undefined && (
        <Box
          tw={bar({ density, dimmed, className: 'flex-1 bg-edge' })}
          style={{ height: heightOf(beside) }}
        />
      )}
      <Box
        tw={bar({ density, dimmed })}
        style={{ flex: 3, height: heightOf(total) }}
      >
        {parts.map(({ amount, color }) => (
          <Box
            key={color}
            tw={`bg-${color}`}
            style={{ flexGrow: amount / (total || 1) }}
          />
        ))}
      </Box>
    </Box>
  );
}
