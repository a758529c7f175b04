import type { KeyValue } from '@earnstile/mobile/src/services';
import type { StoreApi } from 'zustand/vanilla';
import type { Keep } from './keep';

interface Disk extends KeyValue {
  state: StoreApi<{ full: boolean }>;
}

/** The real storage, which refuses every write while it is switched to full. */
export function createDisk(keep: Keep, real: KeyValue): Disk {
  const state = keep('disk', { full: false });
  return {
    ...real,
    state,
    async set(key, value) {
      if (state.getState().full) throw new Error('The storage is full.');
      await real.set(key, value);
    },
  };
}
