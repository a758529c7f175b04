import {
  listHourlyCards,
  pruneInbox,
  WIDGET_LIMITS,
  type CardEntry,
  type FocusCountdown,
  type StreakEntry,
  type WalletEntry,
  type WidgetAnswer,
  type WidgetSnapshot,
} from '@earnstile/core';
import { palettes } from '@earnstile/ui/tokens';
import {
  addUserInteractionListener,
  createLiveActivity,
  createWidget,
  type LiveActivityFactory,
  type WidgetTimelineEntry,
} from 'expo-widgets';
import type { Widgets } from '../../../services';
import { CardLayout } from './card-layout';
import { FigureLayout } from './figure-layout';
import { FocusLayout } from './focus-layout';
import type {
  CardLayoutProps,
  FigureLayoutProps,
  FocusLayoutProps,
} from './layout-props';

const FOCUS_URL = 'earnstile://focus';

function buildFigureTimeline(
  entries: readonly (WalletEntry | StreakEntry)[]
): WidgetTimelineEntry<FigureLayoutProps>[] {
  return entries.map((entry) => ({
    date: new Date(entry.at),
    props: { entry, palettes },
  }));
}

/** Stores each answer with its card, or in the last entry if its card is gone. */
function buildCardTimeline(
  { cards, cardLabels }: WidgetSnapshot,
  inbox: readonly WidgetAnswer[]
): WidgetTimelineEntry<CardLayoutProps>[] {
  const findOwner = (answer: WidgetAnswer): CardEntry | undefined =>
    cards.find(({ card }) => card?.key === answer.key) ?? cards.at(-1);
  return cards.map((entry) => ({
    date: new Date(entry.at),
    props: {
      entry,
      palettes,
      labels: cardLabels,
      largePromptLength: WIDGET_LIMITS.largePromptLength,
      answers: inbox.filter((answer) => findOwner(answer) === entry),
    },
  }));
}

async function syncFocusActivity(
  factory: LiveActivityFactory<FocusLayoutProps>,
  focus: FocusCountdown | undefined
): Promise<void> {
  const [activity] = factory.getInstances();
  if (!focus) return activity?.end('immediate');

  const props = { focus, colors: palettes.dark };
  const staleDate = new Date(focus.endsAt);
  if (activity) await activity.update(props, staleDate);
  else factory.start(props, FOCUS_URL, staleDate);
}

/** The widgets' names are those of the expo-widgets plugin in app.json. */
export function registerIosWidgets(): Widgets {
  const walletWidget = createWidget('WalletWidget', FigureLayout);
  const streakWidget = createWidget('StreakWidget', FigureLayout);
  const cardWidget = createWidget('CardWidget', CardLayout);
  const focusFactory = createLiveActivity('FocusActivity', FocusLayout);

  // The extension can write only its own timeline, so that holds the inbox.
  async function readInbox(): Promise<WidgetAnswer[]> {
    const timeline = await cardWidget.getTimeline();
    return timeline.flatMap(({ props }) => props.answers ?? []);
  }

  return {
    readInbox,
    async readCards() {
      const timeline = await cardWidget.getTimeline();
      return listHourlyCards(
        timeline.flatMap(({ props }) => props.entry ?? [])
      );
    },
    async publish(snapshot) {
      const inbox = pruneInbox(await readInbox(), snapshot);
      cardWidget.updateTimeline(buildCardTimeline(snapshot, inbox));
      walletWidget.updateTimeline(buildFigureTimeline(snapshot.wallet));
      streakWidget.updateTimeline(buildFigureTimeline(snapshot.streak));
      // Last, because it throws if Live Activities are disabled in Settings.
      await syncFocusActivity(focusFactory, snapshot.focus);
    },
    subscribe(listener) {
      const subscription = addUserInteractionListener(() => listener());
      return () => subscription.remove();
    },
    async clear() {
      for (const widget of [cardWidget, walletWidget, streakWidget])
        widget.updateSnapshot({});
      await syncFocusActivity(focusFactory, undefined);
    },
  };
}
