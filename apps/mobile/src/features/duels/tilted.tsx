import { motion, useTheme } from '@earnstile/ui';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const INITIAL_TILT_FACTOR = 4;

interface TiltedProps {
  /** The final clockwise rotation. Mirrored in right-to-left layouts. */
  degrees: number;
  tw: string;
  children: ReactNode;
}

/** Animates a ticket in from below, unless reduced motion is enabled. */
export function Tilted({
  degrees,
  tw: classes,
  children,
}: TiltedProps): ReactNode {
  const { tw, locale } = useTheme();
  const reducedMotion = useReducedMotion();
  const angle = locale.rtl ? -degrees : degrees;
  const finalStyle = { opacity: 1, translateY: 0, rotate: `${angle}deg` };
  const initialStyle = {
    opacity: 0,
    translateY: 48,
    rotate: `${angle * INITIAL_TILT_FACTOR}deg`,
  };
  return (
    <MotiView
      from={reducedMotion ? finalStyle : initialStyle}
      animate={finalStyle}
      transition={{ type: 'timing', duration: motion.slow }}
      style={tw(classes)}
    >
      {children}
    </MotiView>
  );
}
