import { router, type Href } from 'expo-router';

/** Goes back, or to `otherwise` from a screen that a link opened directly. */
export function goBack(otherwise: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}
