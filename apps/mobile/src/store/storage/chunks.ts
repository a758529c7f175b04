import { z } from 'zod';
import type { KeyValue } from '../../services';
import { KEY_PREFIX } from './commit-record';

const CHUNK_PREFIX = `${KEY_PREFIX}chunk:`;

/** In characters: far below the 2 MB row that Android can read back. */
const CHUNK_SIZE = 100_000;

const chunkSchema = z.object({
  key: z.string(),
  count: z.int(),
  size: z.int(),
});
export type Chunk = z.infer<typeof chunkSchema>;

export const manifestSchema = z.record(
  z.string(),
  z.object({
    chunks: z.array(chunkSchema),
    /** How many items there were when it was last written whole. */
    compactCount: z.int(),
  })
);
export type Manifest = z.infer<typeof manifestSchema>;

export function chunkKeys(manifest: Manifest): string[] {
  return Object.values(manifest).flatMap(({ chunks }) =>
    chunks.map(({ key }) => key)
  );
}

/** Bulk data, always written under keys that nothing points at yet. */
export class Chunks {
  constructor(
    private readonly keyValue: KeyValue,
    private readonly newId: () => string
  ) {}

  async read(key: string): Promise<unknown> {
    const text = await this.keyValue.get(key);
    if (text === null) throw new Error('A stored chunk is missing.');
    return JSON.parse(text);
  }

  async writeText(text: string): Promise<string> {
    const key = `${CHUNK_PREFIX}${this.newId()}`;
    await this.keyValue.set(key, text);
    return key;
  }

  async writeItems(items: readonly unknown[]): Promise<Chunk[]> {
    const chunks: Chunk[] = [];
    let texts: string[] = [];
    let size = 0;
    for (const [index, item] of items.entries()) {
      const text = JSON.stringify(item);
      texts.push(text);
      size += text.length;
      if (size < CHUNK_SIZE && index < items.length - 1) continue;
      const key = await this.writeText(`[${texts.join(',')}]`);
      chunks.push({ key, count: texts.length, size });
      texts = [];
      size = 0;
    }
    return chunks;
  }

  /** Removes every chunk but those in use. */
  async sweep(inUse: readonly (string | null)[]): Promise<void> {
    const kept = new Set(inUse);
    const unused = (await this.keyValue.keys()).filter(
      (key) => key.startsWith(CHUNK_PREFIX) && !kept.has(key)
    );
    if (unused.length > 0) await this.keyValue.remove(unused);
  }
}
