import type {
  Change,
  CollectionName,
  Collections,
  Deck,
  Instant,
  Lock,
  Profile,
} from '@earnstile/core';
import type { BlockerStatus, GateRequest, InstalledApp } from '../services';

export interface AppState {
  /** As last saved. Its clock is at most a minute old. */
  profile: Profile;
  locks: readonly Lock[];
  /** The learner's own decks. */
  decks: readonly Deck[];
  /** Moves every second. */
  now: Instant;
  /** Goes up with each saved change to a collection. */
  revisions: Partial<Record<CollectionName, number>>;
  /** A failure that the learner has yet to dismiss. */
  trouble: 'save' | 'read' | null;
  /** `unavailable`: this build was handed no Blocker. */
  blockerStatus: BlockerStatus | 'unavailable';
  apps: readonly InstalledApp[];
  request: GateRequest | null;
}

export type Read = <Name extends CollectionName>(
  name: Name
) => Promise<Collections[Name]>;

/** What a rule is given: the newest data, with the profile settled. */
export interface RuleContext extends Pick<
  AppState,
  'profile' | 'locks' | 'decks'
> {
  /** Inside a rule use this one: the store's own waits for the rule to end. */
  read: Read;
}

/** A change to save, a named refusal, or null for nothing to do. */
type Ruling<Refusal> = Change | Refusal | null;
export type Rule<Refusal extends string> = (
  context: RuleContext
) => Ruling<Refusal> | Promise<Ruling<Refusal>>;

/** `failed` has been shown to the learner already, and changed nothing. */
export type Outcome<Refusal extends string = never> =
  'saved' | 'unchanged' | 'failed' | Refusal;
