import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import {
  memo,
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { linkBlocker } from '../features/gate/blocker-link';
import type { Services } from '../services';
import { Store, StoreContext, useApp } from '../store';
import { UnreadableData } from '../store/storage/commit-record';
import { loadLazyScreens } from './create-lazy-screen';
import { Presentation } from './presentation';
import { UnreadableScreen } from './unreadable-screen';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

interface EarnstileProps {
  services: Services;
  routes: Routes;
}

/** 60 random bits: ids are stored by the thousand, so a whole UUID is a waste. */
export const newId = (): string => randomUUID().replaceAll('-', '').slice(-15);

/** Rendering `ExpoRoot` again would remount every screen and reset its state. */
const MemoizedExpoRoot = memo(ExpoRoot);

function AppRouter({ routes }: { routes: Routes }): ReactNode {
  const { uiLanguage, appearance } = useApp((state) => state.profile.settings);
  return (
    <Presentation uiLanguage={uiLanguage} appearance={appearance}>
      <MemoizedExpoRoot context={routes} />
    </Presentation>
  );
}

/** The whole app. An entry hands it its services and its routes. */
export function Earnstile({ services, routes }: EarnstileProps): ReactNode {
  const [opened, setOpened] = useState<Store | UnreadableData>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    // Preloads the gate. On failure the gate loads it again and reports the error.
    if (services.blocker) loadLazyScreens().catch(() => undefined);
  }, [services]);

  useEffect(() => {
    let isCurrent = true;
    let unsubscribers: (() => void)[] = [];
    Store.open(services, newId).then(
      (store) => {
        if (!isCurrent) return;
        unsubscribers = [
          services.clock.subscribe(() => void store.tick()),
          linkBlocker(store),
        ];
        // Saves what happened while the app was closed, such as a day ending.
        void store.tick();
        setOpened(store);
      },
      (error: unknown) => setOpened(UnreadableData.from(error))
    );
    return () => {
      isCurrent = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [services, attempt]);

  if (!opened) return null;
  if (opened instanceof Store) {
    return (
      <StoreContext value={opened}>
        <AppRouter routes={routes} />
      </StoreContext>
    );
  }
  return (
    <Presentation uiLanguage={null} appearance="system">
      <UnreadableScreen
        reason={opened.reason}
        services={services}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </Presentation>
  );
}
