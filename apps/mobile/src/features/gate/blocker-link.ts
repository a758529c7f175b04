import { planBlocking } from '@earnstile/core';
import type { Store } from '../../store';

/** Hands the Blocker the plan that follows from what is saved. */
export async function sendPlan(store: Store): Promise<void> {
  await store.services.blocker?.setPlan(planBlocking(store.state.getState()));
}

export async function refreshApps(store: Store): Promise<void> {
  const apps = await store.services.blocker?.listApps();
  if (apps) store.state.setState({ apps });
}

/** Keeps the Blocker's plan current, and its status and request in the state. */
export function linkBlocker(store: Store): () => void {
  const { state, services } = store;
  let sent = '';

  const keepPlanCurrent = (): void => {
    const plan = JSON.stringify(planBlocking(state.getState()));
    if (plan === sent) return;
    sent = plan;
    sendPlan(store).catch(() => {
      sent = '';
      state.setState({ blockerStatus: 'stalled' });
    });
  };

  const stopListening = services.blocker?.subscribe((event) => {
    if (event.type === 'request') {
      state.setState({
        request: event.request,
        profile: store.settled().profile,
      });
      return;
    }
    state.setState({ blockerStatus: event.status });
    void refreshApps(store);
  });
  const stopWatching = state.subscribe((now, before) => {
    if (now.profile !== before.profile || now.locks !== before.locks)
      keepPlanCurrent();
  });
  keepPlanCurrent();

  return () => {
    stopListening?.();
    stopWatching();
  };
}
