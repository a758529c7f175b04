import type { ReactNode } from 'react';
import { deviceSize } from '../../phone/device-size';
import { closeEarnstile, reboot, startOver } from '../../phone/power';
import { disk } from '../../services';
import { Actions } from '../actions';
import { Choice } from '../choice';

export function DeviceControls(): ReactNode {
  return (
    <>
      <Actions
        label="Erase everything and start with"
        actions={{
          'A fresh install': () => startOver({ fresh: true }),
          'A lived-in profile': () => startOver({ generatedProfile: true }),
        }}
      />
      <Actions
        label="Interrupt"
        actions={{
          Reboot: reboot,
          'Kill Earnstile': () => location.reload(),
          'Close Earnstile': closeEarnstile,
        }}
      />
      <Choice
        label="Storage"
        state={disk.state}
        field="full"
        options={{ 'Has room': false, Full: true }}
      />
      <Choice
        label="Size, in a wide window"
        state={deviceSize}
        field="size"
        options={{ Small: 'small', Phone: 'phone', Tablet: 'tablet' }}
      />
    </>
  );
}
