import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioStatus,
} from 'expo-audio';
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

function emitStatus(
  player: { addListener: jest.Mock },
  status: Partial<AudioStatus>
) {
  const [, listener] = player.addListener.mock.calls[0];
  listener(status);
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

it('starts playback once, when the source has loaded', async () => {
  await playSound(SOURCE);
  const player = getLatestPlayer();
  emitStatus(player, { isLoaded: false });
  expect(player.play).not.toHaveBeenCalled();

  emitStatus(player, { isLoaded: true });
  emitStatus(player, { isLoaded: true });
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('releases the player when playback finishes', async () => {
  await playSound(SOURCE);
  const player = getLatestPlayer();
  emitStatus(player, { didJustFinish: true });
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
  emitStatus(previousPlayer, { didJustFinish: true });
  expect(getLatestPlayer().release).not.toHaveBeenCalled();
});
