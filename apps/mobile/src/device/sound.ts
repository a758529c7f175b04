import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioSource,
} from 'expo-audio';

export interface PlaybackOptions {
  /** Set for playback that the user requested; autoplay stays muted. */
  playsInSilentMode?: boolean;
}

let activePlayer: AudioPlayer | undefined;

function releaseActivePlayer(): void {
  activePlayer?.remove();
  activePlayer?.release();
  activePlayer = undefined;
}

/** Plays `source` once, stopping the previous sound but not other apps' audio. */
export async function playSound(
  source: AudioSource,
  { playsInSilentMode = false }: PlaybackOptions = {}
): Promise<void> {
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode,
  });
  releaseActivePlayer();
  // By default iOS deactivates the session 100 ms after a sound ends, which
  // would interrupt a following sound that is still loading.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish && player === activePlayer) releaseActivePlayer();
  });
  activePlayer = player;
  player.play();
}
