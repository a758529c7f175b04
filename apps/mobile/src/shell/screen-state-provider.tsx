import { ScreenFocusedContext } from '@earnstile/ui';
import { useIsFocused, useNavigation } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StateSourceContext, useStore, type StateSource } from '../store';

/**
 * Holds back `useApp` updates while the screen is unfocused or under the gate,
 * so that an answer does not re-render screens that are not visible.
 */
export function ScreenStateProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { state } = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const stateSource = useMemo<StateSource>(
    () => ({
      getState: state.getState,
      subscribe(listener) {
        const notifyIfVisible = (): void => {
          if (navigation.isFocused() && !state.getState().request) listener();
        };
        const unsubscribers = [
          state.subscribe(notifyIfVisible),
          navigation.addListener('focus', notifyIfVisible),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [state, navigation]
  );
  return (
    <StateSourceContext value={stateSource}>
      <ScreenFocusedContext value={isFocused}>{children}</ScreenFocusedContext>
    </StateSourceContext>
  );
}
