import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../tokens';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Points along the line of text, so it turns round right to left. */
  directional?: boolean;
}

const MIRRORED = { transform: [{ scaleX: -1 }] };

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  color = 'ink',
  strokeWidth = 2,
  directional,
}: IconProps): ReactNode {
  const { colors, locale } = useTheme();
  return (
    <View aria-hidden style={directional && locale.rtl && MIRRORED}>
      <Drawing size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
