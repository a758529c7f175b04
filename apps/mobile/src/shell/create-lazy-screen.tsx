import { Loading } from '@earnstile/ui';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import type * as LazyScreens from './lazy-screens';
import { useLoaded } from './use-loaded';

type ScreenName = Exclude<keyof typeof LazyScreens, 'GestureHandlerRootView'>;

let cachedScreens: typeof LazyScreens | undefined;

export async function loadLazyScreens(): Promise<typeof LazyScreens> {
  cachedScreens ??= await import('./lazy-screens');
  return cachedScreens;
}

/**
 * Returns a component that renders `screenName` once its module has loaded.
 * `React.lazy` is not used, because Suspense delays its content by up to 300 ms.
 */
export function createLazyScreen(screenName: ScreenName): ComponentType {
  return function LazyScreen(): ReactNode {
    const screens = useLoaded(loadLazyScreens) ?? cachedScreens;
    return useMemo(() => {
      if (!screens) return <Loading />;
      const Screen = screens[screenName];
      return (
        <screens.GestureHandlerRootView>
          <Screen />
        </screens.GestureHandlerRootView>
      );
    }, [screens]);
  };
}
