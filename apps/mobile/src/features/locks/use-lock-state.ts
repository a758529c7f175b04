import type { LockState } from '@earnstile/core';
import { useApp } from '../../store';

export function useLockState(): LockState {
  return {
    profile: useApp((state) => state.profile),
    locks: useApp((state) => state.locks),
  };
}
