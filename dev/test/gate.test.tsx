import { newProfile, type CardContent, type Target } from '@earnstile/core';
import { TestClock } from '@earnstile/mobile/test/test-services';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SIX_MODES } from '../../e2e/support/six-modes';
import { seedSnapshot } from '../profiles/seed';
import { APP_IDS } from '../stand-ins/app-ids';
import { createBlockerHarness } from './harnesses';
import { advanceTimers, renderApp, setUpAppTests } from './render-app';

const LOCKED_APP: Target = { type: 'app', value: APP_IDS.Clips };
const CARDS: CardContent[] = Object.values(SIX_MODES);

setUpAppTests();

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

async function openLockedApp(wallet = 0) {
  const harness = await createBlockerHarness();
  await harness.blocker.requestPermission();
  const snapshot = seedSnapshot(
    {
      wallet,
      decks: [{ cards: CARDS }],
      locks: [{ apps: ['Clips'], deckIds: ['deck-1'], cardsPerRound: 6 }],
    },
    newProfile(new TestClock().read())
  );
  await renderApp(snapshot, { blocker: harness.blocker });
  await act(() => harness.openTarget(LOCKED_APP));
  await advanceTimers(3000);
  return harness;
}

async function answerCorrectly(card: CardContent) {
  if (card.mode === 'typed' || card.mode === 'gap') {
    fireEvent.changeText(
      screen.getByLabelText(card.prompt, { exact: false }),
      card.answer
    );
    await pressButton('Check');
  } else if (card.mode === 'match') {
    for (const { left, right } of card.pairs ?? []) {
      fireEvent.press(screen.getByRole('checkbox', { name: left }));
      fireEvent.press(screen.getByRole('checkbox', { name: right }));
    }
    await advanceTimers();
  } else {
    await pressButton(new RegExp(card.answer, 'i'));
  }
}

test('a round in all six modes ends with a clean stub', async () => {
  await openLockedApp();
  await pressButton('Continue');
  await pressButton('Answer round');
  for (const card of CARDS) await answerCorrectly(card);

  expect(screen.getByTestId('stub-clean')).toBeOnTheScreen();
});

test('spending a ticket opens the locked app', async () => {
  const harness = await openLockedApp(5);
  await pressButton('Continue');
  expect(await harness.isTargetVisible(LOCKED_APP)).toBe(false);

  await pressButton('Spend ticket');

  expect(await harness.isTargetVisible(LOCKED_APP)).toBe(true);
});

if (Platform.OS === 'android') {
  const pressBack = async () => {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTimers();
  };

  test('Back at the pause counts as a walk-away', async () => {
    const harness = await openLockedApp();
    await pressBack();
    await act(() => harness.openTarget(LOCKED_APP));

    expect(
      screen.getByText('You have walked away once today.')
    ).toBeOnTheScreen();
  });

  test('Back in a round returns to the ticket', async () => {
    await openLockedApp();
    await pressButton('Continue');
    await pressButton('Answer round');
    await pressBack();

    expect(screen.getByText('Resume round')).toBeOnTheScreen();
  });
}
