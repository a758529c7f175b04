import { newLock, type Target } from '@earnstile/core';
import { spendTicket } from '../src/features/gate/actions';
import {
  openRound,
  saveAnswer,
  type OpenRound,
} from '../src/features/round/open-round';
import type { Store } from '../src/store/store';
import { MemoryKeyValue, openStore, testServices } from './test-services';

const CLIPS: Target = { type: 'app', value: 'clips' };

/** Uses the app's own actions as the gate's screens do, on storage in memory. */
export class Learner {
  services = testServices();
  store!: Store;
  open: OpenRound | null = null;

  static async withLock() {
    const learner = new Learner();
    await learner.restart();
    const lock = newLock({
      id: 'lock',
      name: 'Social',
      targets: [CLIPS],
      createdAt: 0,
    });
    await learner.store.change(() => ({ replace: { locks: [lock] } }));
    return learner;
  }

  /** What the screens show. */
  get profile() {
    return this.store.state.getState().profile;
  }

  /** A kill and a start: only what had been written is left. */
  async restart() {
    const keyValue = new MemoryKeyValue(new Map(this.services.keyValue.data));
    this.services = { ...this.services, keyValue };
    this.store = await openStore(this.services);
    this.open = null;
  }

  /** Answers the next card, opening a round first if need be. False if not saved. */
  async answer(right: boolean, deckIds = ['essentials']) {
    if (!this.open || this.open.stub) {
      this.open = await openRound(
        this.store,
        { owner: 'lock:lock', deckIds, size: 5 },
        'en'
      );
    }
    const saved = this.open && (await saveAnswer(this.store, this.open, right));
    this.open = typeof saved === 'string' ? null : saved;
    return this.open !== null;
  }

  async finishRound() {
    do await this.answer(true);
    while (this.open && !this.open.stub);
  }

  spend() {
    return spendTicket(this.store, { id: 'request', target: CLIPS });
  }

  async ledgerSum() {
    return (await this.store.read('ledger')).reduce(
      (sum, { delta }) => sum + delta,
      0
    );
  }
}
