import { decideGate, type GateDecision } from '@earnstile/core';
import { NightScreen } from '@earnstile/ui';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { GateRequest } from '../../services';
import { CloseBar } from '../../shell/close-bar';
import { useAndroidBack } from '../../shell/use-android-back';
import { useApp, useStore } from '../../store';
import { FocusCountdown } from '../focus/focus-countdown';
import { leave, turnBack } from './actions';
import { LimitScreen } from './limit-screen';
import { OpeningScreen } from './opening-screen';
import { PrerenderedPause } from './prerendered-pause';
import { ShutGate } from './shut-gate';

interface GateScreenProps {
  request: GateRequest;
  decision: GateDecision;
  isPaused: boolean;
}

function GateScreen({
  request,
  decision,
  isPaused,
}: GateScreenProps): ReactNode {
  const store = useStore();
  const onLeave = (): void => void leave(store, request);

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(() => (isPaused ? void turnBack(store, request) : onLeave()));

  switch (decision.kind) {
    case 'open':
      return <OpeningScreen request={request} onLeave={onLeave} />;
    case 'focus':
      return (
        <NightScreen
          testID="gate-focus"
          header={<CloseBar onClose={onLeave} />}
        >
          <FocusCountdown focus={decision.focus} />
        </NightScreen>
      );
    case 'limit':
      return (
        <LimitScreen request={request} decision={decision} onLeave={onLeave} />
      );
    case 'shut':
      return (
        <ShutGate
          request={request}
          decision={decision}
          isPaused={isPaused}
          onLeave={onLeave}
        />
      );
  }
}

/** Shows the screen for the current gate request and follows its decision. */
export function GateOverlay(): ReactNode {
  const { state } = useStore();
  const request = useApp((appState) => appState.request);
  const decision = useApp(
    useShallow((appState) => request && decideGate(appState, request.target))
  );
  const [continuedRequestId, setContinuedRequestId] = useState<string>();
  const endPause = useCallback(
    () => setContinuedRequestId(state.getState().request?.id),
    [state]
  );
  const isPaused =
    decision?.kind === 'shut' && request?.id !== continuedRequestId;

  return (
    <>
      <PrerenderedPause
        requestId={request && isPaused ? request.id : null}
        onContinue={endPause}
      />
      {request && decision && (
        <GateScreen
          key={request.id}
          request={request}
          decision={decision}
          isPaused={isPaused}
        />
      )}
    </>
  );
}
