import { decideGate } from '@earnstile/core';
import { NightScreen } from '@earnstile/ui';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { GateRequest } from '../../services';
import { CloseBar } from '../../shell/close-bar';
import { useApp, useStore } from '../../store';
import { FocusCountdown } from '../focus/focus-countdown';
import { leave } from './actions';
import { LimitScreen } from './limit-screen';
import { OpeningScreen } from './opening-screen';
import { ShutGate } from './shut-gate';

/** Follows the gate's decision as it changes, whichever step is showing. */
function Gate({ request }: { request: GateRequest }): ReactNode {
  const store = useStore();
  const decision = useApp(
    useShallow((state) => decideGate(state, request.target))
  );
  const onLeave = (): void => void leave(store, request);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const backSubscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        void leave(store, request);
        return true;
      }
    );
    return () => backSubscription.remove();
  }, [store, request]);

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
        <ShutGate request={request} decision={decision} onLeave={onLeave} />
      );
  }
}

export function GateOverlay(): ReactNode {
  const request = useApp((state) => state.request);
  return request && <Gate key={request.id} request={request} />;
}
