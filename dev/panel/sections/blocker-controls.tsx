import type { ReactNode } from 'react';
import { blocker } from '../../services';
import { Choice } from '../choice';

export function BlockerControls(): ReactNode {
  return (
    <>
      <Choice
        label="Asking to block is"
        state={blocker.state}
        field="grants"
        options={{ Allowed: true, Refused: false }}
      />
      <Choice
        label="The permission is now"
        state={blocker.state}
        field="status"
        options={{
          'Not asked': 'not-asked',
          Active: 'active',
          Withdrawn: 'denied',
          Stalled: 'stalled',
        }}
      />
      <Choice
        label="After a ticket, the target opens"
        state={blocker.state}
        field="reopens"
        options={{ 'By itself': true, 'By hand': false }}
      />
    </>
  );
}
