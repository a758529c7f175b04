import {
  FORMAT_VERSION,
  migrateSnapshot,
  NO_ENTITLEMENT,
  type Snapshot,
} from '@earnstile/core';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { z } from 'zod';
import { MAX_BACKUP_BYTES } from '../limits';
import type { Outcome } from '../outcome';
import { hasSignature } from '../signature';
import {
  BackupSize,
  checksumOf,
  COLLECTION_EXTENSION,
  COLLECTIONS_FOLDER,
  INDEX_ENTRY,
  PICTURES_FOLDER,
  PROFILE_ENTRY,
} from './layout';

export interface Backup {
  /** In today's format. Its clock says when the file was written. */
  snapshot: Snapshot;
  pictures: ReadonlyMap<string, Uint8Array>;
}

export type BackupRefusal =
  'not-a-backup' | 'too-big' | 'cut-off' | 'damaged' | 'newer-version';

type BackupOutcome = Outcome<{ backup: Backup }, BackupRefusal>;

/** Where a zip names its first entry. */
const FIRST_NAME_AT = 30;

const versionedSchema = z.object({ format: z.int().positive() });
const indexSchema = z.object({ checksums: z.record(z.string(), z.int()) });
const listSchema = z.array(z.unknown());

const refuse = (reason: BackupRefusal): BackupOutcome => ({
  ok: false,
  reason,
});

function fromJson(bytes: Uint8Array | undefined): unknown {
  if (!bytes) throw new Error('An entry of the backup is missing.');
  return JSON.parse(strFromU8(bytes));
}

/** What the zip's directory says against unpacking it, if anything. */
function inspect(bytes: Uint8Array): BackupRefusal | null {
  if (bytes.length > MAX_BACKUP_BYTES) return 'too-big';
  let ours = hasSignature(bytes, INDEX_ENTRY, FIRST_NAME_AT);
  let listed = false;
  const unpacked = new BackupSize();
  try {
    unzipSync(bytes, {
      filter: ({ name, size, originalSize, compression }) => {
        listed = true;
        ours ||= name === INDEX_ENTRY;
        // fflate never unpacks more of an entry than is stated here.
        unpacked.add(name, compression ? originalSize : size);
        return false;
      },
    });
  } catch {
    // The directory comes last, so a zip without one has lost its end.
    if (ours) return listed ? 'damaged' : 'cut-off';
  }
  if (!ours) return 'not-a-backup';
  return unpacked.fits ? null : 'too-big';
}

function interpret(entries: Unzipped): BackupOutcome {
  const index = fromJson(entries[INDEX_ENTRY]);
  const { format: version } = versionedSchema.parse(index);
  if (version > FORMAT_VERSION) return refuse('newer-version');

  let profile: object | undefined;
  const collections: Record<string, unknown[]> = {};
  const pictures = new Map<string, Uint8Array>();
  const { checksums } = indexSchema.parse(index);
  for (const [entry, checksum] of Object.entries(checksums)) {
    const bytes = entries[entry];
    if (!bytes || checksumOf(bytes) !== checksum) return refuse('damaged');
    if (entry === PROFILE_ENTRY) {
      profile = z.looseObject({}).parse(fromJson(bytes));
    } else if (entry.startsWith(PICTURES_FOLDER)) {
      pictures.set(entry.slice(PICTURES_FOLDER.length), bytes);
    } else {
      const name = entry.slice(
        COLLECTIONS_FOLDER.length,
        -COLLECTION_EXTENSION.length
      );
      collections[name] = listSchema.parse(fromJson(bytes));
    }
  }
  const snapshot = migrateSnapshot({
    version,
    profile: { ...profile, entitlement: NO_ENTITLEMENT },
    collections,
  });
  return { ok: true, backup: { snapshot, pictures } };
}

/** Unpacks and checks a whole backup. Bad input never throws. */
export function readBackup(bytes: Uint8Array): BackupOutcome {
  const refusal = inspect(bytes);
  if (refusal) return refuse(refusal);
  try {
    return interpret(unzipSync(bytes));
  } catch {
    // The zip, JSON and schema libraries each throw errors of their own.
    return refuse('damaged');
  }
}
