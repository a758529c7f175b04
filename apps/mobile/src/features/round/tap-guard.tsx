import { Box, type BoxProps } from '@earnstile/ui';
import { useEffect, useState, type ReactNode } from 'react';

const DOUBLE_TAP_MS = 300;

/** Takes no taps at first, so the second half of a double tap cannot land on it. */
export function TapGuard({ tw = '', ...props }: BoxProps): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Box tw={ready ? tw : `pointer-events-none ${tw}`} {...props} />;
}
