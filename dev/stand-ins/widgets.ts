import {
  addAnswer,
  listHourlyCards,
  pruneInbox,
  type HourlyCard,
  type WidgetAnswer,
  type WidgetSnapshot,
} from '@earnstile/core';
import type { Clock, Widgets } from '@earnstile/mobile/src/services';
import type { StoreApi } from 'zustand/vanilla';
import type { Keep } from './keep';

interface WidgetsState {
  snapshot: WidgetSnapshot | null;
  inbox: readonly WidgetAnswer[];
}

export interface StandInWidgets extends Widgets {
  state: StoreApi<WidgetsState>;
  /** A tap on one of the card widget's choices. */
  answerCard(card: HourlyCard, choiceIndex: number): void;
}

const EMPTY_STATE: WidgetsState = { snapshot: null, inbox: [] };

export function createWidgets(
  createPersistedStore: Keep,
  clock: Clock
): StandInWidgets {
  const state = createPersistedStore('widgets', EMPTY_STATE);
  return {
    state,
    answerCard(card, choiceIndex) {
      state.setState(({ inbox }) => ({
        inbox: addAnswer(inbox, card, choiceIndex, clock.read().at),
      }));
    },
    async publish(snapshot) {
      state.setState(({ inbox }) => ({
        snapshot,
        inbox: pruneInbox(inbox, snapshot),
      }));
    },
    readCards: async () =>
      listHourlyCards(state.getState().snapshot?.cards ?? []),
    readInbox: async () => state.getState().inbox,
    subscribe: (listener) =>
      state.subscribe(({ inbox }, previous) => {
        if (inbox.length > previous.inbox.length) listener();
      }),
    async clear() {
      state.setState(EMPTY_STATE);
    },
  };
}
