import type { ProFeature } from '@earnstile/core';
import { router } from 'expo-router';

/** Opens the paywall over the present screen, which keeps its draft. */
export function openPaywall(feature?: ProFeature): void {
  router.push({ pathname: '/pro', params: feature && { feature } });
}
