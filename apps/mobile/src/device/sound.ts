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
  // would interrupt a following sound that is just starting.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  activePlayer = player;

  // play() waits for isLoaded, so that a release never aborts a pending play().
  let hasStarted = false;
  player.addListener('playbackStatusUpdate', ({ isLoaded, didJustFinish }) => {
    if (player !== activePlayer) return;
    if (didJustFinish) {
      releaseActivePlayer();
    } else if (isLoaded && !hasStarted) {
      hasStarted = true;
      player.play();
    }
  });
}
