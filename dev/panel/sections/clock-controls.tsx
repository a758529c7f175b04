import { DAY, HOUR, MINUTE } from '@earnstile/core';
import type { ReactNode } from 'react';
import { dayOf, timeOf, useNow } from '../../phone/use-now';
import { clock } from '../../services';
import { Actions } from '../actions';

export function ClockControls(): ReactNode {
  const now = useNow();
  return (
    <>
      <b>
        {dayOf(now)}, {timeOf(now)}
      </b>
      <Actions
        label="Let time pass"
        actions={{
          '+1 min': () => clock.pass(MINUTE),
          '+5 min': () => clock.pass(5 * MINUTE),
          '+10 min': () => clock.pass(10 * MINUTE),
          '+1 h': () => clock.pass(HOUR),
          '+1 day': () => clock.pass(DAY),
          '+1 week': () => clock.pass(7 * DAY),
        }}
      />
      <Actions
        label="Turn the clock, with no time passing"
        actions={{
          '2 days back': () => clock.turn(-2 * DAY),
          '1 h back': () => clock.turn(-HOUR),
          '1 h on': () => clock.turn(HOUR),
          '2 days on': () => clock.turn(2 * DAY),
        }}
      />
    </>
  );
}
