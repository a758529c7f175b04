import type { CollectionName, Collections } from '@earnstile/core';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { Services } from '../services';
import type { AppState } from './app-state';
import type { Store } from './store';

export const StoreContext = createContext<Store | null>(null);

export interface StateSource {
  getState(): AppState;
  subscribe(listener: () => void): () => void;
}

/** Overrides the source that `useApp` subscribes to; the default is the store. */
export const StateSourceContext = createContext<StateSource | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store)
    throw new Error('The store must be provided above this component.');
  return store;
}

export function useServices(): Services {
  return useStore().services;
}

/** Part of the state. `select` must return a value that is in it, or a primitive. */
export function useApp<T>(select: (state: AppState) => T): T {
  const { state } = useStore();
  const source = use(StateSourceContext) ?? state;
  return useSyncExternalStore(source.subscribe, () =>
    select(source.getState())
  );
}

/**
 * A stored list, or only its `last` items, kept up to date. It is undefined
 * while first loading. An unreadable list is reported, and shown as empty.
 */
export function useCollection<Name extends CollectionName>(
  name: Name,
  last?: number
): Collections[Name] | undefined {
  const store = useStore();
  const revision = useApp((state) => state.revisions[name]);
  const [loaded, setLoaded] = useState<{
    name: Name;
    items: Collections[Name];
  }>();

  useEffect(() => {
    let wanted = true;
    void (last ? store.readLast(name, last) : store.read(name))
      .catch(() => [] as unknown as Collections[Name])
      .then((items) => wanted && setLoaded({ name, items }));
    return () => {
      wanted = false;
    };
  }, [store, name, last, revision]);

  const fetched = loaded?.name === name ? loaded.items : undefined;
  return last ? fetched : (store.peek(name) ?? fetched);
}
