/// <reference types="expo/types" />
import '@expo/metro-runtime';
import { Earnstile } from '@earnstile/mobile/src/shell/earnstile';
import { loadFonts } from '@earnstile/ui';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Desk } from './phone/desk';
import { switchOn } from './phone/power';
import { remote } from './remote';
import { services } from './services';

const routes = require.context('../apps/mobile/app');

function DevEntry(): ReactNode {
  return (
    <Desk>
      <Earnstile services={services} routes={routes} />
    </Desk>
  );
}

async function start(): Promise<void> {
  const seed = await window.takeSeed?.();
  await switchOn(seed ? JSON.parse(seed) : undefined);
  window.pretendPhone = remote;
}

registerRootComponent(DevEntry);
// Without its fonts the pretend phone falls back on the system's.
loadFonts('cased').catch(() => undefined);
void start();
