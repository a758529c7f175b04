import { radii, typeStyle, useTheme } from '@earnstile/ui';
import type { ReactNode } from 'react';
import type { TimePickerProps } from './time-picker';

/** The browser's own time picker. */
export function TimePicker({
  label,
  time,
  onChange,
}: TimePickerProps): ReactNode {
  const { colors, locale, scheme } = useTheme();
  const { fontFamily, fontSize } = typeStyle('strong', locale.script);
  return (
    <input
      required
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        fontFamily,
        fontSize,
        minHeight: 44,
        paddingInline: 12,
        boxSizing: 'border-box',
        border: `1px solid ${colors.line}`,
        borderRadius: radii.md,
        background: colors.quiet,
        color: colors.ink,
        colorScheme: scheme,
      }}
    />
  );
}
