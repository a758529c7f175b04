import { File, Paths } from 'expo-file-system';

/**
 * Reads the copy that a picker made, and removes it. Gives null, having read
 * nothing, if it is over `maxBytes`.
 */
export async function takePickedCopy(
  uri: string,
  maxBytes = Infinity
): Promise<Uint8Array | null> {
  const file = new File(uri);
  try {
    return file.size > maxBytes ? null : await file.bytes();
  } finally {
    file.delete();
  }
}

/** Deletes the file at `uri` only if it is a copy in the app's cache directory. */
export function deletePickedCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
