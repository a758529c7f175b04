import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { dayOf, timeOf } from '../../phone/use-now';
import { notifier } from '../../services';
import { Choice } from '../choice';

export function NoticeControls(): ReactNode {
  const { scheduled } = useStore(notifier.state);
  return (
    <>
      <Choice
        label="Asking to notify is"
        state={notifier.state}
        field="grants"
        options={{ Allowed: true, Refused: false }}
      />
      <ul className="notices" aria-label="Scheduled notices">
        {scheduled.map(({ id, at, text }) => (
          <li key={id}>
            <b>
              {dayOf(at)}, {timeOf(at)}
            </b>
            {text}
          </li>
        ))}
        {scheduled.length === 0 && (
          <li>None is scheduled. Delivered ones are on the lock screen.</li>
        )}
      </ul>
    </>
  );
}
