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

/** Converts `raw` to `FORMAT_VERSION` without validating it. */
export function applyMigrations(
  raw: RawSnapshot,
  migrations = MIGRATIONS
): RawSnapshot {
  return migrations
    .slice(raw.version - 1)
    .reduce(
      (older, step) => ({ ...step(older), version: older.version + 1 }),
      raw
    );
}

/** Converts `raw` to `FORMAT_VERSION` and validates it. Throws if it is invalid. */
export function migrateSnapshot(
  raw: RawSnapshot,
  migrations = MIGRATIONS
): Snapshot {
  const { profile, collections } = applyMigrations(raw, migrations);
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
