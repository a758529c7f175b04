import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../theme/theme';
import { maxScaleOf, typeStyle, type TextVariant } from '../theme/type-scale';
import type { ColorName } from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  tw?: string;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'ink',
  tw: classes = '',
  style,
  ...props
}: TextProps): ReactNode {
  const { tw, locale } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[
        typeStyle(variant, locale.script),
        tw(`max-w-full text-start color-${color} ${classes}`),
        style,
      ]}
      {...props}
    />
  );
}
