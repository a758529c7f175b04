import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';

const optionTile = cva(
  'min-h-14 items-center justify-center gap-1 rounded-lg border px-0.5 py-2',
  {
    variants: {
      selected: { true: 'border-ink bg-ink', false: 'border-line bg-card' },
    },
  }
);

interface OptionTileProps extends Omit<PressProps, 'children'> {
  role: 'radio' | 'tab';
  icon: Glyph;
  label: string;
  selected: boolean;
}

/** One of several, as an icon over a short label. */
export function OptionTile({
  icon,
  label,
  selected,
  tw: className,
  ...props
}: OptionTileProps): ReactNode {
  const ink = selected ? 'page' : 'ink';
  const state = props.role === 'tab' ? 'aria-selected' : 'aria-checked';
  return (
    <Press
      tw={optionTile({ selected, className })}
      {...{ [state]: selected }}
      {...props}
    >
      <Icon glyph={icon} color={ink} />
      <Text variant="caption" color={ink} tw="text-center">
        {label}
      </Text>
    </Press>
  );
}
