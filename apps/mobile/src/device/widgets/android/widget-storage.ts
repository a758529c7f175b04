import {
  widgetAnswerSchema,
  widgetSnapshotSchema,
  type WidgetAnswer,
  type WidgetSnapshot,
} from '@earnstile/core';
import { z } from 'zod';
import { keyValue } from '../../key-value';

// Two keys, so that the app reads only the small one at start-up.
const SNAPSHOT_KEY = 'widgets:snapshot';
const INBOX_KEY = 'widgets:inbox';

async function readJson(key: string): Promise<unknown> {
  return JSON.parse((await keyValue.get(key)) ?? 'null');
}

/** Undefined if none is stored, or another version of the app published it. */
export async function readSnapshot(): Promise<WidgetSnapshot | undefined> {
  return widgetSnapshotSchema.safeParse(await readJson(SNAPSHOT_KEY)).data;
}

export function writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  return keyValue.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

export async function readInbox(): Promise<WidgetAnswer[]> {
  return z.array(widgetAnswerSchema).parse((await readJson(INBOX_KEY)) ?? []);
}

export function writeInbox(inbox: readonly WidgetAnswer[]): Promise<void> {
  return keyValue.set(INBOX_KEY, JSON.stringify(inbox));
}

export function clearStorage(): Promise<void> {
  return keyValue.remove([SNAPSHOT_KEY, INBOX_KEY]);
}
