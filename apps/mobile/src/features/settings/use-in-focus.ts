import { runningFocus } from '@earnstile/core';
import { useApp } from '../../store';

export function useInFocus(): boolean {
  return useApp(({ profile }) => runningFocus(profile) !== null);
}
