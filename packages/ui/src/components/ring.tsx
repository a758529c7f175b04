import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { motion, type ColorName } from '../tokens';
import { Box } from './box';

const Arc = Animated.createAnimatedComponent(Circle);
const FROM_THE_TOP = { transform: [{ rotate: '-90deg' }] };

interface RingProps {
  size: number;
  thickness: number;
  /** From 0 to 1. The arc moves to each new value at an even speed. */
  share: number;
  /** Where the arc starts from when first drawn. */
  from?: number;
  duration?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function Ring({
  size,
  thickness,
  share,
  from = share,
  duration = motion.slow,
  color = 'accent',
  children,
}: RingProps): ReactNode {
  const { colors } = useTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;

  const drawn = useSharedValue(from);
  useEffect(() => {
    drawn.set(withTiming(share, { duration, easing: Easing.linear }));
  }, [drawn, share, duration]);
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - drawn.get()),
  }));

  return (
    <Box tw="items-center justify-center" style={{ width: size, height: size }}>
      <Box aria-hidden tw="absolute inset-0" style={FROM_THE_TOP}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.line} />
          <Arc
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </Svg>
      </Box>
      {children}
    </Box>
  );
}
