import { File } from 'expo-file-system';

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
