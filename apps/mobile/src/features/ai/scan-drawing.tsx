import { Box, useTheme } from '@earnstile/ui';
import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

const VIEWFINDER =
  'M20 28V16A12 12 0 0 1 32 4h12M120 4h12a12 12 0 0 1 12 12v12M44 156H32a12 12 0 0 1-12-12v-12M144 132v12a12 12 0 0 1-12 12h-12';
const TICKET =
  'M8 0h54a6 6 0 0 0 12 0h14a8 8 0 0 1 8 8v36a8 8 0 0 1-8 8H74a6 6 0 0 0-12 0H8a8 8 0 0 1-8-8V8a8 8 0 0 1 8-8z';

/** A page in a viewfinder, with a card coming out of it. */
export function ScanDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Box aria-hidden>
      <Svg width={220} height={160} fill="none" strokeLinecap="round">
        <Path d={VIEWFINDER} stroke={colors.ink} strokeWidth={4} />
        <Rect
          x={36}
          y={20}
          width={92}
          height={120}
          rx={8}
          fill={colors.card}
          stroke={colors.line}
        />
        <Path d="M52 40h34" stroke={colors.ink} strokeWidth={7} />
        <Path
          d="M51 58h62M51 71h54M51 97h62M51 110h48M51 123h30"
          stroke={colors.line}
          strokeWidth={5}
        />
        <Path d="M51 84h44" stroke={colors.accent} strokeWidth={5} />
        <Path
          d={TICKET}
          fill={colors.progress}
          transform="translate(106 62) rotate(-12)"
        />
        <G transform="translate(112 66) rotate(5)">
          <Path d={TICKET} fill={colors.accent} />
          <Path d="M15 20h36M15 33h22" stroke={colors.navy} strokeWidth={5} />
          <Path
            d="M68 13v28"
            stroke={colors.navy}
            strokeWidth={2}
            strokeDasharray={[3, 5]}
          />
        </G>
      </Svg>
    </Box>
  );
}
