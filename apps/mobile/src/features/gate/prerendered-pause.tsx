import { Activity, useState, type ReactNode } from 'react';
import { PauseScreen } from './pause-screen';

interface PrerenderedPauseProps {
  /** The request to show the pause for, or null to hide it. */
  requestId: string | null;
  onContinue: () => void;
}

/**
 * Keeps a new `PauseScreen` rendered but hidden, so that a request only has to
 * reveal it. `Activity` holds back its effects, and so its timer, until then.
 */
export function PrerenderedPause({
  requestId,
  onContinue,
}: PrerenderedPauseProps): ReactNode {
  const [previousRequestId, setPreviousRequestId] = useState(requestId);
  const [endedPauseCount, setEndedPauseCount] = useState(0);
  if (requestId !== previousRequestId) {
    setPreviousRequestId(requestId);
    if (previousRequestId !== null) setEndedPauseCount(endedPauseCount + 1);
  }
  return (
    <Activity
      key={endedPauseCount}
      mode={requestId === null ? 'hidden' : 'visible'}
    >
      <PauseScreen onContinue={onContinue} />
    </Activity>
  );
}
