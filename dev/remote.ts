import { loadBundledCards } from '@earnstile/content';
import { newId } from '@earnstile/mobile/src/shell/earnstile';
import { Store } from '@earnstile/mobile/src/store';
import { closeEarnstile, reboot, wakeEarnstile } from './phone/power';
import type { Remote } from './remote-types';
import { billing, blocker, clock, disk, notifier, services } from './services';

export const remote: Remote = {
  now: () => clock.read().at,
  passTime: clock.pass,
  turnClock: clock.turn,
  reboot: () => void reboot(),
  closeEarnstile,
  setBlocker: (switches) => blocker.state.setState(switches),
  getBlockerStatus: () => blocker.state.getState().status,
  setNoticesGranted: (grants) => notifier.state.setState({ grants }),
  setStorageFull: (full) => disk.state.setState({ full }),
  setStoreAnswer: (answer) => billing.state.setState({ answer }),
  grantPro(plan) {
    billing.grant(plan);
    wakeEarnstile();
  },
  builtInCards: loadBundledCards,
  lapsePro() {
    billing.lapse();
    wakeEarnstile();
  },
  notices() {
    const { scheduled, delivered } = notifier.state.getState();
    return { scheduled, delivered };
  },
  snapshot: async () => (await Store.open(services, newId)).snapshot(),
  async storedText() {
    const keys = await disk.keys();
    return [
      ...keys,
      ...(await Promise.all(keys.map((key) => disk.get(key)))),
      ...Object.entries({ ...localStorage, ...sessionStorage }).flat(),
      document.cookie,
    ].join('\n');
  },
  writeStored: disk.set,
};
