import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { Budget, Collector, pieces } from '../unpack/budget';
import type { Pacer } from '../work';
import { isPictureEntry } from './layout';

/** Constant, because a zip cannot represent every date of a device's clock. */
const ENTRY_DATE = '2000-01-01T12:00:00';
const CHUNK_BYTES = 64 * 1024;

/** Zips `entries` in order, yielding through `pacer`. Pictures are not deflated. */
export async function createZip(
  entries: Record<string, Uint8Array>,
  pacer: Pacer
): Promise<Uint8Array> {
  const output = new Collector(new Budget(Infinity));
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.take(chunk);
  });
  for (const [name, bytes] of Object.entries(entries)) {
    const stream = isPictureEntry(name)
      ? new ZipPassThrough(name)
      : new ZipDeflate(name, { level: 1 });
    stream.mtime = ENTRY_DATE;
    zip.add(stream);
    for (const chunk of pieces(bytes, CHUNK_BYTES)) {
      stream.push(chunk);
      await pacer.reach();
    }
    stream.push(new Uint8Array(), true);
  }
  zip.end();
  return output.bytes();
}
