import { HOUR, ofDeck, type Card } from '@earnstile/core';
import { createTranslator } from '@earnstile/i18n';
import { eraseEverything } from '@earnstile/mobile/src/features/backup/erase-everything';
import { restoreBackup } from '@earnstile/mobile/src/features/backup/restore-backup';
import { createWidgetSync } from '@earnstile/mobile/src/features/widgets/widget-sync';
import { openStore, testServices } from '@earnstile/mobile/test/test-services';
import { createStore } from 'zustand/vanilla';
import { createWidgets } from '../stand-ins/widgets';

const CARDS = Array.from({ length: 30 }, (_, index): Card => ({
  id: `card-${index}`,
  deckId: 'sums',
  mode: 'typed',
  prompt: `${index} + 100`,
  answer: `${index + 100}`,
}));

/** An onboarded app with one deck, whose widgets are published. */
async function setUpApp() {
  const services = testServices();
  const widgets = createWidgets(
    (_name, initial) => createStore(() => initial),
    services.clock
  );
  const translator = await createTranslator('en', []);
  async function startApp() {
    const store = await openStore({ ...services, widgets });
    return { store, sync: createWidgetSync(store, widgets, translator) };
  }
  async function answerRight(cardIndex = 0) {
    const card = (await widgets.readCards())[cardIndex]!;
    widgets.answerCard(card, card.answerIndex);
  }

  const { store, sync } = await startApp();
  await store.change(({ profile }) => ({
    profile: { ...profile, onboarded: true },
    replace: {
      decks: [
        {
          id: 'sums',
          title: 'Sums',
          source: 'own',
          language: 'en',
          createdAt: 0,
          cardCount: CARDS.length,
        },
      ],
      ...ofDeck('cards', 'sums', CARDS),
    },
  }));
  await sync.publishSnapshot();
  return { services, widgets, store, sync, startApp, answerRight };
}

it('publishes the wallet with the minute of a widget answer', async () => {
  const { widgets, sync, answerRight } = await setUpApp();
  await answerRight();
  await sync.publishSnapshot();
  expect(widgets.state.getState().snapshot?.wallet[0]?.figure).toBe('1');
});

it.each([0, 1, 2, 3])(
  'applies three answers once if storage fails after %i writes',
  async (writeCount) => {
    const {
      services: { keyValue, clock },
      sync,
      startApp,
      answerRight,
    } = await setUpApp();
    for (const cardIndex of [0, 1, 2]) {
      await answerRight(cardIndex);
      clock.at += HOUR;
    }
    keyValue.cutAt = keyValue.writes + writeCount;
    await sync.publishSnapshot();
    keyValue.cutAt = Infinity;

    const restarted = await startApp();
    await restarted.sync.publishSnapshot();
    expect(restarted.store.state.getState().profile.wallet).toBe(3);
    expect(await restarted.store.read('ledger')).toHaveLength(3);
  }
);

it('does not republish an unchanged snapshot', async () => {
  const { widgets, sync } = await setUpApp();
  const publish = jest.spyOn(widgets, 'publish');
  await sync.publishSnapshot();
  expect(publish).not.toHaveBeenCalled();
});

it('loads no cards after a restart while the deal is fresh', async () => {
  const { services, startApp } = await setUpApp();
  services.clock.at += 3 * HOUR;
  const { store, sync } = await startApp();
  await sync.publishSnapshot();
  expect(store.peek('cards/sums')).toBeUndefined();
});

it('withdraws a deleted card', async () => {
  const { widgets, store, sync } = await setUpApp();
  await store.change(() => ({
    replace: ofDeck('cards', 'sums', CARDS.slice(1)),
  }));
  await sync.publishSnapshot();
  expect((await widgets.readCards())[0]?.cardId).toBe('card-1');
});

it('clears the widgets and the inbox on "Delete everything"', async () => {
  const { widgets, store, answerRight } = await setUpApp();
  await answerRight();
  await eraseEverything(store);
  expect(widgets.state.getState()).toEqual({ snapshot: null, inbox: [] });
});

it('completes an interrupted "Delete everything" without applying the inbox', async () => {
  const { widgets, store, startApp, answerRight } = await setUpApp();
  await answerRight();
  jest
    .spyOn(widgets, 'clear')
    .mockRejectedValueOnce(new Error('Process killed'));
  await eraseEverything(store);

  const restarted = await startApp();
  await restarted.sync.applyAnswers();
  await restarted.sync.publishSnapshot();
  expect(restarted.store.state.getState().profile.wallet).toBe(0);
  expect(widgets.state.getState()).toEqual({ snapshot: null, inbox: [] });
});

it('does not apply an answer again after restoring an older backup', async () => {
  const { store, sync, answerRight } = await setUpApp();
  const snapshot = await store.snapshot();
  await answerRight();
  await sync.publishSnapshot();

  expect(await restoreBackup(store, { snapshot, pictures: new Map() })).toBe(
    'saved'
  );
  await sync.publishSnapshot();
  expect(store.state.getState().profile.wallet).toBe(0);
});
