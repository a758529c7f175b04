import { createStore, type StoreApi } from 'zustand/vanilla';

export const HOME_SCREEN = 'home-screen';
export const LOCK_SCREEN = 'lock-screen';

/** What the phone shows. In memory only, so that no address is ever stored. */
export type Foreground = StoreApi<{
  /** An app's id, the home screen or the lock screen. */
  front: string;
  /** The page that the browser has open. */
  address: string | null;
}>;

export function createForeground(front: string): Foreground {
  return createStore<ReturnType<Foreground['getState']>>(() => ({
    front,
    address: null,
  }));
}
