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

/**
 * Syncs the plan to the Blocker, and the Blocker's status and gate request to
 * the state. Returns the function that unsubscribes.
 */
export function linkBlocker(store: Store): () => void {
  const { state, services } = store;
  let reportedStatus = state.getState().blockerStatus;
  /** Null after a rejected `setPlan`, so that the next sync retries it. */
  let sentPlanJson: string | null = null;

  const syncPlan = async (): Promise<void> => {
    const plan = planBlocking(state.getState());
    const planJson = JSON.stringify(plan);
    if (planJson === sentPlanJson) return;
    sentPlanJson = planJson;
    try {
      await services.blocker?.setPlan(plan);
      state.setState({ blockerStatus: reportedStatus });
    } catch {
      sentPlanJson = null;
      if (reportedStatus === 'active')
        state.setState({ blockerStatus: 'stalled' });
    }
  };

  const unsubscribeBlocker = services.blocker?.subscribe((event) => {
    if (event.type === 'request') {
      state.setState({
        request: event.request,
        profile: store.settled().profile,
      });
      return;
    }
    reportedStatus = event.status;
    state.setState({ blockerStatus: reportedStatus });
    void syncPlan();
    // On failure the previous app list stays, and the app picker reloads it.
    refreshApps(store).catch(() => undefined);
  });
  const unsubscribeState = state.subscribe((current, previous) => {
    if (
      current.profile !== previous.profile ||
      current.locks !== previous.locks
    )
      void syncPlan();
  });

  return () => {
    unsubscribeBlocker?.();
    unsubscribeState();
  };
}
