import {
  kindOf,
  parseCollection,
  reviewsByCard,
  sumTallies,
  type CollectionKind,
  type CollectionName,
} from '@earnstile/core';
import type { Chunk, Chunks, Manifest } from './chunks';

type Stored = Manifest[string];

/** A last chunk below this many characters is rewritten, not left small. */
const OPEN_CHUNK_SIZE = 24_000;
const LEAST_WORTH_COMPACTING = 200;

/** For the collections in which later items outdate earlier ones. */
const COMPACTORS: Partial<Record<CollectionKind, (items: never) => unknown[]>> =
  {
    reviews: (reviews) => [...reviewsByCard(reviews).values()],
    tallies: sumTallies,
  };

export async function readChunks(
  chunks: Chunks,
  name: CollectionName,
  list: readonly Chunk[]
): Promise<unknown[]> {
  const parts: (readonly unknown[])[] = [];
  for (const { key } of list)
    parts.push(parseCollection(name, await chunks.read(key)));
  return parts.flat();
}

export async function writeWhole(
  chunks: Chunks,
  items: readonly unknown[]
): Promise<Stored> {
  return { chunks: await chunks.writeItems(items), compactCount: items.length };
}

/** Adds a collection's journal items to its chunks. */
export async function foldInto(
  chunks: Chunks,
  name: CollectionName,
  stored: Stored | undefined,
  recent: readonly unknown[]
): Promise<Stored> {
  if (!stored) return writeWhole(chunks, recent);

  const count = stored.chunks.reduce((sum, chunk) => sum + chunk.count, 0);
  const outgrown = count > 2 * stored.compactCount + LEAST_WORTH_COMPACTING;
  const compact = outgrown ? COMPACTORS[kindOf(name)] : undefined;
  const reopened = compact
    ? stored.chunks
    : stored.chunks.slice(-1).filter(({ size }) => size < OPEN_CHUNK_SIZE);

  // Unreadable chunks stay as they are, and must not hold up later saves.
  const older = await readChunks(chunks, name, reopened).catch(() => null);
  const items = [...(older ?? []), ...recent];
  if (older && compact) return writeWhole(chunks, compact(items as never));

  const kept = older
    ? stored.chunks.filter((chunk) => !reopened.includes(chunk))
    : stored.chunks;
  return { ...stored, chunks: [...kept, ...(await chunks.writeItems(items))] };
}
