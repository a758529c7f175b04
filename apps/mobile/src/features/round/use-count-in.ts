import type { Stub } from '@earnstile/core';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useHaptics } from '../../shell/use-haptics';

const TEAR_MS = 300;
const PAUSE_BEFORE_BONUS_MS = 350;
/** The whole count takes about this long, however many minutes there are. */
const COUNT_MS = 600;

/** How many of a stub's minutes have been counted in: answers first, then bonus. */
export function useCountIn({ correct, minutesEarned }: Stub): number {
  const feel = useHaptics();
  const still = useReducedMotion();
  const [counted, setCounted] = useState(still ? minutesEarned : 0);

  useEffect(() => {
    if (counted === minutesEarned) return feel('success');
    if (counted > 0) feel('tick');
    const pauses: Record<number, number> = {
      [correct]: PAUSE_BEFORE_BONUS_MS,
      0: TEAR_MS,
    };
    const timer = setTimeout(
      () => setCounted(counted + 1),
      pauses[counted] ?? COUNT_MS / minutesEarned
    );
    return () => clearTimeout(timer);
  }, [counted, correct, minutesEarned, feel]);

  return counted;
}
