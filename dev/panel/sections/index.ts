import type { ComponentType } from 'react';
import { BillingControls } from './billing-controls';
import { BlockerControls } from './blocker-controls';
import { ClockControls } from './clock-controls';
import { DeviceControls } from './device-controls';
import { NoticeControls } from './notice-controls';
import { RelayControls } from './relay-controls';

/** The panel, from top to bottom. */
export const SECTIONS: { title: string; Controls: ComponentType }[] = [
  { title: 'Time', Controls: ClockControls },
  { title: 'Device', Controls: DeviceControls },
  { title: 'Blocking', Controls: BlockerControls },
  { title: 'App store', Controls: BillingControls },
  { title: 'AI', Controls: RelayControls },
  { title: 'Notices', Controls: NoticeControls },
];
