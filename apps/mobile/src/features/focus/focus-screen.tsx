import { useState, type ReactNode } from 'react';
import { useApp } from '../../store';
import { FocusDone } from './focus-done';
import { FocusRunning } from './focus-running';
import { FocusSetup } from './focus-setup';

export function FocusScreen(): ReactNode {
  const focus = useApp((state) => state.profile.focus);
  const [watchedId, setWatchedId] = useState<string>();

  if (focus?.state === 'running') {
    if (watchedId !== focus.id) setWatchedId(focus.id);
    return <FocusRunning focus={focus} />;
  }
  if (focus?.state === 'done' && focus.id === watchedId) {
    return <FocusDone focus={focus} onAgain={() => setWatchedId(undefined)} />;
  }
  return <FocusSetup />;
}
