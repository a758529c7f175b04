import type { BillingPlan, Card, Snapshot } from '@earnstile/core';
import type { StoreAnswer } from './stand-ins/billing';
import type { BlockerSwitches } from './stand-ins/blocker';
import type { Notices } from './stand-ins/notifier';

/** The panel's switches, for a script that drives the page. */
export interface Remote {
  now(): number;
  passTime(ms: number): void;
  turnClock(ms: number): void;
  reboot(): void;
  closeEarnstile(): void;
  setBlocker(switches: Partial<BlockerSwitches>): void;
  getBlockerStatus(): BlockerSwitches['status'];
  setNoticesGranted(grants: boolean): void;
  setStorageFull(full: boolean): void;
  setStoreAnswer(answer: StoreAnswer): void;
  grantPro(plan: BillingPlan): void;
  lapsePro(): void;
  notices(): Notices;
  snapshot(): Promise<Snapshot>;
  builtInCards(deckId: string, language: string): Promise<readonly Card[]>;
  storedText(): Promise<string>;
  writeStored(key: string, text: string): Promise<void>;
}

declare global {
  interface Window {
    /** There once the pretend phone is on. */
    pretendPhone?: Remote;
    /** Put there by a script. Gives a `Seed` as JSON when there is a new one. */
    takeSeed?: () => Promise<string | undefined>;
  }
}
