import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Gives a stand-in state that outlives the app, as a phone's own does. */
export type Keep = <State extends object>(
  name: string,
  initial: State
) => StoreApi<State>;

const resets: (() => void)[] = [];

/** In localStorage, so that it survives a reload of the page. */
export const keep: Keep = (name, initial) => {
  const state = createStore(
    persist(() => initial, { name: `pretend-phone:${name}` })
  );
  resets.push(() => state.setState(initial, true));
  return state;
};

export function forgetAllKept(): void {
  resets.forEach((reset) => reset());
}
