import {
  applyMigrations,
  FORMAT_VERSION,
  NO_ENTITLEMENT,
  parseCollection,
  profileSchema,
  type CollectionName,
  type RawSnapshot,
  type Snapshot,
} from '@earnstile/core';
import { strFromU8, unzipSync } from 'fflate';
import { z } from 'zod';
import { MAX_BACKUP_BYTES } from '../limits';
import type { Outcome } from '../outcome';
import { hasSignature } from '../signature';
import { Pacer } from '../work';
import {
  BackupSize,
  computeChecksum,
  COLLECTION_EXTENSION,
  COLLECTIONS_DIRECTORY,
  INDEX_ENTRY,
  isPictureEntry,
  PICTURES_DIRECTORY,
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

const BATCH_SIZE = 500;

const versionedSchema = z.object({ format: z.int().positive() });
const indexSchema = z.object({ checksums: z.record(z.string(), z.int()) });
const listSchema = z.array(z.unknown());

const refuse = (reason: BackupRefusal): BackupOutcome => ({
  ok: false,
  reason,
});

function decodeJson(bytes: Uint8Array | undefined): unknown {
  if (!bytes) throw new Error('An entry of the backup is missing.');
  return JSON.parse(strFromU8(bytes));
}

/** What the zip's directory says against unpacking it, if anything. */
function checkDirectory(bytes: Uint8Array): BackupRefusal | null {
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

/** Like `migrateSnapshot`, but yields through `pacer` between batches of items. */
async function parseSnapshot(
  raw: RawSnapshot,
  pacer: Pacer
): Promise<Snapshot> {
  const migrated = applyMigrations(raw);
  const collections: Record<string, unknown[]> = {};
  for (const [name, items] of Object.entries(migrated.collections)) {
    const parsedItems: unknown[] = [];
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
      const batch = items.slice(start, start + BATCH_SIZE);
      parsedItems.push(...parseCollection(name as CollectionName, batch));
      await pacer.reach();
    }
    collections[name] = parsedItems;
  }
  return {
    profile: profileSchema.parse(migrated.profile),
    collections: collections as Snapshot['collections'],
  };
}

async function unpackBackup(file: Uint8Array): Promise<BackupOutcome> {
  const unzipEntry = (entry: string): Uint8Array | undefined =>
    unzipSync(file, { filter: ({ name }) => name === entry })[entry];
  const index = decodeJson(unzipEntry(INDEX_ENTRY));
  const { format: version } = versionedSchema.parse(index);
  if (version > FORMAT_VERSION) return refuse('newer-version');

  // Pictures can number thousands and need no inflating, so one pass reads them all.
  const pictureEntries = unzipSync(file, {
    filter: ({ name }) => isPictureEntry(name),
  });
  const pacer = new Pacer({});
  let profile: object | undefined;
  const collections: Record<string, unknown[]> = {};
  const pictures = new Map<string, Uint8Array>();
  const { checksums } = indexSchema.parse(index);
  for (const [entry, checksum] of Object.entries(checksums)) {
    const bytes = isPictureEntry(entry)
      ? pictureEntries[entry]
      : unzipEntry(entry);
    await pacer.reach();
    if (!bytes || computeChecksum(bytes) !== checksum) return refuse('damaged');
    if (entry === PROFILE_ENTRY) {
      profile = z.looseObject({}).parse(decodeJson(bytes));
    } else if (isPictureEntry(entry)) {
      pictures.set(entry.slice(PICTURES_DIRECTORY.length), bytes);
    } else {
      const name = entry.slice(
        COLLECTIONS_DIRECTORY.length,
        -COLLECTION_EXTENSION.length
      );
      collections[name] = listSchema.parse(decodeJson(bytes));
    }
  }
  const snapshot = await parseSnapshot(
    {
      version,
      profile: { ...profile, entitlement: NO_ENTITLEMENT },
      collections,
    },
    pacer
  );
  return { ok: true, backup: { snapshot, pictures } };
}

/** Unpacks and validates the backup in `file`. Invalid input never rejects. */
export async function readBackup(file: Uint8Array): Promise<BackupOutcome> {
  const refusal = checkDirectory(file);
  if (refusal) return refuse(refusal);
  // The zip, JSON and schema libraries each throw their own error types.
  return unpackBackup(file).catch(() => refuse('damaged'));
}
