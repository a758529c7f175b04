import { getDocumentAsync } from 'expo-document-picker';
import { takePickedCopy } from './picked-copy';

export type PickFileRefusal = 'cancelled' | 'too-big' | 'unreadable';

type PickedFile =
  | { ok: true; name: string; bytes: Uint8Array }
  | { ok: false; reason: PickFileRefusal };

/** Lets the learner choose one file, of a MIME `type` or of any. */
export async function pickFile(
  maxBytes: number,
  type?: string
): Promise<PickedFile> {
  try {
    // With `base64`, a browser would read the file before its size is checked.
    const { assets } = await getDocumentAsync({ type, base64: false });
    const asset = assets?.[0];
    if (!asset) return { ok: false, reason: 'cancelled' };
    const bytes = await takePickedCopy(asset.uri, maxBytes);
    return bytes
      ? { ok: true, name: asset.name, bytes }
      : { ok: false, reason: 'too-big' };
  } catch {
    return { ok: false, reason: 'unreadable' };
  }
}
