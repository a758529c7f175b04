import { useCallback } from 'react';
import { vibrate, type Feel } from '../device/haptics';
import { useApp } from '../store';

export function useHaptics(): (feel: Feel) => void {
  const wanted = useApp((state) => state.profile.settings.haptics);
  return useCallback(
    (feel) => {
      if (wanted) vibrate(feel);
    },
    [wanted]
  );
}
