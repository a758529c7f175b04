import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../tokens';
import { Icon, type Glyph } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';

const button = cva(
  'flex-row items-center justify-center gap-2 border border-transparent',
  {
    variants: {
      variant: {
        primary: 'bg-accent',
        outline: 'border-edge',
        quiet: 'border-line bg-quiet',
        ghost: '',
        danger: 'bg-wrong-soft',
      },
      size: {
        md: 'min-h-14 rounded-lg px-5 py-2',
        sm: 'min-h-11 rounded-md px-4 py-1',
      },
      disabled: { true: 'border-transparent bg-line' },
    },
    compoundVariants: [
      { variant: 'ghost', disabled: true, className: 'bg-transparent' },
    ],
  }
);

const INK = {
  primary: 'navy',
  outline: 'ink',
  quiet: 'ink',
  ghost: 'accent-ink',
  danger: 'wrong',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<PressProps, 'children'> {
  label: string;
  variant?: keyof typeof INK;
  size?: 'md' | 'sm';
  icon?: Glyph;
  /** Shows a spinner, and takes no taps. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  icon,
  busy,
  disabled,
  tw: className,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = disabled ? 'muted' : INK[variant];
  return (
    <Press
      tw={button({ variant, size, disabled, className })}
      disabled={disabled || busy}
      aria-busy={busy}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && (
          <Icon glyph={icon} color={color} size={size === 'md' ? 20 : 18} />
        )
      )}
      <Text
        variant={size === 'md' ? 'strong' : 'label'}
        color={color}
        tw="shrink text-center"
      >
        {label}
      </Text>
    </Press>
  );
}
