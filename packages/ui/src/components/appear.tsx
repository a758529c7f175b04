import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { motion } from '../tokens';
import { Box } from './box';

const SETTLED = { opacity: 1, translateY: 0, scale: 1 };
const ENTRANCES = {
  rise: { opacity: 0, translateY: 12, scale: 1 },
  drop: { opacity: 0, translateY: -56, scale: 1 },
  pop: { opacity: 0, translateY: 0, scale: 0.5 },
};

interface AppearProps {
  by?: keyof typeof ENTRANCES;
  delay?: number;
  tw?: string;
  children: ReactNode;
}

/** Animates its children in once, unless the learner has asked for less motion. */
export function Appear({
  by = 'rise',
  delay = 0,
  tw: classes = '',
  children,
}: AppearProps): ReactNode {
  const { tw } = useTheme();
  if (useReducedMotion()) return <Box tw={classes}>{children}</Box>;
  return (
    <MotiView
      from={ENTRANCES[by]}
      animate={SETTLED}
      transition={{ type: 'timing', duration: motion.base, delay }}
      style={tw(classes)}
    >
      {children}
    </MotiView>
  );
}
