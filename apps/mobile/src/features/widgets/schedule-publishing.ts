import {
  getHourStart,
  runningFocus,
  SECOND,
  type Instant,
} from '@earnstile/core';
import type { AppState, Store } from '../../store';

export const PUBLISH_DELAY = SECOND;

/** A round counts as being played for this long after its last answer. */
export const ROUND_IDLE_TIMEOUT = 30 * SECOND;

function isLearnerBusy({ request, profile, now }: AppState): boolean {
  return (
    request !== null ||
    profile.rounds.some(({ touchedAt }) => now - touchedAt < ROUND_IDLE_TIMEOUT)
  );
}

/** Serialises what a snapshot depends on, with the clock reduced to its hour. */
function serializeInputs({ profile, revisions }: AppState): string {
  const { clock, ...savedFields } = profile;
  return JSON.stringify([savedFields, revisions, getHourStart(clock.at)]);
}

function getFocusEnd({ profile }: AppState): Instant | undefined {
  return runningFocus(profile)?.endsAt;
}

/**
 * Calls `publish` once the store has been unchanged for `PUBLISH_DELAY`, and
 * neither the gate nor a round is in use. Returns the function that stops it.
 */
export function schedulePublishing(
  { state }: Store,
  publish: () => void
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (isLearnerBusy(state.getState())) restartTimer();
      else publish();
    }, PUBLISH_DELAY);
  }

  const unsubscribe = state.subscribe((current, previous) => {
    if (current.profile === previous.profile) return;
    // iOS starts a Live Activity only while the app is in the foreground.
    if (getFocusEnd(current) !== getFocusEnd(previous)) publish();
    else if (
      isLearnerBusy(current) ||
      serializeInputs(current) !== serializeInputs(previous)
    )
      restartTimer();
  });
  restartTimer();

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
