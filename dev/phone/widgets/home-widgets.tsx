import { findAnswer, findCurrentEntry } from '@earnstile/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { widgets } from '../../services';
import { useNow } from '../use-now';
import { CardWidget } from './card-widget';
import { StreakWidget, WalletWidget } from './figure-widgets';
import { WIDGET_COLORS } from './widget-theme';

/** Drawn from the published snapshot alone, as a phone's widgets are. */
export function HomeWidgets(): ReactNode {
  const now = useNow();
  const { snapshot, inbox } = useStore(widgets.state);
  const wallet = findCurrentEntry(snapshot?.wallet ?? [], now);
  const streak = findCurrentEntry(snapshot?.streak ?? [], now);
  const cardEntry = findCurrentEntry(snapshot?.cards ?? [], now);

  if (!snapshot || !wallet || !streak || !cardEntry) {
    return (
      <div className="home-widgets" style={WIDGET_COLORS} aria-hidden>
        <div className="widget widget-empty" />
        <div className="widget widget-empty" />
        <div className="widget widget-empty widget-wide" />
      </div>
    );
  }
  return (
    <div
      className="home-widgets"
      style={WIDGET_COLORS}
      dir={snapshot.rtl ? 'rtl' : 'ltr'}
    >
      <WalletWidget entry={wallet} />
      <StreakWidget entry={streak} />
      <CardWidget
        entry={cardEntry}
        labels={snapshot.cardLabels}
        answer={findAnswer(inbox, cardEntry.card)}
      />
    </div>
  );
}
