import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { playSound } from './sound';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const SOURCE = 'hello.mp3';

function getLatestPlayer() {
  return jest.mocked(createAudioPlayer).mock.results.at(-1)!.value;
}

function emitPlaybackFinished(player: { addListener: jest.Mock }) {
  const [, listener] = player.addListener.mock.calls[0];
  listener({ didJustFinish: true });
}

it('mixes with other audio and obeys silent mode by default', async () => {
  await playSound(SOURCE);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
  });
});

it('overrides silent mode when playsInSilentMode is set', async () => {
  await playSound(SOURCE, { playsInSilentMode: true });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true })
  );
});

it('releases the player when playback finishes', async () => {
  await playSound(SOURCE);
  const player = getLatestPlayer();
  emitPlaybackFinished(player);
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('releases the previous player when another sound starts', async () => {
  await playSound(SOURCE);
  const previousPlayer = getLatestPlayer();
  await playSound(SOURCE);
  expect(previousPlayer.release).toHaveBeenCalledTimes(1);
});

it('ignores a late finish event from the previous player', async () => {
  await playSound(SOURCE);
  const previousPlayer = getLatestPlayer();
  await playSound(SOURCE);
  emitPlaybackFinished(previousPlayer);
  expect(getLatestPlayer().release).not.toHaveBeenCalled();
});
