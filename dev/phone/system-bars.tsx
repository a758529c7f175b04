import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { foreground } from '../services';
import { HOME_SCREEN } from '../stand-ins/foreground';
import { timeOf, useNow } from './use-now';

/** Inverted, then drained of colour: dark on a light screen, light on a dark one. */
const BLENDS = ['difference', 'saturation'] as const;

export function SystemBars(): ReactNode {
  const time = timeOf(useNow());
  return (
    <div className="system-bars" aria-hidden>
      {BLENDS.map((mixBlendMode) => (
        <div key={mixBlendMode}>
          <div className="status-bar" data-time={time} style={{ mixBlendMode }}>
            <Wifi size={17} strokeWidth={2.6} />
            <BatteryFull size={23} />
          </div>
          <div
            className="home-bar"
            style={{ mixBlendMode }}
            onClick={() => foreground.setState({ front: HOME_SCREEN })}
          />
        </div>
      ))}
      <div className="camera" />
    </div>
  );
}
