import type { Instant } from '@earnstile/core';
import type { Clock, Notifier } from '@earnstile/mobile/src/services';
import type { StoreApi } from 'zustand/vanilla';
import type { Keep } from './keep';

const DELIVERED_KEPT = 3;

export interface Notice {
  id: string;
  at: Instant;
  text: string;
}

export interface Notices {
  /** Soonest first. */
  scheduled: Notice[];
  /** The last few, oldest first. */
  delivered: Notice[];
}

interface NotifierState extends Notices {
  /** What the system says when the permission is asked for. */
  grants: boolean;
}

interface StandInNotifier extends Notifier {
  state: StoreApi<NotifierState>;
  /** Starts delivering notices as they fall due, and returns the way to stop. */
  watch(): () => void;
}

export function createNotifier(keep: Keep, clock: Clock): StandInNotifier {
  const state = keep<NotifierState>('notifier', {
    grants: true,
    scheduled: [],
    delivered: [],
  });

  const others = (id: string): Notice[] =>
    state.getState().scheduled.filter((notice) => notice.id !== id);

  const deliver = (): void => {
    const { scheduled, delivered, grants } = state.getState();
    const due = scheduled.filter(({ at }) => at <= clock.read().at);
    if (due.length === 0) return;
    state.setState({
      scheduled: scheduled.slice(due.length),
      delivered: grants
        ? [...delivered, ...due].slice(-DELIVERED_KEPT)
        : delivered,
    });
  };

  return {
    state,
    watch: () => clock.subscribe(deliver),
    requestPermission: async () => state.getState().grants,
    async schedule(id, at, text) {
      const scheduled = [...others(id), { id, at: at.getTime(), text }];
      state.setState({ scheduled: scheduled.sort((a, b) => a.at - b.at) });
    },
    async cancel(id) {
      state.setState({ scheduled: others(id) });
    },
  };
}
