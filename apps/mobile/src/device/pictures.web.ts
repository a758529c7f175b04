import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { Pictures } from '../services';

const table = createStore('earnstile-pictures', 'pictures');
const addresses = new Map<string, string>();

function forget(name: string): void {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

async function read(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(name, table)) ?? null;
}

export const pictures: Pictures = {
  read,
  write(name, bytes) {
    forget(name);
    // A view would be stored with the whole buffer behind it.
    return set(name, bytes.slice(), table);
  },
  async uri(name) {
    if (!addresses.has(name)) {
      const bytes = await read(name);
      const type = name.endsWith('.svg') ? 'image/svg+xml' : '';
      if (bytes)
        addresses.set(name, URL.createObjectURL(new Blob([bytes], { type })));
    }
    return addresses.get(name) ?? null;
  },
  names: () => keys<string>(table),
  remove(names) {
    names.forEach(forget);
    return delMany(names, table);
  },
};
