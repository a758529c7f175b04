import { compress, init } from '@bokuweb/zstd-wasm';
import { strToU8, zipSync, type Zippable } from 'fflate';
import { buildCollection, protobuf, type TestNote } from './anki-collection';

export {
  CLOZE,
  REVERSED,
  type TestNote,
  type TestNoteType,
} from './anki-collection';

export const GENERATIONS = ['anki2', 'anki21', 'anki21b'] as const;
export type Generation = (typeof GENERATIONS)[number];

export interface TestPackage {
  /** The newest unless given. */
  generation?: Generation;
  notes: readonly TestNote[];
  media?: Record<string, Uint8Array>;
  /** Runs on the finished collection. */
  sql?: string;
  /** Zip entries to add or replace. Null removes one. */
  entries?: Record<string, Uint8Array | null>;
}

/** One pixel. */
export const PNG = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg=='
  ),
  (character) => character.charCodeAt(0)
);

const ANKI_ZSTD_LEVEL = 3;
const PLEASE_UPDATE = [
  { fields: ['Please update to the latest Anki version.', ''] },
];

let zstdReady: Promise<void> | undefined;

async function zstd(bytes: Uint8Array): Promise<Uint8Array> {
  await (zstdReady ??= init());
  return compress(bytes, ANKI_ZSTD_LEVEL);
}

function mediaMap(names: string[], isModern: boolean): Uint8Array {
  if (!isModern) return strToU8(JSON.stringify({ ...names }));
  return protobuf((map) => {
    for (const name of names) {
      map.writeBytesField(
        1,
        protobuf((entry) => entry.writeStringField(1, name))
      );
    }
  });
}

/** The bytes of an `.apkg`, laid out as that generation of Anki does. */
export async function buildAnkiPackage({
  generation = 'anki21b',
  notes,
  media = {},
  sql,
  entries = {},
}: TestPackage): Promise<Uint8Array> {
  const isModern = generation === 'anki21b';
  const pack = async (bytes: Uint8Array): Promise<Zippable[string]> =>
    isModern ? [await zstd(bytes), { level: 0 }] : bytes;

  const zip: Zippable = {
    [`collection.${generation}`]: await pack(
      await buildCollection(notes, isModern, sql)
    ),
    media: await pack(mediaMap(Object.keys(media), isModern)),
  };
  if (generation !== 'anki2') {
    const version = GENERATIONS.indexOf(generation) + 1;
    zip.meta = protobuf((meta) => meta.writeVarintField(1, version));
    zip['collection.anki2'] = await buildCollection(PLEASE_UPDATE, false);
  }
  for (const [at, bytes] of Object.values(media).entries()) {
    zip[at] = await pack(bytes);
  }
  for (const [name, bytes] of Object.entries(entries)) {
    if (bytes) zip[name] = bytes;
    else delete zip[name];
  }
  return zipSync(zip);
}
