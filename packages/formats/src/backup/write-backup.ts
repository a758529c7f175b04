import { FORMAT_VERSION, picturesIn, type Snapshot } from '@earnstile/core';
import { strToU8 } from 'fflate';
import { MAX_BACKUP_BYTES } from '../limits';
import type { Outcome } from '../outcome';
import type { WrittenFile } from '../share/export';
import { Pacer } from '../work';
import { createZip } from './create-zip';
import {
  BACKUP_EXTENSION,
  BackupSize,
  computeChecksum,
  COLLECTION_EXTENSION,
  COLLECTIONS_DIRECTORY,
  INDEX_ENTRY,
  PICTURES_DIRECTORY,
  PROFILE_ENTRY,
} from './layout';

const encodeJson = (value: unknown): Uint8Array =>
  strToU8(JSON.stringify(value));

/** Everything in one file. A file that `readBackup` would refuse is not written. */
export async function writeBackup(
  snapshot: Snapshot,
  readPicture: (name: string) => Promise<Uint8Array | null>
): Promise<Outcome<{ file: WrittenFile }, 'too-big'>> {
  const pacer = new Pacer({});
  const entries: Record<string, Uint8Array> = {};
  const checksums: Record<string, number> = {};
  const size = new BackupSize();
  const addEntry = async (entry: string, bytes: Uint8Array): Promise<void> => {
    entries[entry] = bytes;
    checksums[entry] = computeChecksum(bytes);
    size.add(entry, bytes.length);
    await pacer.reach();
  };

  // Neither the purchase nor the hash of an exit key leaves the device.
  const profile = { ...snapshot.profile, entitlement: undefined, focus: null };
  await addEntry(PROFILE_ENTRY, encodeJson(profile));
  for (const [name, items] of Object.entries(snapshot.collections)) {
    await addEntry(
      `${COLLECTIONS_DIRECTORY}${name}${COLLECTION_EXTENSION}`,
      encodeJson(items)
    );
  }
  for (const name of picturesIn(snapshot)) {
    if (!size.fits) break;
    const picture = await readPicture(name);
    if (picture) await addEntry(`${PICTURES_DIRECTORY}${name}`, picture);
  }
  const index = encodeJson({ format: FORMAT_VERSION, checksums });
  size.add(INDEX_ENTRY, index.length);
  if (!size.fits) return { ok: false, reason: 'too-big' };

  const bytes = await createZip({ [INDEX_ENTRY]: index, ...entries }, pacer);
  if (bytes.length > MAX_BACKUP_BYTES) return { ok: false, reason: 'too-big' };

  const name = `earnstile-${profile.clock.date}.${BACKUP_EXTENSION}`;
  return {
    ok: true,
    file: { name, mimeType: 'application/octet-stream', bytes },
  };
}
