import {
  FORMAT_VERSION,
  migrateSnapshot,
  parseCollection,
  profileSchema,
  type Change,
  type CollectionName,
  type Collections,
  type Profile,
} from '@earnstile/core';
import type { KeyValue } from '../../services';
import { chunkKeys, Chunks, manifestSchema, type Manifest } from './chunks';
import { COMMIT_KEY, parseCommit, type CommitRecord } from './commit-record';
import { foldInto, readChunks, writeWhole } from './fold';

type Journal = CommitRecord['journal'];

const entriesOf = (lists: object = {}): [CollectionName, unknown[]][] =>
  Object.entries(lists) as [CollectionName, unknown[]][];

/**
 * The profile and the collections on top of a key-value store. Chunks are
 * written first and the commit record last, so a change is stored whole or not
 * at all. Calls must not overlap.
 */
export class Repository {
  /** Null until something has been stored. */
  profile: Profile | null = null;

  private readonly chunks: Chunks;
  private readonly loaded = new Map<CollectionName, readonly unknown[]>();
  private commitText: string | null = null;
  private manifestKey: string | null = null;
  private manifest: Manifest = {};
  private journal: Journal = {};

  constructor(
    private readonly keyValue: KeyValue,
    newId: () => string
  ) {
    this.chunks = new Chunks(keyValue, newId);
  }

  get journalLength(): number {
    return Object.values(this.journal).flat().length;
  }

  names(): CollectionName[] {
    return Object.keys({
      ...this.manifest,
      ...this.journal,
    }) as CollectionName[];
  }

  /** Reads the last commit, and says whether it is new to this repository. */
  async open(): Promise<boolean> {
    const text = await this.keyValue.get(COMMIT_KEY);
    if (text === null || text === this.commitText) return false;
    await this.adopt(parseCommit(text));
    this.commitText = text;
    return true;
  }

  async read<Name extends CollectionName>(
    name: Name
  ): Promise<Collections[Name]> {
    const items =
      this.loaded.get(name) ?? (await this.readLast(name, Infinity));
    this.loaded.set(name, items);
    return items as Collections[Name];
  }

  /** A collection that is in memory already. */
  peek<Name extends CollectionName>(name: Name): Collections[Name] | undefined {
    return this.loaded.get(name) as Collections[Name] | undefined;
  }

  /** The newest `count` items, oldest first, from as few chunks as hold them. */
  async readLast<Name extends CollectionName>(
    name: Name,
    count: number
  ): Promise<Collections[Name]> {
    const recent = this.journal[name] ?? [];
    const all = this.manifest[name]?.chunks ?? [];
    let first = all.length;
    for (let held = recent.length; held < count && first > 0; first -= 1) {
      held += all[first - 1]?.count ?? 0;
    }
    const older = await readChunks(this.chunks, name, all.slice(first));
    return [...older, ...recent].slice(-count) as unknown as Collections[Name];
  }

  /** With `fold`, the journal moves into chunks in the same commit. */
  async commit(profile: Profile, change: Change, fold = false): Promise<void> {
    const manifest = { ...this.manifest };
    let journal = { ...this.journal };
    const replaced = entriesOf(change.replace);
    const appended = entriesOf(change.append).filter(
      ([, items]) => items.length > 0
    );

    for (const [name, items] of replaced) {
      delete journal[name];
      if (items.length === 0) delete manifest[name];
      else manifest[name] = await writeWhole(this.chunks, items);
    }
    for (const [name, items] of appended) {
      journal[name] = [...(journal[name] ?? []), ...items];
    }
    if (fold) {
      for (const [name, items] of entriesOf(journal)) {
        manifest[name] = await foldInto(
          this.chunks,
          name,
          manifest[name],
          items
        );
      }
      journal = {};
    }

    const rechunked = fold || replaced.length > 0;
    const manifestKey = rechunked
      ? await this.chunks.writeText(JSON.stringify(manifest))
      : this.manifestKey;
    const record: CommitRecord = {
      version: FORMAT_VERSION,
      profile,
      manifest: manifestKey,
      journal,
    };
    const commitText = JSON.stringify(record);
    await this.keyValue.set(COMMIT_KEY, commitText);

    Object.assign(this, {
      profile,
      manifest,
      manifestKey,
      journal,
      commitText,
    });
    for (const [name, items] of replaced) this.loaded.set(name, items);
    for (const [name, items] of appended) {
      const before = this.loaded.get(name);
      if (before) this.loaded.set(name, [...before, ...items]);
    }
    if (rechunked) await this.sweep();
  }

  /** Drops the chunks that the last commit does not point at. */
  async sweep(): Promise<void> {
    if (!this.profile) return;
    // The commit stands either way, and the next sweep finds what this one left.
    await this.chunks
      .sweep([this.manifestKey, ...chunkKeys(this.manifest)])
      .catch(() => undefined);
  }

  private async adopt(record: CommitRecord): Promise<void> {
    this.manifest = record.manifest
      ? manifestSchema.parse(await this.chunks.read(record.manifest))
      : {};
    this.manifestKey = record.manifest;
    this.journal = record.journal;
    this.loaded.clear();
    if (record.version < FORMAT_VERSION) return this.upgrade(record);

    for (const [name, items] of entriesOf(record.journal))
      parseCollection(name, items);
    this.profile = profileSchema.parse(record.profile);
  }

  private async upgrade({ version, profile }: CommitRecord): Promise<void> {
    const collections: Journal = {};
    for (const name of this.names()) {
      const list = this.manifest[name]?.chunks ?? [];
      const parts = await Promise.all(
        list.map(({ key }) => this.chunks.read(key))
      );
      collections[name] = [...parts.flat(), ...(this.journal[name] ?? [])];
    }
    const snapshot = migrateSnapshot({ version, profile, collections });
    await this.commit(
      snapshot.profile,
      this.replacingAll(snapshot.collections)
    );
  }

  /** The change after which `collections` are the only ones. */
  replacingAll(collections: Partial<Collections>): Change {
    const emptied = Object.fromEntries(this.names().map((name) => [name, []]));
    return { replace: { ...emptied, ...collections } };
  }
}
