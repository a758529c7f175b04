import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** Props that let a browser's 1, 2, 3… keys pick the option of that number. */
export function numberKeys(
  options: readonly string[],
  pick: (option: string) => void
): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: ({
      key,
      repeat,
      ctrlKey,
      metaKey,
      altKey,
    }: KeyboardEvent): void => {
      const option = options[Number(key) - 1];
      if (option !== undefined && !(repeat || ctrlKey || metaKey || altKey))
        pick(option);
    },
  };
}
