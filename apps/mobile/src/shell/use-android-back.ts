import { ScreenFocusedContext } from '@earnstile/ui';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's Back with `onBack`. The handler enabled last takes priority. */
export function useAndroidBack(onBack: () => void, enabled = true): void {
  const isActive = use(ScreenFocusedContext) && enabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isActive]);
}
