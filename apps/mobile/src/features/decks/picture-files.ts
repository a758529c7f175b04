import type { CardContent } from '@earnstile/core';
import type { Store } from '../../store';

/** Pictures that are not stored yet, by the names that their cards give them. */
export type PictureFiles = ReadonlyMap<string, Uint8Array>;

export async function writePictures(
  store: Store,
  cards: readonly CardContent[],
  files: PictureFiles
): Promise<void> {
  const named = new Set(cards.map(({ imageUri }) => imageUri));
  for (const [name, bytes] of files) {
    if (named.has(name)) await store.services.pictures.write(name, bytes);
  }
}

/**
 * Removes the pictures that no card names. It takes a turn in the store, so it
 * never runs between another change's pictures and that change's commit.
 */
export async function sweepPictures(store: Store): Promise<void> {
  const { pictures } = store.services;
  await store.change(async ({ decks, read }) => {
    try {
      const unnamed = new Set(await pictures.names());
      for (const { id } of decks) {
        if (unnamed.size === 0) break;
        for (const { imageUri } of await read(`cards/${id}`)) {
          if (imageUri) unnamed.delete(imageUri);
        }
      }
      if (unnamed.size > 0) await pictures.remove([...unnamed]);
    } catch {
      // A deck that cannot be read may name any of them, so they all stay.
    }
    return null;
  });
}
