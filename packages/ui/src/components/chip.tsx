import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import type { ColorName } from '../tokens';
import { Icon, type Glyph } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';

const chip = cva(
  'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border px-4 py-1',
  {
    variants: {
      selected: { true: 'border-ink bg-ink', false: 'border-line bg-quiet' },
    },
  }
);

interface ChipProps extends Omit<PressProps, 'children'> {
  label: string;
  selected: boolean;
  /** One of several, or any of several. */
  role?: 'radio' | 'checkbox';
  icon?: Glyph;
  color?: ColorName;
}

export function Chip({
  label,
  selected,
  role = 'radio',
  icon,
  color = 'ink',
  tw: className,
  ...props
}: ChipProps): ReactNode {
  const ink = selected ? 'page' : color;
  return (
    <Press
      role={role}
      aria-checked={selected}
      tw={chip({ selected, className })}
      {...props}
    >
      {icon && <Icon glyph={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} tw="shrink text-center">
        {label}
      </Text>
    </Press>
  );
}
