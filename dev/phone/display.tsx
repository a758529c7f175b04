import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { foreground } from '../services';
import { APP_IDS } from '../stand-ins/app-ids';
import { HOME_SCREEN, LOCK_SCREEN } from '../stand-ins/foreground';
import { OtherApp } from './apps/other-app';
import './display.css';
import { HomeScreen } from './home-screen';
import { LockScreen } from './lock-screen';
import { power } from './power';
import { SystemBars } from './system-bars';

/** Whatever is in front. Earnstile, the child, stays mounted behind it. */
export function Display({ children }: { children: ReactNode }): ReactNode {
  const front = useStore(foreground, (state) => state.front);
  const { on, appRunning } = useStore(power);
  if (!on) return <div className="display" />;
  return (
    <div className="display">
      <div
        className="earnstile"
        data-testid="earnstile"
        inert={front !== APP_IDS.Earnstile}
      >
        {appRunning && children}
      </div>
      {front === HOME_SCREEN && <HomeScreen />}
      {front === LOCK_SCREEN && <LockScreen />}
      <OtherApp id={front} />
      <SystemBars />
    </div>
  );
}
