import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { foreground, notifier } from '../services';
import { HOME_SCREEN } from '../stand-ins/foreground';
import { iconOf } from '../stand-ins/installed-apps';
import { dayOf, timeOf, useNow } from './use-now';
import { FocusWidget } from './widgets/focus-widget';

export function LockScreen(): ReactNode {
  const now = useNow();
  const { delivered } = useStore(notifier.state);
  return (
    <section className="layer wallpaper lock-screen" aria-label="Lock screen">
      <p>{dayOf(now)}</p>
      <time>{timeOf(now)}</time>
      <FocusWidget />
      <ul aria-label="Notices">
        {delivered.map(({ id, at, text }) => (
          <li key={`${id}-${at}`}>
            <img src={iconOf('Earnstile')} alt="" />
            <span>
              <b>Earnstile · {timeOf(at)}</b>
              {text}
            </span>
          </li>
        ))}
      </ul>
      <button onClick={() => foreground.setState({ front: HOME_SCREEN })}>
        Unlock
      </button>
    </section>
  );
}
