import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioSource,
} from 'expo-audio';

/** One player for the app's lifetime, so that a new clip cuts off the last. */
let player: AudioPlayer | undefined;

export async function playSound(source: AudioSource): Promise<void> {
  if (player) player.replace(source);
  else {
    player = createAudioPlayer(source);
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  }
  player.play();
}
