import { reasonFor, Refused, type Outcome } from './outcome';

export interface Work {
  signal?: AbortSignal;
  /** From 0 to 1, for this one call. */
  onProgress?: (fraction: number) => void;
}

/** How long the thread is held before the screen gets a turn. */
const SLICE_MS = 16;
const ITEMS_BETWEEN_CLOCK_READS = 8;

/** Cuts long work into slices, reports progress and notices a cancellation. */
export class Pacer {
  private restedAt = performance.now();
  private done = 0;

  constructor(private readonly work: Work) {}

  /** Visits the items while progress moves on to `until`. */
  async each<Item>(
    items: readonly Item[],
    until: number,
    visit: (item: Item, index: number) => void
  ): Promise<void> {
    const from = this.done;
    for (let next = 0; next < items.length;) {
      next = this.visitSlice(items, next, visit);
      await this.reach(from + ((until - from) * next) / items.length);
    }
  }

  /** Notes how far the work is, and rests if the slice is used up. */
  async reach(fraction = this.done): Promise<void> {
    this.done = Math.max(this.done, fraction);
    if (this.isDue()) {
      this.work.onProgress?.(this.done);
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.restedAt = performance.now();
    }
    if (this.work.signal?.aborted) throw new Refused('cancelled');
  }

  private isDue(): boolean {
    return performance.now() - this.restedAt >= SLICE_MS;
  }

  private visitSlice<Item>(
    items: readonly Item[],
    start: number,
    visit: (item: Item, index: number) => void
  ): number {
    let index = start;
    while (index < items.length) {
      visit(items[index] as Item, index);
      index += 1;
      if (index % ITEMS_BETWEEN_CLOCK_READS === 0 && this.isDue()) break;
    }
    return index;
  }
}

/** Runs a paced job, and turns whatever it throws into a refusal. */
export async function attempt<Value>(
  work: Work,
  job: (pacer: Pacer) => Promise<Value>
): Promise<Outcome<Value>> {
  const pacer = new Pacer(work);
  try {
    await pacer.reach(0);
    const value = await job(pacer);
    await pacer.reach(1);
    work.onProgress?.(1);
    return { ok: true, ...value };
  } catch (error) {
    return { ok: false, reason: reasonFor(error) };
  }
}
