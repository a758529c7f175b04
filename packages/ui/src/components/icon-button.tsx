import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import type { ColorName } from '../tokens';
import { Icon, type Glyph } from './icon';
import { Press, type PressProps } from './press';

const iconButton = cva('h-11 w-11 items-center justify-center rounded-md', {
  variants: {
    filled: { true: 'border border-line bg-quiet' },
    disabled: { true: 'opacity-40' },
  },
});

interface IconButtonProps extends Omit<PressProps, 'children'> {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  filled?: boolean;
  directional?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  filled,
  directional,
  tw: className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Press
      aria-label={label}
      tw={iconButton({ filled, disabled: props.disabled, className })}
      {...props}
    >
      <Icon
        glyph={icon}
        color={color}
        size={filled ? 20 : 22}
        directional={directional}
      />
    </Press>
  );
}
