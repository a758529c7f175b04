import { z } from 'zod';
import {
  itemSchemas,
  kindOf,
  type CollectionName,
  type Collections,
} from './collections';
import { profileSchema, type Profile } from './profile';

/** Everything that a learner has stored, pictures aside. */
export interface Snapshot {
  profile: Profile;
  collections: Partial<Collections>;
}

/** A snapshot in the format of its `version`, not yet checked. */
export interface RawSnapshot {
  version: number;
  profile: unknown;
  collections: Record<string, readonly unknown[]>;
}

export type Migration = (older: RawSnapshot) => Omit<RawSnapshot, 'version'>;

/**
 * The first step turns format 1 into format 2, and so on. Storage and backups
 * both pass through these, so a change to any stored schema adds a step here.
 */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function parseCollection<Name extends CollectionName>(
  name: Name,
  items: unknown
): Collections[Name] {
  return z
    .array(itemSchemas[kindOf(name)])
    .parse(items) as unknown as Collections[Name];
}

/** Brings a snapshot up to today's format and checks it. Throws if damaged. */
export function migrateSnapshot(
  raw: RawSnapshot,
  migrations = MIGRATIONS
): Snapshot {
  const { profile, collections } = migrations
    .slice(raw.version - 1)
    .reduce(
      (older, step) => ({ ...step(older), version: older.version + 1 }),
      raw
    );
  return {
    profile: profileSchema.parse(profile),
    collections: Object.fromEntries(
      Object.entries(collections).map(([name, items]) => [
        name,
        parseCollection(name as CollectionName, items),
      ])
    ) as Partial<Collections>,
  };
}
