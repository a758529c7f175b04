import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { textScale } from '../theme/platform-type';
import { Box } from './box';
import { Icon, type Glyph } from './icon';
import { Press } from './press';
import { Text } from './text';

/** Above this text scale, labels no longer fit in three columns. */
const MAX_THREE_COLUMN_SCALE = 1.2;

const tileVariants = cva(
  'min-h-14 min-w-21 grow items-center justify-center gap-1 rounded-lg border px-0.5 py-2',
  {
    variants: {
      selected: { true: 'border-ink bg-ink', false: 'border-line bg-card' },
      twoColumns: { true: 'basis-[45%]', false: 'basis-[30%]' },
    },
  }
);

interface OptionGridProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon: Glyph }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group of tiles, each an icon above a short label. */
export function OptionGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGridProps<Value>): ReactNode {
  const twoColumns = textScale() > MAX_THREE_COLUMN_SCALE;
  return (
    <Box role="radiogroup" aria-label={label} tw="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const selected = option.value === value;
        const color = selected ? 'page' : 'ink';
        return (
          <Press
            key={option.value}
            role="radio"
            aria-checked={selected}
            tw={tileVariants({ selected, twoColumns })}
            onPress={() => onChange(option.value)}
          >
            <Icon glyph={option.icon} color={color} />
            <Text variant="caption" color={color} tw="text-center">
              {option.label}
            </Text>
          </Press>
        );
      })}
    </Box>
  );
}
