import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValue } from '../services';

const DATABASE = 'earnstile';
const table = createStore(DATABASE, 'keys');

/** IndexedDB, because localStorage is too small for real decks. */
export const keyValue: KeyValue = {
  get: async (key) => (await get<string>(key, table)) ?? null,
  set: (key, value) => set(key, value, table),
  remove: (names) => delMany(names, table),
  keys: () => keys<string>(table),
  exclusive: async (work) => await navigator.locks.request(DATABASE, work),
};
