import type { Connectivity } from '@earnstile/mobile/src/services';
import type { StoreApi } from 'zustand/vanilla';
import type { Keep } from './keep';

interface StandInConnectivity extends Connectivity {
  state: StoreApi<{ flightMode: boolean }>;
}

export function createConnectivity(keep: Keep): StandInConnectivity {
  const state = keep('connectivity', { flightMode: false });
  return { state, isOnline: async () => !state.getState().flightMode };
}
