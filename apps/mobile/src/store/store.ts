import {
  mergeChanges,
  MINUTE,
  newProfile,
  settle,
  type Change,
  type CollectionName,
  type Collections,
  type Profile,
  type Settled,
  type Snapshot,
} from '@earnstile/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { AppState, Outcome, Read, Rule, RuleContext } from './app-state';
import { Repository } from './storage/repository';
import { createTaskQueue } from './task-queue';

/** The journal is folded at the first length between rounds, at the second anyway. */
const FOLD_WHEN_IDLE = 30;
const FOLD_REGARDLESS = 160;

/** Runs rules one at a time, saves what each asks for, and only then shows it. */
export class Store {
  readonly state: StoreApi<AppState>;

  private readonly repository: Repository;
  private readonly enqueueTask = createTaskQueue();
  /** The saved profile, with the clock as last seen. */
  private profile: Profile;

  /** Rejects if the stored data cannot be read, having written nothing. */
  static async open(services: Services, newId: () => string): Promise<Store> {
    const store = new Store(services, newId);
    await store.runExclusively(() => store.catchUp());
    void store.runExclusively(() => store.repository.sweep());
    return store;
  }

  private constructor(
    readonly services: Services,
    readonly newId: () => string
  ) {
    this.repository = new Repository(services.keyValue, newId);
    this.profile = newProfile(services.clock.read());
    this.state = createStore<AppState>(() => ({
      profile: this.profile,
      locks: [],
      decks: [],
      now: this.profile.clock.at,
      revisions: {},
      trouble: null,
      blockerStatus: services.blocker ? 'not-asked' : 'unavailable',
      apps: [],
      request: null,
    }));
  }

  change<Refusal extends string = never>(
    rule: Rule<Refusal>
  ): Promise<Outcome<NoInfer<Refusal>>> {
    return this.runExclusively(async (): Promise<Outcome<Refusal>> => {
      const settled = this.settled();
      const { locks, decks } = this.state.getState();
      const read: Read = (name) => this.repository.read(name);
      const ruling = await rule({
        profile: settled.profile,
        locks,
        decks,
        read,
      });
      if (ruling === null) return 'unchanged';
      if (typeof ruling === 'string') return ruling;
      await this.save(
        ruling.profile ?? settled.profile,
        mergeChanges(settled, ruling)
      );
      if (this.state.getState().trouble === 'save')
        this.state.setState({ trouble: null });
      return 'saved';
    }).catch(() => {
      this.state.setState({ trouble: 'save' });
      return 'failed';
    });
  }

  /** Puts a snapshot in place of everything stored, in one commit. */
  replaceAll<Refusal extends string = never>(
    rule: (context: RuleContext) => Snapshot | Refusal
  ): Promise<Outcome<NoInfer<Refusal>>> {
    return this.change<Refusal>((context) => {
      const ruling = rule(context);
      if (typeof ruling === 'string') return ruling;
      return {
        profile: ruling.profile,
        ...this.repository.replacingAll(ruling.collections),
      };
    });
  }

  /** The profile as of this very moment, whether or not that is saved yet. */
  settled(): Settled {
    return settle(this.profile, this.services.clock.read());
  }

  /** Lets time pass. It saves when that has an effect, and once a minute. */
  async tick(): Promise<void> {
    const { profile, eventful } = this.settled();
    const now = profile.clock.at;
    const shown = this.state.getState().profile.clock.at;
    this.state.setState({ now });
    if (!eventful) this.profile = profile;
    if (!eventful && Math.floor(now / MINUTE) === Math.floor(shown / MINUTE))
      return;

    await this.runExclusively(() => {
      const settled = this.settled();
      return this.save(settled.profile, settled);
    }).catch(() => {
      // Time passes on a full disk too, and the next save records it.
      this.state.setState({ profile: this.settled().profile });
    });
  }

  readonly read: Read = (name) =>
    this.reading(() => this.repository.read(name));

  readLast<Name extends CollectionName>(
    name: Name,
    count: number
  ): Promise<Collections[Name]> {
    return this.reading(() => this.repository.readLast(name, count));
  }

  peek<Name extends CollectionName>(name: Name): Collections[Name] | undefined {
    return this.repository.peek(name);
  }

  snapshot(): Promise<Snapshot> {
    return this.reading(async () => {
      const collections: Record<string, unknown> = {};
      for (const name of this.repository.names()) {
        collections[name] = await this.repository.readLast(name, Infinity);
      }
      return {
        profile: this.profile,
        collections: collections as Partial<Collections>,
      };
    });
  }

  private reading<T>(work: () => Promise<T>): Promise<T> {
    return this.runExclusively(work).catch((error: unknown) => {
      this.state.setState({ trouble: 'read' });
      throw error;
    });
  }

  private runExclusively<T>(task: () => Promise<T>): Promise<T> {
    const { keyValue } = this.services;
    return this.enqueueTask(
      () => keyValue.exclusive?.(() => this.catchUp().then(task)) ?? task()
    );
  }

  /** Takes over what was stored before this start, or by another tab. */
  private async catchUp(): Promise<void> {
    const before = this.repository.names();
    if (!(await this.repository.open())) return;
    await this.publish([...before, ...this.repository.names()]);
  }

  private async save(profile: Profile, change: Change): Promise<void> {
    const { repository } = this;
    const answering = profile.rounds.some(
      (round) => round.touchedAt === profile.clock.at
    );
    await repository.commit(
      profile,
      change,
      repository.journalLength >= FOLD_REGARDLESS || isBulky(change)
    );
    await this.publish(
      Object.keys({ ...change.replace, ...change.append }) as CollectionName[]
    );
    if (answering || repository.journalLength < FOLD_WHEN_IDLE) return;
    // If this fails the journal still holds everything.
    this.runExclusively(() => repository.commit(this.profile, {}, true)).catch(
      () => undefined
    );
  }

  private async publish(changed: readonly CollectionName[]): Promise<void> {
    const locks = await this.repository.read('locks');
    const decks = await this.repository.read('decks');
    const revisions = { ...this.state.getState().revisions };
    for (const name of changed) revisions[name] = (revisions[name] ?? 0) + 1;
    this.profile = this.repository.profile ?? this.profile;
    const { profile } = this.settled();
    this.state.setState({
      profile,
      locks,
      decks,
      revisions,
      now: profile.clock.at,
    });
  }
}

/** Cards can be long, and a long append has no place in the small record. */
function isBulky({ append = {} }: Change): boolean {
  return Object.entries(append).some(
    ([name, items = []]) =>
      /^(cards\/|duels)/.test(name) || items.length >= FOLD_WHEN_IDLE
  );
}
