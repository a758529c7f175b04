import { flushSync } from 'react-dom';
import { createStore } from 'zustand/vanilla';
import { install } from '../profiles/install';
import type { Seed } from '../profiles/seed';
import { blocker, clock, disk, foreground, notifier } from '../services';
import { APP_IDS } from '../stand-ins/app-ids';
import { HOME_SCREEN, LOCK_SCREEN } from '../stand-ins/foreground';
import { keep } from '../stand-ins/keep';

export const power = createStore(() => ({ on: false, appRunning: true }));
const lastStop = keep('power', { rebooted: false });

/** On the web, React Native's `AppState` follows this event. */
export function wakeEarnstile(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Each load of the page starts Earnstile, in front unless after a reboot. */
export async function switchOn(seed?: Seed): Promise<void> {
  if (seed) await install(seed);
  if (lastStop.getState().rebooted) foreground.setState({ front: LOCK_SCREEN });
  lastStop.setState({ rebooted: false });
  blocker.watch();
  notifier.watch();
  foreground.subscribe(({ front }, before) => {
    if (front !== APP_IDS.Earnstile || front === before.front) return;
    power.setState({ appRunning: true });
    wakeEarnstile();
  });
  power.setState({ on: true });
}

/** Unmounts Earnstile until it is next opened, and shows the home screen. */
export function closeEarnstile(): void {
  foreground.setState({ front: HOME_SCREEN });
  flushSync(() => power.setState({ appRunning: false }));
}

async function whileOff(work: () => unknown): Promise<void> {
  flushSync(() => power.setState({ on: false }));
  // Waits for a save that is under way.
  await disk.exclusive?.(async () => undefined);
  await work();
  location.assign('/');
}

export function reboot(): Promise<void> {
  return whileOff(() => {
    clock.reboot();
    blocker.state.setState({ unanswered: null });
    lastStop.setState({ rebooted: true });
  });
}

export function startOver(seed: Seed): Promise<void> {
  return whileOff(() => install(seed));
}
