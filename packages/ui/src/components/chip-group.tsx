import type { ReactNode } from 'react';
import { Box } from './box';
import { Chip } from './chip';
import type { Glyph } from './icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

export interface OptionGroupProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  tw?: string;
}

/** One of several, as chips that wrap. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tw = '',
}: OptionGroupProps<Value>): ReactNode {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      tw={`flex-row flex-wrap gap-2 ${tw}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
}
