import { planBlocks, type BlockPlan, type Target } from '@earnstile/core';
import type {
  Blocker,
  BlockerEvent,
  BlockerLimits,
  BlockerStatus,
  Clock,
  GateRequest,
} from '@earnstile/mobile/src/services';
import type { StoreApi } from 'zustand/vanilla';
import { APP_IDS } from './app-ids';
import { HOME_SCREEN, type Foreground } from './foreground';
import { INSTALLED_APPS } from './installed-apps';
import type { Keep } from './keep';

export interface BlockerSwitches {
  status: BlockerStatus;
  /** What the system says when the permission is asked for. */
  grants: boolean;
  /** False where the learner must switch back to the target by hand. */
  reopens: boolean;
  limits: BlockerLimits;
}

interface BlockerState extends BlockerSwitches {
  plan: BlockPlan | null;
  requestCount: number;
  /** Only ever for an app: a request for a site is lost with the page. */
  unanswered: GateRequest | null;
}

interface StandInBlocker extends Blocker {
  state: StoreApi<BlockerState>;
  /** Starts watching what is in front, and returns the way to stop. */
  watch(): () => void;
}

const FRESH: BlockerState = {
  status: 'not-asked',
  grants: true,
  reopens: true,
  limits: { apps: 50, sites: 50, windows: 20 },
  plan: null,
  requestCount: 0,
  unanswered: null,
};

function targetsIn(foreground: Foreground): Target[] {
  const { front, address } = foreground.getState();
  const app: Target = { type: 'app', value: front };
  return front === APP_IDS.Browser && address
    ? [app, { type: 'site', value: address }]
    : [app];
}

export function createBlocker(
  keep: Keep,
  clock: Clock,
  foreground: Foreground
): StandInBlocker {
  const state = keep('blocker', FRESH);
  const listeners = new Set<(event: BlockerEvent) => void>();
  let request = state.getState().unanswered;

  const emit = (event: BlockerEvent): void =>
    listeners.forEach((listener) => listener(event));

  const holds = (target: Target): boolean => {
    const { status, plan } = state.getState();
    return (
      status === 'active' && !!plan && planBlocks(plan, target, clock.read().at)
    );
  };

  const setRequest = (next: GateRequest | null): void => {
    request = next;
    state.setState({ unanswered: next?.target.type === 'app' ? next : null });
    emit({ type: 'request', request });
  };

  const inspect = (): void => {
    if (foreground.getState().front === APP_IDS.Earnstile) return;
    const target = targetsIn(foreground).find(holds);
    if (!target) {
      if (request) setRequest(null);
      return;
    }
    const requestCount = state.getState().requestCount + 1;
    state.setState({ requestCount });
    setRequest({ id: `request-${requestCount}`, target });
    foreground.setState({
      front: APP_IDS.Earnstile,
      ...(target.type === 'site' && { address: null }),
    });
  };

  return {
    state,
    get limits() {
      return state.getState().limits;
    },
    watch() {
      const stops = [
        foreground.subscribe(inspect),
        clock.subscribe(inspect),
        state.subscribe(({ status }, before) => {
          if (status === before.status) return;
          emit({ type: 'status', status });
          if (status === 'active') inspect();
          else if (request) setRequest(null);
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    subscribe(listener) {
      listeners.add(listener);
      listener({ type: 'status', status: state.getState().status });
      if (request) listener({ type: 'request', request });
      return () => listeners.delete(listener);
    },
    async requestPermission() {
      const status = state.getState().grants ? 'active' : 'denied';
      state.setState({ status });
      return status;
    },
    listApps: async () => INSTALLED_APPS,
    async setPlan(plan) {
      state.setState({ plan });
      inspect();
    },
    async answer(requestId, answer) {
      if (request?.id !== requestId) return 'done';
      const { target } = request;
      if (answer === 'open' && holds(target)) return 'done';

      setRequest(null);
      if (answer === 'leave') foreground.setState({ front: HOME_SCREEN });
      else if (!state.getState().reopens) return 'switch-by-hand';
      else if (target.type === 'app')
        foreground.setState({ front: target.value });
      else
        foreground.setState({ front: APP_IDS.Browser, address: target.value });
      return 'done';
    },
  };
}
