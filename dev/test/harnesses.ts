import { DAY } from '@earnstile/core';
import type { BillingHarness } from '@earnstile/mobile/test/contracts/billing-contract';
import type { BlockerHarness } from '@earnstile/mobile/test/contracts/blocker-harness';
import type { ClockHarness } from '@earnstile/mobile/test/contracts/clock-contract';
import type { NotifierHarness } from '@earnstile/mobile/test/contracts/notifier-contract';
import { createStore } from 'zustand/vanilla';
import { APP_IDS } from '../stand-ins/app-ids';
import { createBilling } from '../stand-ins/billing';
import { createBlocker } from '../stand-ins/blocker';
import { createClock } from '../stand-ins/clock';
import { createForeground, HOME_SCREEN } from '../stand-ins/foreground';
import type { Keep } from '../stand-ins/keep';
import { createNotifier } from '../stand-ins/notifier';

const THURSDAY_NOON = new Date(2027, 0, 7, 12).getTime();

/** State is persisted as JSON, so only serialisable state survives a restart. */
export function createDevice() {
  const storage = new Map<string, string>();
  const createPersistedStore: Keep = (name, initialState) => {
    const store = createStore(() => ({
      ...initialState,
      ...JSON.parse(storage.get(name) ?? '{}'),
    }));
    store.subscribe((state) => storage.set(name, JSON.stringify(state)));
    return store;
  };
  const clock = createClock(createPersistedStore);
  clock.turn(THURSDAY_NOON - clock.read().at);
  return {
    storage,
    createPersistedStore,
    clock,
    getTime: () => clock.read().at,
    advanceTime: async (durationMs: number) => clock.pass(durationMs),
  };
}

/** Runs a stand-in, and replaces it with a new instance on each restart. */
class StandInRunner<StandIn extends { watch(): () => void }> {
  instance: StandIn;
  private stopWatching: () => void;

  constructor(private readonly createInstance: () => StandIn) {
    this.instance = createInstance();
    this.stopWatching = this.instance.watch();
  }

  restartInstance(): StandIn {
    this.stopWatching();
    this.instance = this.createInstance();
    this.stopWatching = this.instance.watch();
    return this.instance;
  }
}

export async function createBlockerHarness(): Promise<BlockerHarness> {
  const device = createDevice();
  const foreground = createForeground(HOME_SCREEN);
  const runner = new StandInRunner(() =>
    createBlocker(device.createPersistedStore, device.clock, foreground)
  );
  return {
    blocker: runner.instance,
    appIds: [APP_IDS.Clips, APP_IDS.Natter],
    getTime: device.getTime,
    advanceTime: device.advanceTime,
    restartApp: async () => runner.restartInstance(),
    setPermissionResponse: async (granted) =>
      runner.instance.state.setState({ grants: granted }),
    revokePermission: async () =>
      runner.instance.state.setState({ status: 'denied' }),
    openTarget: async ({ type, value }) =>
      foreground.setState(
        type === 'app'
          ? { front: value }
          : { front: APP_IDS.Browser, address: value }
      ),
    openHomeScreen: async () => foreground.setState({ front: HOME_SCREEN }),
    async isTargetVisible({ type, value }) {
      const { front, address } = foreground.getState();
      return type === 'app'
        ? front === value
        : front === APP_IDS.Browser && address === value;
    },
    getPersistedText: async () => [...device.storage.values()].join(),
  };
}

export async function createBillingHarness(): Promise<BillingHarness> {
  const device = createDevice();
  const billing = createBilling(device.createPersistedStore, device.clock);
  return {
    billing,
    getTime: device.getTime,
    setStoreResponse: async (response) =>
      billing.state.setState({ answer: response }),
    purchaseOnOtherDevice: async () => billing.grant('yearly', true),
    cancelRenewal: async () => billing.stopRenewing(),
    advanceBillingPeriod: () => device.advanceTime(31 * DAY),
  };
}

export async function createNotifierHarness(): Promise<NotifierHarness> {
  const device = createDevice();
  const runner = new StandInRunner(() =>
    createNotifier(device.createPersistedStore, device.clock)
  );
  return {
    notifier: runner.instance,
    getTime: device.getTime,
    advanceTime: device.advanceTime,
    restartApp: async () => runner.restartInstance(),
    setPermissionResponse: async (granted) =>
      runner.instance.state.setState({ grants: granted }),
    getDeliveredTexts: async () =>
      runner.instance.state.getState().delivered.map(({ text }) => text),
  };
}

export async function createClockHarness(): Promise<ClockHarness> {
  const { clock, advanceTime, createPersistedStore } = createDevice();
  return {
    clock,
    advanceTime,
    shiftWallClock: async (offsetMs) => clock.turn(offsetMs),
    rebootDevice: async () => clock.reboot(),
    restartApp: async () => createClock(createPersistedStore),
  };
}
