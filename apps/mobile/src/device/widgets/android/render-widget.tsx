import {
  findAnswer,
  findCurrentEntry,
  type Instant,
  type WidgetAnswer,
  type WidgetSnapshot,
} from '@earnstile/core';
import { palettes, type Scheme } from '@earnstile/ui/tokens';
import type { JSX } from 'react';
import type {
  WidgetInfo,
  WidgetRepresentation,
} from 'react-native-android-widget';
import { CardWidget } from './card-widget';
import { StreakWidget, WalletWidget } from './figure-widgets';
import { EmptyWidget, type WidgetColors, type WidgetFrame } from './primitives';

/** The names given to the react-native-android-widget plugin in app.json. */
export const WIDGET_NAMES = ['WalletWidget', 'StreakWidget', 'CardWidget'];

export interface WidgetState {
  snapshot: WidgetSnapshot | undefined;
  inbox: readonly WidgetAnswer[];
  now: Instant;
}

function renderEntry(
  widgetName: string,
  frame: WidgetFrame,
  { snapshot, inbox, now }: WidgetState
): JSX.Element | undefined {
  if (!snapshot) return undefined;
  if (widgetName === 'WalletWidget') {
    const entry = findCurrentEntry(snapshot.wallet, now);
    return entry && <WalletWidget frame={frame} entry={entry} />;
  }
  if (widgetName === 'StreakWidget') {
    const entry = findCurrentEntry(snapshot.streak, now);
    return entry && <StreakWidget frame={frame} entry={entry} />;
  }
  const entry = findCurrentEntry(snapshot.cards, now);
  return (
    entry && (
      <CardWidget
        frame={frame}
        entry={entry}
        labels={snapshot.cardLabels}
        answer={findAnswer(inbox, entry.card)}
      />
    )
  );
}

/** A widget's tree in both colour schemes: the launcher picks one. */
export function renderWidget(
  { widgetName, width, height }: WidgetInfo,
  state: WidgetState
): WidgetRepresentation {
  const renderScheme = (scheme: Scheme): JSX.Element => {
    const colors = palettes[scheme] as WidgetColors;
    const frame = { width, height, colors, rtl: state.snapshot?.rtl ?? false };
    return (
      renderEntry(widgetName, frame, state) ?? <EmptyWidget frame={frame} />
    );
  };
  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
