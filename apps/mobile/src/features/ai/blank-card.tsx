import { Box, Card, motion, useTheme } from '@earnstile/ui';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const PULSE_MS = 900;

/** A card that is still being written. */
export function BlankCard({ index }: { index: number }): ReactNode {
  const { tw } = useTheme();
  const still = useReducedMotion();
  return (
    <Card aria-hidden>
      <MotiView
        from={{ opacity: 1 }}
        animate={{ opacity: still ? 1 : 0.4 }}
        transition={{
          type: 'timing',
          duration: PULSE_MS,
          delay: index * motion.base,
          loop: !still,
        }}
        style={tw('gap-3 py-1')}
      >
        <Box
          tw={`h-3.5 rounded-full bg-line ${index % 2 ? 'w-3/5' : 'w-4/5'}`}
        />
        <Box tw="h-2.5 w-2/5 rounded-full bg-line" />
      </MotiView>
    </Card>
  );
}
