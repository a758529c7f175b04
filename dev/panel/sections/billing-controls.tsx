import type { ReactNode } from 'react';
import { wakeEarnstile } from '../../phone/power';
import { remote } from '../../remote';
import { billing } from '../../services';
import { Actions } from '../actions';
import { Choice } from '../choice';

function stopRenewing(): void {
  billing.stopRenewing();
  wakeEarnstile();
}

export function BillingControls(): ReactNode {
  return (
    <>
      <Choice
        label="The store"
        state={billing.state}
        field="answer"
        options={{
          Grants: 'grants',
          Refuses: 'refuses',
          Cancels: 'cancels',
          Unreachable: 'unreachable',
        }}
      />
      <Actions
        label="Subscription"
        actions={{
          'Grant Pro': () => remote.grantPro('monthly'),
          'Stop renewing': stopRenewing,
          'Lapse now': remote.lapsePro,
          'Buy on another phone': () => billing.grant('yearly', true),
        }}
      />
    </>
  );
}
