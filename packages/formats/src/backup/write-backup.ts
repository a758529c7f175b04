import { FORMAT_VERSION, picturesIn, type Snapshot } from '@earnstile/core';
import { strToU8, zipSync, type Zippable } from 'fflate';
import { MAX_BACKUP_BYTES } from '../limits';
import type { Outcome } from '../outcome';
import type { WrittenFile } from '../share/export';
import {
  BACKUP_EXTENSION,
  BackupSize,
  checksumOf,
  COLLECTION_EXTENSION,
  COLLECTIONS_FOLDER,
  INDEX_ENTRY,
  PICTURES_FOLDER,
  PROFILE_ENTRY,
} from './layout';

/** A zip cannot hold every date that a device's clock can be set to. */
const ENTRY_DATE = '2000-01-01T12:00:00';

const toJson = (value: unknown): Uint8Array => strToU8(JSON.stringify(value));

/** Everything in one file. A file that `readBackup` would refuse is not written. */
export async function writeBackup(
  snapshot: Snapshot,
  readPicture: (name: string) => Promise<Uint8Array | null>
): Promise<Outcome<{ file: WrittenFile }, 'too-big'>> {
  const entries: Zippable = {};
  const checksums: Record<string, number> = {};
  const size = new BackupSize();
  const add = (entry: string, bytes: Uint8Array): void => {
    const packed = entry.startsWith(PICTURES_FOLDER);
    entries[entry] = packed ? [bytes, { level: 0 }] : bytes;
    checksums[entry] = checksumOf(bytes);
    size.add(entry, bytes.length);
  };

  // Neither the purchase nor the hash of an exit key leaves the device.
  const profile = { ...snapshot.profile, entitlement: undefined, focus: null };
  add(PROFILE_ENTRY, toJson(profile));
  for (const [name, items] of Object.entries(snapshot.collections)) {
    add(`${COLLECTIONS_FOLDER}${name}${COLLECTION_EXTENSION}`, toJson(items));
  }
  for (const name of picturesIn(snapshot)) {
    if (!size.fits) break;
    const picture = await readPicture(name);
    if (picture) add(`${PICTURES_FOLDER}${name}`, picture);
  }
  const index = toJson({ format: FORMAT_VERSION, checksums });
  size.add(INDEX_ENTRY, index.length);
  if (!size.fits) return { ok: false, reason: 'too-big' };

  const bytes = zipSync(
    { [INDEX_ENTRY]: index, ...entries },
    { mtime: ENTRY_DATE }
  );
  if (bytes.length > MAX_BACKUP_BYTES) return { ok: false, reason: 'too-big' };

  const name = `earnstile-${profile.clock.date}.${BACKUP_EXTENSION}`;
  return {
    ok: true,
    file: { name, mimeType: 'application/octet-stream', bytes },
  };
}
