import '@expo/metro-runtime';
import { createRelayClient } from '@earnstile/relay-client';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';
import { deviceServices } from './src/device/services';
import { registerWidgets } from './src/device/widgets';
import type { Services } from './src/services';
import { Earnstile } from './src/shell/earnstile';

const relayUrl = process.env.EXPO_PUBLIC_RELAY_URL;

/** A Blocker, Billing and Notifier adapter are each handed in here. */
const services: Services = {
  ...deviceServices,
  widgets: registerWidgets(),
  relay: relayUrl ? createRelayClient(relayUrl) : undefined,
};

function ReleaseEntry(): ReactNode {
  return <Earnstile services={services} routes={ctx} />;
}

registerRootComponent(ReleaseEntry);
