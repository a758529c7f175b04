import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { Box } from './box';
import type { OptionGroupProps } from './chip-group';
import { Icon } from './icon';
import { Press } from './press';
import { Text } from './text';

const segment = cva(
  'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-md px-2',
  {
    variants: { raised: { light: 'bg-card', dark: 'bg-line' } },
  }
);

/** One of two to four short options, side by side. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tw = '',
}: OptionGroupProps<Value>): ReactNode {
  const { scheme } = useTheme();
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      tw={`flex-row flex-wrap rounded-lg border border-line bg-quiet p-1 ${tw}`}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const color = selected ? 'ink' : 'muted';
        return (
          <Press
            key={option.value}
            role="radio"
            aria-checked={selected}
            tw={segment({ raised: selected ? scheme : null })}
            onPress={() => onChange(option.value)}
          >
            {option.icon && (
              <Icon glyph={option.icon} size={14} color={color} />
            )}
            <Text variant="label" color={color} tw="shrink text-center">
              {option.label}
            </Text>
          </Press>
        );
      })}
    </Box>
  );
}
