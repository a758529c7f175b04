import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useApp } from '../../store';

/**
 * The value as it was when this screen could last be seen. A tab stays mounted
 * behind a round, and must not draw its charts again at every answer.
 */
export function useWhileShown<T>(value: T): T {
  const gated = useApp((state) => state.request !== null);
  const shown = useIsFocused() && !gated;
  const [held, setHeld] = useState({ value });
  if (shown && held.value !== value) setHeld({ value });
  return shown ? value : held.value;
}
