import { SECOND } from '@earnstile/core';
import { createFormats } from '@earnstile/i18n';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { clock, widgets } from '../../services';
import { WIDGET_COLORS } from './widget-theme';

/** The system draws a lock screen timer, in the phone's own locale. */
const formats = createFormats('en-GB');

/** The pretend phone's counterpart of the iOS Live Activity. */
export function FocusWidget(): ReactNode {
  const snapshot = useStore(widgets.state, (state) => state.snapshot);
  const focus = snapshot?.focus;
  const remainingSeconds = useSyncExternalStore(clock.subscribe, () =>
    focus ? Math.ceil((focus.endsAt - clock.read().at) / SECOND) : 0
  );
  if (!focus) return null;

  const remainingMs = Math.max(remainingSeconds, 0) * SECOND;
  return (
    <div
      className="widget-focus"
      data-testid="widget-focus"
      style={WIDGET_COLORS}
      dir={snapshot.rtl ? 'rtl' : 'ltr'}
    >
      <span>
        <b>{remainingMs > 0 ? focus.title : focus.doneTitle}</b>
        {remainingMs > 0 && focus.until}
      </span>
      <span role="timer">{formats.countdown(remainingMs)}</span>
      <progress
        aria-hidden
        value={remainingMs}
        max={focus.endsAt - focus.startedAt}
      />
    </div>
  );
}
