import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Learner } from '../../../test/learner';
import { Presentation } from '../../shell/presentation';
import { StoreContext } from '../../store';
import { EmergencyHold } from './emergency-hold';

const ACTIVATE_EVENT = Platform.OS === 'ios' ? 'accessibilityTap' : 'click';

async function renderHold() {
  const learner = await Learner.withLock();
  await renderAsync(
    <StoreContext value={learner.store}>
      <Presentation uiLanguage="en" appearance="dark">
        <EmergencyHold
          request={{ id: 'request', target: { type: 'app', value: 'clips' } }}
          passesLeft={3}
        />
      </Presentation>
    </StoreContext>
  );
  jest.useFakeTimers();
  return learner;
}

/** `fireGestureHandler` always ends its gesture, so it cannot simulate a hold. */
function emitGestureState(oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId('emergency-hold');
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
    });
  });
}

function startTouch() {
  emitGestureState(State.UNDETERMINED, State.BEGAN);
  emitGestureState(State.BEGAN, State.ACTIVE);
}

function endTouch() {
  emitGestureState(State.ACTIVE, State.END);
}

function advanceTime(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

afterEach(() => jest.useRealTimers());

it('takes a pass after a hold of 10 s', async () => {
  const learner = await renderHold();
  startTouch();
  await advanceTime(10_000);
  expect(learner.profile.passes).toHaveLength(1);
});

it('takes no pass when released at 9.9 s', async () => {
  const learner = await renderHold();
  startTouch();
  await advanceTime(9_900);
  endTouch();
  await advanceTime(10_000);
  expect(learner.profile.passes).toEqual([]);
});

it('does not add up separate holds', async () => {
  const learner = await renderHold();
  startTouch();
  await advanceTime(6_000);
  endTouch();
  startTouch();
  await advanceTime(6_000);
  expect(learner.profile.passes).toEqual([]);
});

it('shows the seconds and the passes left during the hold', async () => {
  await renderHold();
  startTouch();
  await advanceTime(3_000);
  expect(screen.getByText('Keep holding: 7 s')).toBeVisible();
  expect(screen.getByText('3 passes left')).toBeVisible();
});

it('cancels the hold when the app goes to the background', async () => {
  const learner = await renderHold();
  startTouch();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  act(() => listener('background'));
  await advanceTime(10_000);
  expect(learner.profile.passes).toEqual([]);
});

describe('with a screen reader', () => {
  it('takes a pass 10 s after one activation', async () => {
    const learner = await renderHold();
    fireEvent(screen.getByRole('button'), ACTIVATE_EVENT);
    await advanceTime(10_000);
    expect(learner.profile.passes).toHaveLength(1);
  });

  it('cancels on a second activation', async () => {
    const learner = await renderHold();
    fireEvent(screen.getByRole('button'), ACTIVATE_EVENT);
    await advanceTime(9_900);
    fireEvent(screen.getByRole('button'), ACTIVATE_EVENT);
    await advanceTime(10_000);
    expect(learner.profile.passes).toEqual([]);
  });
});
