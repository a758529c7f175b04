import { buf as crc32 } from 'crc-32';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { MAX_UNPACKED_BYTES } from '../limits';
import { Refused } from '../outcome';
import type { Pacer } from '../work';
import { Budget, Collector, pieces } from './budget';

/** Deflate expands at most about a thousandfold, so a piece gives 8 MB. */
const PIECE_BYTES = 8192;

/** A zip, of which only the entries asked for are unpacked. */
export class Archive {
  readonly budget = new Budget(MAX_UNPACKED_BYTES);
  private readonly sizes = new Map<string, number>();

  constructor(
    private readonly bytes: Uint8Array,
    private readonly pacer: Pacer
  ) {
    try {
      unzipSync(bytes, {
        filter: ({ name, originalSize }) => {
          this.sizes.set(name, originalSize);
          return false;
        },
      });
    } catch {
      // The directory comes last, so a zip without one has lost its end.
      throw new Refused(this.sizes.size === 0 ? 'cut-off' : 'damaged');
    }
  }

  has(name: string): boolean {
    return this.sizes.has(name);
  }

  async read(name: string, progress = 0): Promise<Uint8Array> {
    const bytes = (await this.readAll([name], progress)).get(name);
    if (!bytes || !this.hasChecksumOf(bytes)) throw new Refused('damaged');
    return bytes;
  }

  /**
   * Those of the entries that exist. They are streamed, because the sizes that
   * a zip states can be false.
   */
  async readAll(
    names: readonly string[],
    progress: number
  ): Promise<Map<string, Uint8Array>> {
    const requested = new Set(names.filter((name) => this.has(name)));
    const found = new Map<string, Uint8Array>();
    const stream = new Unzip((entry) => {
      if (!requested.has(entry.name)) return;
      const output = new Collector(this.budget);
      entry.ondata = (error, chunk, isLast) => {
        if (error) throw error;
        output.take(chunk);
        if (isLast) found.set(entry.name, output.bytes());
      };
      entry.start();
    });
    stream.register(UnzipInflate);

    await this.pacer.each(
      pieces(this.bytes, PIECE_BYTES),
      progress,
      (piece) => {
        if (found.size < requested.size) stream.push(piece);
      }
    );
    for (const name of requested) {
      if (found.get(name)?.length !== this.sizes.get(name)) {
        throw new Refused('damaged');
      }
    }
    return found;
  }

  /**
   * fflate neither verifies nor exposes an entry's CRC-32. The zip's central
   * directory, at its end, contains that value if the entry is intact.
   */
  private hasChecksumOf(entry: Uint8Array): boolean {
    const checksum = crc32(entry);
    const { buffer, byteOffset, length } = this.bytes;
    const view = new DataView(buffer, byteOffset, length);
    for (let offset = length - 4; offset >= 0; offset -= 1) {
      if (view.getInt32(offset, true) === checksum) return true;
    }
    return false;
  }
}
