import House from 'lucide-react-native/icons/house';
import Power from 'lucide-react-native/icons/power';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Panel } from '../panel/panel';
import { foreground } from '../services';
import { APP_IDS } from '../stand-ins/app-ids';
import { HOME_SCREEN, LOCK_SCREEN } from '../stand-ins/foreground';
import './desk.css';
import { deviceSize } from './device-size';
import { Display } from './display';

/** A narrower window has no room for the device and the panel side by side. */
const WIDE_LAYOUT_MIN_WIDTH = 940;

/** The page: the pretend phone with Earnstile in it, its keys and the panel. */
export function Desk({ children }: { children: ReactNode }): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  const { size } = useStore(deviceSize);
  const inApp = useStore(
    foreground,
    ({ front }) => front === APP_IDS.Earnstile
  );
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const isDrawerVisible = isDrawerOpen && !isWide;

  // On the root element, because the app's sheets are drawn outside this tree.
  useLayoutEffect(() => {
    const { dataset } = document.documentElement;
    dataset.device = isWide ? size : 'window';
    dataset.sheets = inApp && !isDrawerVisible ? 'shown' : 'hidden';
  }, [isWide, size, inApp, isDrawerVisible]);

  const showScreen = (front: string): void => {
    setIsDrawerOpen(false);
    foreground.setState({ front });
  };

  return (
    <>
      <Display>{children}</Display>
      <nav className="keys" aria-label="Pretend phone">
        <button aria-label="Power key" onClick={() => showScreen(LOCK_SCREEN)}>
          <Power size={16} />
        </button>
        <button className="home-key" onClick={() => showScreen(HOME_SCREEN)}>
          <House size={16} /> Home screen
        </button>
        {!isWide && (
          <button
            aria-label="Panel"
            aria-expanded={isDrawerVisible}
            onClick={() => setIsDrawerOpen(!isDrawerVisible)}
          >
            <SlidersHorizontal size={16} />
          </button>
        )}
      </nav>
      {(isWide || isDrawerVisible) && <Panel />}
    </>
  );
}
