import { Refused } from '../outcome';

/** How many more bytes a file or a link may unpack to. */
export class Budget {
  constructor(private left: number) {}

  spend(bytes: number): void {
    this.left -= bytes;
    if (this.left < 0) throw new Refused('unpacks-too-big');
  }
}

/** Gathers a decompressor's output, and stops it when the budget is spent. */
export class Collector {
  private readonly chunks: Uint8Array[] = [];
  private length = 0;

  constructor(private readonly budget: Budget) {}

  readonly take = (chunk: Uint8Array): void => {
    this.budget.spend(chunk.length);
    this.chunks.push(chunk);
    this.length += chunk.length;
  };

  bytes(): Uint8Array {
    const whole = new Uint8Array(this.length);
    let at = 0;
    for (const chunk of this.chunks) {
      whole.set(chunk, at);
      at += chunk.length;
    }
    return whole;
  }
}

/** Input is fed in pieces so that no single step can produce much. */
export function pieces(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size)
  );
}
