import { buyTicket, takePass, walkAway } from '@earnstile/core';
import type { GateAnswerResult, GateRequest } from '../../services';
import type { Outcome, Store } from '../../store';
import { sendPlan } from './blocker-link';

export function spendTicket(
  store: Store,
  { target }: GateRequest
): Promise<Outcome> {
  return store.change<never>((state) =>
    buyTicket(state, target, store.newId())
  );
}

export function spendPass(
  store: Store,
  { target }: GateRequest
): Promise<Outcome> {
  return store.change<never>((state) => takePass(state, target));
}

/** The plan goes first: the Blocker opens only what its plan lets through. */
export async function enter(
  store: Store,
  { id }: GateRequest
): Promise<GateAnswerResult | undefined> {
  await sendPlan(store);
  return store.services.blocker?.answer(id, 'open');
}

export async function leave(store: Store, { id }: GateRequest): Promise<void> {
  await store.services.blocker?.answer(id, 'leave');
}

/** Leaving at the pause, which counts as a walk-away. */
export async function turnBack(
  store: Store,
  request: GateRequest
): Promise<void> {
  await store.change(({ profile }) => walkAway(profile));
  await leave(store, request);
}
