import { loadClip } from '@earnstile/content';
import { playSound, type PlaybackOptions } from '../../device/sound';

/** Plays the clip of the pack card `cardId`. Other cards have no clip. */
export async function playClip(
  cardId: string,
  options?: PlaybackOptions
): Promise<void> {
  const clip = await loadClip(cardId);
  if (clip !== null) await playSound(clip, options);
}
