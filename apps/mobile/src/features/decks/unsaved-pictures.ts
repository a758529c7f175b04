import { createContext, use, useCallback } from 'react';
import { useServices } from '../../store';
import type { PictureFiles } from './picture-files';

/** Lets the cards below show pictures that have yet to be saved with them. */
export const UnsavedPictures = createContext<PictureFiles>(new Map());

/** Finds something that an `Image` can show, for a picture saved or not. */
export function usePictureUri(): (name: string) => Promise<string | null> {
  const { pictures } = useServices();
  const unsaved = use(UnsavedPictures);
  return useCallback(
    async (name) => {
      const bytes = unsaved.get(name);
      if (!bytes) return pictures.uri(name);
      const { toBase64 } = await import('@exodus/bytes/base64.js');
      const format = name.split('.').pop()?.replace('jpg', 'jpeg');
      return `data:image/${format};base64,${toBase64(bytes)}`;
    },
    [pictures, unsaved]
  );
}
