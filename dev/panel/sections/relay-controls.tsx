import type { ReactNode } from 'react';
import { connectivity, relay, services } from '../../services';
import { Choice } from '../choice';

export function RelayControls(): ReactNode {
  return (
    <>
      <Choice
        label="Flight mode"
        state={connectivity.state}
        field="flightMode"
        options={{ Off: false, On: true }}
      />
      {services.relay === relay && (
        <Choice
          label="The relay"
          state={relay.state}
          field="behaviour"
          options={{
            Answers: 'answers',
            Fails: 'fails',
            'Times out': 'times-out',
            Refuses: 'refuses',
          }}
        />
      )}
    </>
  );
}
