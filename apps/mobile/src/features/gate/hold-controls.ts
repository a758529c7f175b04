import { Platform } from 'react-native';

/**
 * View props for assistive input, which cannot hold: one activation starts the
 * hold timer and a second one cancels it.
 *
 * VoiceOver's double tap fires only `onAccessibilityTap`. On Android, TalkBack
 * and a hardware keyboard fire `onClick` on a focusable view; a touch does not.
 */
export function getHoldControls(
  holding: boolean,
  setHolding: (holding: boolean) => void
): object {
  const toggleHold = (): void => setHolding(!holding);
  return Platform.OS === 'ios'
    ? { onAccessibilityTap: toggleHold }
    : { focusable: true, onClick: toggleHold };
}
