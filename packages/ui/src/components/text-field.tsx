import { cva } from 'class-variance-authority';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { maxScaleOf, typeStyle, type TextVariant } from '../theme/type-scale';
import { Box } from './box';
import { FieldError } from './field-error';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const frame = cva(
  'flex-row items-center gap-2 rounded-md border bg-card px-3.5',
  {
    variants: {
      state: {
        idle: 'm-px border-edge',
        focused: 'border-2 border-progress',
        wrong: 'border-2 border-wrong',
        right: 'border-2 border-right',
      },
    },
  }
);

const input = cva('min-w-0 flex-1 py-3 text-ink', {
  variants: { multiline: { true: 'min-h-22', false: 'min-h-12' } },
});

/** The frame shows the focus. */
const NO_OUTLINE: TextStyle = { outlineWidth: 0, outlineStyle: 'solid' };

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Colours the frame without a message. */
  verdict?: 'right' | 'wrong';
  icon?: Glyph;
  trailing?: ReactNode;
  variant?: TextVariant;
  /** Classes for the input itself, such as a height. */
  tw?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  verdict,
  icon,
  trailing,
  variant = 'body',
  tw: className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { tw, colors, locale, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const multiline = !!props.multiline;
  const state = (error ? 'wrong' : verdict) ?? (focused ? 'focused' : 'idle');
  return (
    <Box tw="gap-1.5">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Box tw={frame({ state })}>
        {icon && <Icon glyph={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={maxScaleOf(variant)}
          keyboardAppearance={scheme}
          textAlignVertical={multiline ? 'top' : 'center'}
          style={[
            typeStyle(variant, locale.script),
            tw(input({ multiline, className })),
            // Unlike `Text`, a native `TextInput` does not mirror `left`.
            { textAlign: locale.rtl ? 'right' : 'left' },
            NO_OUTLINE,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </Box>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      )}
    </Box>
  );
}
