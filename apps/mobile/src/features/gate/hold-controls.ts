import type { KeyboardEvent, MouseEvent } from 'react';
import { Platform } from 'react-native';

const HOLD_KEYS = [' ', 'Enter'];

/**
 * Props for holding without a finger. A key is held down. A screen reader cannot
 * hold, so one activation starts the same wait and a second one cancels it.
 */
export function holdControls(
  holding: boolean,
  setHolding: (holding: boolean) => void
): object {
  if (Platform.OS !== 'web') {
    return {
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: () => setHolding(!holding),
    };
  }
  const onKey = (down: boolean) => (event: KeyboardEvent) => {
    if (!HOLD_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) setHolding(down);
  };
  return {
    onKeyDown: onKey(true),
    onKeyUp: onKey(false),
    onBlur: () => setHolding(false),
    // A click that no pointer made comes from a screen reader.
    onClick: ({ detail }: MouseEvent) => detail === 0 && setHolding(!holding),
  };
}
