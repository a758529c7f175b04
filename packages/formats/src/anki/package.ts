import type { ImportSource } from '../drafts/types';
import { Refused } from '../outcome';
import type { Archive } from '../unpack/archive';
import { unzstd } from '../unpack/zstd';
import type { Pacer } from '../work';
import { readCollection } from './collection';
import type { OpenDatabase } from './database';
import { readPictures } from './media';
import { packageSource } from './package-source';
import { numberField } from './protobuf';

const ZSTD_COLLECTION = 'collection.anki21b';
/** By the version in a package's `meta`, from 1. */
const COLLECTIONS = ['collection.anki2', 'collection.anki21', ZSTD_COLLECTION];

export function isAnkiPackage(archive: Archive): boolean {
  return COLLECTIONS.some((name) => archive.has(name));
}

/**
 * Beside its collection a newer package has an oldest-style one that only says
 * "please update", so nothing ever falls back to that.
 */
async function collectionName(archive: Archive): Promise<string> {
  const stated =
    archive.has('meta') && numberField(await archive.read('meta'), 1);
  const name = stated
    ? COLLECTIONS[stated - 1]
    : COLLECTIONS.findLast((each) => archive.has(each));
  if (!name) throw new Refused('newer-version');
  return name;
}

export async function readAnkiPackage(
  archive: Archive,
  openDatabase: OpenDatabase,
  pacer: Pacer
): Promise<ImportSource> {
  const name = await collectionName(archive);
  const isZstd = name === ZSTD_COLLECTION;
  const stored = await archive.read(name, isZstd ? 0.05 : 0.4);
  const bytes = isZstd
    ? await unzstd(stored, archive.budget, pacer, 0.4)
    : stored;
  const cards = await readCollection(bytes, openDatabase, pacer);
  return packageSource(
    cards,
    await readPictures(archive, cards, isZstd, pacer)
  );
}
