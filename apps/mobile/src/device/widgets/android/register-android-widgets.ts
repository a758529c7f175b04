import {
  addAnswer,
  listHourlyCards,
  pruneInbox,
  type HourlyCard,
  type Instant,
} from '@earnstile/core';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { createTaskQueue } from '../../../store/task-queue';
import type { Widgets } from '../../../services';
import { ANSWER_ACTION, answerClickSchema } from './card-widget';
import { renderWidget, WIDGET_NAMES, type WidgetState } from './render-widget';
import {
  clearStorage,
  readInbox,
  readSnapshot,
  writeInbox,
  writeSnapshot,
} from './widget-storage';

async function readState(now: Instant): Promise<WidgetState> {
  return { snapshot: await readSnapshot(), inbox: await readInbox(), now };
}

async function readCards(): Promise<HourlyCard[]> {
  return listHourlyCards((await readSnapshot())?.cards ?? []);
}

async function redrawWidgets(state: WidgetState): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (info) => renderWidget(info, state),
    });
  }
}

/** Adds a click to the inbox. Returns its card, unless that is no longer published. */
async function recordClick(
  clickData: unknown
): Promise<HourlyCard | undefined> {
  const { key, choiceIndex } = answerClickSchema.parse(clickData);
  const card = (await readCards()).find((published) => published.key === key);
  if (card)
    await writeInbox(
      addAnswer(await readInbox(), card, choiceIndex, Date.now())
    );
  return card;
}

/**
 * Call this in the entry's module scope: Android runs the task handler without
 * mounting the app, and in the app's JavaScript runtime if it has one.
 */
export function registerAndroidWidgets(): Widgets {
  const enqueue = createTaskQueue();
  const listeners = new Set<() => void>();

  registerWidgetTaskHandler((task) =>
    enqueue(async () => {
      const answeredCard =
        task.clickAction === ANSWER_ACTION
          ? await recordClick(task.clickActionData)
          : undefined;
      // Android redraws only every 30 minutes, so the card may be last hour's.
      const state = await readState(answeredCard?.at ?? Date.now());
      task.renderWidget(renderWidget(task.widgetInfo, state));
      if (answeredCard) listeners.forEach((listener) => listener());
    })
  );

  return {
    readCards,
    readInbox,
    publish: (snapshot) =>
      enqueue(async () => {
        const inbox = pruneInbox(await readInbox(), snapshot);
        await writeSnapshot(snapshot);
        await writeInbox(inbox);
        await redrawWidgets({ snapshot, inbox, now: Date.now() });
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    clear: () =>
      enqueue(async () => {
        await clearStorage();
        await redrawWidgets({
          snapshot: undefined,
          inbox: [],
          now: Date.now(),
        });
      }),
  };
}
