import seedrandom from 'seedrandom';
import type { Clock, KeyValue, Pictures, Services } from '../src/services';
import { Store } from '../src/store/store';

export class MemoryKeyValue implements KeyValue {
  /** Writes and removals so far. */
  writes = 0;
  /** From this write on, storage fails, as if the app had been killed. */
  cutAt = Infinity;
  bytesWritten = 0;

  constructor(readonly data = new Map<string, string>()) {}

  async get(key: string) {
    return this.data.get(key) ?? null;
  }

  async set(key: string, value: string) {
    this.count();
    this.bytesWritten += Buffer.byteLength(value);
    this.data.set(key, value);
  }

  async remove(keys: string[]) {
    this.count();
    keys.forEach((key) => this.data.delete(key));
  }

  async keys() {
    return [...this.data.keys()];
  }

  private count() {
    if (this.writes >= this.cutAt) throw new Error('Storage was cut.');
    this.writes += 1;
  }
}

export function memoryPictures(
  files = new Map<string, Uint8Array>()
): Pictures {
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name) ?? null,
    uri: async (name) => (files.has(name) ? `file:///${name}` : null),
    names: async () => [...files.keys()],
    remove: async (names) => names.forEach((name) => files.delete(name)),
  };
}

/** Stands still until a test moves `at`. It starts on a Thursday noon. */
export class TestClock implements Clock {
  constructor(public at = new Date(2027, 0, 7, 12).getTime()) {}

  read() {
    return { at: this.at };
  }

  subscribe() {
    return () => undefined;
  }
}

export type TestServices = Services & {
  keyValue: MemoryKeyValue;
  clock: TestClock;
};

export function testServices(given: Partial<TestServices> = {}): TestServices {
  return {
    clock: new TestClock(),
    keyValue: new MemoryKeyValue(),
    pictures: memoryPictures(),
    sharing: {
      shareText: async () => 'shared',
      shareFile: async () => 'shared',
      linkBase: () => 'earnstile://',
    },
    connectivity: { isOnline: async () => true },
    random: seedrandom('test'),
    ...given,
  };
}

let ids = 0;

export function openStore(services: Services = testServices()) {
  return Store.open(services, () => String((ids += 1)).padStart(15, '0'));
}
