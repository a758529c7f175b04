import type { Target } from '@earnstile/core';
import type { Blocker, BlockerStatus, GateRequest } from '../../src/services';

/** Controls a device that starts on a Thursday at 12:00 with status `not-asked`. */
export interface BlockerHarness {
  blocker: Blocker;
  /** The ids of two installed, lockable apps. */
  appIds: [string, string];
  getTime(): number;
  advanceTime(durationMs: number): Promise<void>;
  /** Sets the result of the next system permission prompt. */
  setPermissionResponse(granted: boolean): Promise<void>;
  revokePermission(): Promise<void>;
  /** Opens `target`. Where a system shield appears, also presses its button. */
  openTarget(target: Target): Promise<void>;
  openHomeScreen(): Promise<void>;
  /** Whether `target` is in the foreground and not covered. */
  isTargetVisible(target: Target): Promise<boolean>;
  /** Kills the app process and returns the new process's Blocker. */
  restartApp(): Promise<Blocker>;
  /** Everything that the Blocker has persisted or logged. */
  getPersistedText(): Promise<string>;
}

/** Subscribes to a Blocker and records its latest status and request. */
export class BlockerObserver {
  status: BlockerStatus | null = null;
  request: GateRequest | null = null;
  readonly unsubscribe: () => void;

  constructor(blocker: Blocker) {
    this.unsubscribe = blocker.subscribe((event) => {
      if (event.type === 'status') this.status = event.status;
      else this.request = event.request;
    });
  }
}
