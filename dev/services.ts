import { deviceServices } from '@earnstile/mobile/src/device/services';
import type { Services } from '@earnstile/mobile/src/services';
import { createRelayClient } from '@earnstile/relay-client';
import { APP_IDS } from './stand-ins/app-ids';
import { createBilling } from './stand-ins/billing';
import { createBlocker } from './stand-ins/blocker';
import { createClock } from './stand-ins/clock';
import { createConnectivity } from './stand-ins/connectivity';
import { createDice } from './stand-ins/dice';
import { createDisk } from './stand-ins/disk';
import { createForeground } from './stand-ins/foreground';
import { keep } from './stand-ins/keep';
import { createNotifier } from './stand-ins/notifier';
import { createRelay } from './stand-ins/relay';
import { createWidgets } from './stand-ins/widgets';

export const foreground = createForeground(APP_IDS.Earnstile);
export const clock = createClock(keep);
export const blocker = createBlocker(keep, clock, foreground);
export const billing = createBilling(keep, clock);
export const notifier = createNotifier(keep, clock);
export const disk = createDisk(keep, deviceServices.keyValue);
export const dice = createDice(keep);
export const connectivity = createConnectivity(keep);
export const relay = createRelay(keep, clock);
export const widgets = createWidgets(keep, clock);

const relayUrl = process.env.EXPO_PUBLIC_RELAY_URL;

/** What the dev entry hands to the app. */
export const services: Services = {
  ...deviceServices,
  clock,
  keyValue: disk,
  random: dice.random,
  blocker,
  billing,
  notifier,
  connectivity,
  widgets,
  relay: relayUrl ? createRelayClient(relayUrl) : relay,
};
