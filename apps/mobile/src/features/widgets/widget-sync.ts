import { buildWidgetSnapshot } from '@earnstile/core';
import type { Translator } from '@earnstile/i18n';
import type { Widgets } from '../../services';
import type { AppState, Store } from '../../store';
import { createTaskQueue } from '../../store/task-queue';
import { applyInbox } from './apply-inbox';
import { refreshCards } from './refresh-cards';
import { createWidgetStrings } from './widget-strings';

/** Enough rows of `days` to mark the current week, forgiven day included. */
const RECENT_DAY_COUNT = 14;

interface WidgetSync {
  /** Saves the inbox's pending answers. */
  applyAnswers(): Promise<void>;
  /** Saves pending answers, then publishes the snapshot if it has changed. */
  publishSnapshot(): Promise<void>;
}

/** Increases whenever a deck or its cards are saved. */
function getLibraryRevision({ revisions }: AppState): number {
  return Object.entries(revisions)
    .filter(([name]) => name === 'decks' || name.startsWith('cards/'))
    .reduce((sum, [, revision = 0]) => sum + revision, 0);
}

/** Moves data between the store and the widgets, one operation at a time. */
export function createWidgetSync(
  store: Store,
  widgets: Widgets,
  translator: Translator
): WidgetSync {
  const enqueue = createTaskQueue();
  let dealtRevision = getLibraryRevision(store.state.getState());
  let publishedJson: string | undefined;

  const saveInbox = async (): Promise<boolean> =>
    applyInbox(store, await widgets.readInbox(), translator.language);

  async function publishSnapshot(): Promise<void> {
    // Also completes a "Delete everything" that was interrupted.
    if (!store.state.getState().profile.onboarded) {
      publishedJson = undefined;
      return widgets.clear();
    }
    // No new cards while answers are unsaved: that bounds the inbox.
    if (!(await saveInbox())) return;

    const revision = getLibraryRevision(store.state.getState());
    const cards = await refreshCards(
      store,
      translator,
      await widgets.readCards(),
      revision !== dealtRevision
    );
    const days = await store.readLast('days', RECENT_DAY_COUNT);
    const { profile, append } = store.settled();
    const snapshot = buildWidgetSnapshot(
      { profile, days: [...days, ...(append?.days ?? [])], cards },
      createWidgetStrings(translator)
    );

    const json = JSON.stringify(snapshot);
    if (json !== publishedJson) await widgets.publish(snapshot);
    publishedJson = json;
    dealtRevision = revision;
  }

  return {
    async applyAnswers() {
      await enqueue(saveInbox);
    },
    publishSnapshot: () => enqueue(publishSnapshot),
  };
}
