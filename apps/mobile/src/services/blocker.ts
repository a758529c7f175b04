import type { BlockPlan, Target } from '@earnstile/core';

/** `stalled`: allowed, yet not running, as Android can be after a reboot. */
export type BlockerStatus = 'not-asked' | 'denied' | 'active' | 'stalled';

export interface BlockerLimits {
  /** The most apps, sites and schedule windows that a plan may hold in all. */
  apps: number;
  sites: number;
  windows: number;
}

export interface InstalledApp {
  /** A package name on Android, an opaque token on iOS. */
  id: string;
  name: string;
  /** A local or `data:` image, where the platform gives one. */
  iconUri?: string;
  /** The dialler, the system settings and Earnstile: never lockable. */
  essential: boolean;
}

/** The learner opened something that the plan holds shut. */
export interface GateRequest {
  id: string;
  /** An app's id, or the address in the browser. Never to be stored. */
  target: Target;
}

export type GateAnswer = 'open' | 'leave';

/** `switch-by-hand`: the platform cannot bring the target to the front. */
export type GateAnswerResult = 'done' | 'switch-by-hand';

export type BlockerEvent =
  | { type: 'status'; status: BlockerStatus }
  /** Null withdraws the request: the learner went elsewhere. */
  | { type: 'request'; request: GateRequest | null };

/** Detects and covers locked apps and sites, from the last plan it was given. */
export interface Blocker {
  readonly limits: BlockerLimits;
  /** Reports the status and any unanswered request at once, then each change. */
  subscribe(listener: (event: BlockerEvent) => void): () => void;
  /** Call it only after the learner has agreed to the disclosure. */
  requestPermission(): Promise<BlockerStatus>;
  listApps(): Promise<InstalledApp[]>;
  /** Where apps come only from a system picker: adds to what is listed. */
  pickApps?(): Promise<InstalledApp[]>;
  setPlan(plan: BlockPlan): Promise<void>;
  /** `open` lets the learner through only if the current plan does. */
  answer(requestId: string, answer: GateAnswer): Promise<GateAnswerResult>;
}
