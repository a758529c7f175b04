import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Box } from './box';
import { Icon, type Glyph } from './icon';
import { TONES, type Tone } from './tones';

const GLYPH_SIZES = { sm: 20, md: 22, lg: 30, xl: 44 };
export type TileSize = keyof typeof GLYPH_SIZES;

/** The classes of an app-icon shaped tile. */
export const tile = cva('items-center justify-center overflow-hidden', {
  variants: {
    size: {
      sm: 'h-10 w-10 rounded-md',
      md: 'h-11 w-11 rounded-md',
      lg: 'h-16 w-16 rounded-lg',
      xl: 'h-22 w-22 rounded-xl',
    },
  },
});

interface IconTileProps {
  icon: Glyph;
  tone?: Tone;
  size?: TileSize;
}

export function IconTile({
  icon,
  tone = 'quiet',
  size = 'md',
}: IconTileProps): ReactNode {
  const { fill, ink } = TONES[tone];
  return (
    <Box tw={tile({ size, className: `bg-${fill}` })}>
      <Icon glyph={icon} color={ink} size={GLYPH_SIZES[size]} />
    </Box>
  );
}
