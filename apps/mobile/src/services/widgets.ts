import type { HourlyCard, WidgetAnswer, WidgetSnapshot } from '@earnstile/core';

/**
 * The home and lock screen widgets. They run while the app is closed, so they
 * never write the store: an answer waits in an inbox until the app applies it.
 */
export interface Widgets {
  /** Replaces what the widgets show, and prunes the inbox with `pruneInbox`. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** The cards of the last published snapshot, also after a restart. */
  readCards(): Promise<readonly HourlyCard[]>;
  /** Holds at most one answer per key. Reading removes nothing. */
  readInbox(): Promise<readonly WidgetAnswer[]>;
  /** Calls `listener` when an answer arrives while the app is running. */
  subscribe(listener: () => void): () => void;
  /** Removes the snapshot and the inbox. */
  clear(): Promise<void>;
}
