import { getNetworkStateAsync } from 'expo-network';
import type { Services } from '../services';
import { clock } from './clock';
import { keyValue } from './key-value';
import { pictures } from './pictures';
import { sharing } from './sharing';

/** What every device has, with no platform adapter. */
export const deviceServices: Services = {
  clock,
  keyValue,
  pictures,
  sharing,
  connectivity: {
    isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  },
  random: Math.random,
};
