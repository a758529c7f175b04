import { FORMAT_VERSION } from '@earnstile/core';
import { z } from 'zod';

export const KEY_PREFIX = 'earnstile:';
export const COMMIT_KEY = `${KEY_PREFIX}commit`;

/** Stored data that cannot be used. It is never overwritten. */
export class UnreadableData extends Error {
  constructor(
    readonly reason: 'damaged' | 'newer',
    cause?: unknown
  ) {
    super(`Stored data is ${reason}.`, { cause });
  }

  static from(error: unknown): UnreadableData {
    return error instanceof UnreadableData
      ? error
      : new UnreadableData('damaged', error);
  }
}

const versionedSchema = z.object({ version: z.int().positive() });

const commitSchema = versionedSchema.extend({
  profile: z.unknown(),
  /** The key of the chunk that lists every other chunk. */
  manifest: z.string().nullable(),
  /** Recent items of each collection, not yet folded into chunks. */
  journal: z.record(z.string(), z.array(z.unknown())),
});

/** The one key whose writing commits a change. */
export type CommitRecord = z.infer<typeof commitSchema>;

export function parseCommit(text: string): CommitRecord {
  const data: unknown = JSON.parse(text);
  if (versionedSchema.parse(data).version > FORMAT_VERSION) {
    throw new UnreadableData('newer');
  }
  return commitSchema.parse(data);
}
