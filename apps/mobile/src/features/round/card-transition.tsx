import { motion, useTheme } from '@earnstile/ui';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 16;

/** Slides a card in on mount. Reanimated skips this under reduced motion. */
export function CardTransition({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { tw, locale } = useTheme();
  const startOffset = locale.rtl ? -SLIDE_DISTANCE : SLIDE_DISTANCE;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.quick }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: startOffset * (1 - progress.get()) }],
  }));
  return (
    <Animated.View style={[tw('grow'), animatedStyle]}>
      {children}
    </Animated.View>
  );
}
