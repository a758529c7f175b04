import { BUNDLED_PICTURE } from '@earnstile/core';

/** The SVG text of a `bundled:<name>` picture, or null if there is none. */
export async function loadPicture(imageUri: string): Promise<string | null> {
  if (!imageUri.startsWith(BUNDLED_PICTURE)) return null;
  const { pictures } = await import('./generated/pictures');
  return pictures.get(imageUri.slice(BUNDLED_PICTURE.length)) ?? null;
}
