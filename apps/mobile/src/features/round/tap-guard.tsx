import { Box, useDelayElapsed, type BoxProps } from '@earnstile/ui';
import type { ReactNode } from 'react';

const DOUBLE_TAP_MS = 300;

/** Ignores taps for `DOUBLE_TAP_MS` after mounting, to drop a double tap's second tap. */
export function TapGuard({ tw = '', ...props }: BoxProps): ReactNode {
  const acceptsTaps = useDelayElapsed(DOUBLE_TAP_MS);
  return <Box tw={acceptsTaps ? tw : `pointer-events-none ${tw}`} {...props} />;
}
