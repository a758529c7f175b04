import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** On the web, Space presses only buttons; switches and options expect it too. */
export function spaceKey(onPress?: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress?.();
    },
  };
}
