import { testWidgetsContract } from '@earnstile/mobile/test/contracts/widgets-contract';
import { TestClock } from '@earnstile/mobile/test/test-services';
import { NOON, NOON_CARD } from '@earnstile/mobile/test/widgets/snapshot';
import { createDevice } from '../test/harnesses';
import type { Keep } from './keep';
import { createWidgets, type StandInWidgets } from './widgets';

let createPersistedStore: Keep;
let widgets: StandInWidgets;

beforeEach(() => {
  createPersistedStore = createDevice().createPersistedStore;
});

testWidgetsContract({
  start() {
    widgets = createWidgets(createPersistedStore, new TestClock(NOON));
    return widgets;
  },
  tapChoice: (choiceIndex) => widgets.answerCard(NOON_CARD, choiceIndex),
});
