import type { ReactNode } from 'react';
import type { ColorName } from '../tokens';
import { Box, type BoxProps } from './box';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface BadgeProps extends BoxProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  iconColor?: ColorName;
}

export function Badge({
  label,
  tone = 'quiet',
  icon,
  iconColor,
  tw = '',
  ...props
}: BadgeProps): ReactNode {
  const { fill, ink } = TONES[tone];
  const edge = tone === 'quiet' ? 'line' : fill;
  return (
    <Box
      tw={`min-h-8 max-w-full flex-row items-center gap-1.5 rounded-lg border px-3 py-1 bg-${fill} border-${edge} ${tw}`}
      {...props}
    >
      {icon && <Icon glyph={icon} size={15} color={iconColor ?? ink} />}
      <Text variant="caption" color={ink} tw="shrink">
        {label}
      </Text>
    </Box>
  );
}
