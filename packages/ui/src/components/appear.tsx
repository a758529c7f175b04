import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { useTheme } from '../theme/theme';
import { motion } from '../tokens';

const INITIAL_TRANSFORMS = {
  rise: { translateY: 12, scale: 1 },
  drop: { translateY: -56, scale: 1 },
  pop: { translateY: 0, scale: 0.5 },
};

interface AppearProps {
  by?: keyof typeof INITIAL_TRANSFORMS;
  delay?: number;
  tw?: string;
  children: ReactNode;
}

/**
 * Animates `children` in on mount, unless reduced motion is on. Uses React
 * Native's `Animated`, which keeps Reanimated out of the start-up bundle.
 */
export function Appear({
  by = 'rise',
  delay = 0,
  tw: classes = '',
  children,
}: AppearProps): ReactNode {
  const { tw } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduceMotion) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduceMotion ? 0 : motion.base,
        delay: reduceMotion ? 0 : delay,
        useNativeDriver: Platform.OS !== 'web',
      }).start()
    );
  }, [progress, delay]);

  const { translateY, scale } = INITIAL_TRANSFORMS[by];
  const inputRange = [0, 1];
  const transform = [
    {
      translateY: progress.interpolate({
        inputRange,
        outputRange: [translateY, 0],
      }),
    },
    { scale: progress.interpolate({ inputRange, outputRange: [scale, 1] }) },
  ];
  return (
    <Animated.View style={[tw(classes), { opacity: progress, transform }]}>
      {children}
    </Animated.View>
  );
}
