/// <reference types="expo/types" />
import '@expo/metro-runtime';
import { deviceServices } from '@earnstile/mobile/src/device/services';
import { Earnstile } from '@earnstile/mobile/src/shell/earnstile';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

const routes = require.context('../apps/mobile/app');

function DevEntry(): ReactNode {
  return <Earnstile services={deviceServices} routes={routes} />;
}

registerRootComponent(DevEntry);
