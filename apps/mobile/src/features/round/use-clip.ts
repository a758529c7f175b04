import { loadClip } from '@earnstile/content';
import { useCallback } from 'react';
import { playSound } from '../../device/sound';

/** A function that plays a built-in card's clip, if it has one. */
export function useClip({ id }: { id?: string }): () => void {
  return useCallback(() => {
    if (id)
      void loadClip(id).then((clip) =>
        clip === null ? undefined : playSound(clip)
      );
  }, [id]);
}
