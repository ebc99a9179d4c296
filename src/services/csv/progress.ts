/** Progress, cancellation and cooperative scheduling for long work on the JavaScript thread. */
import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';

/** How long the work may hold the thread before the user interface gets a turn. */
const TIME_SLICE_MS = 25;
const ITEMS_PER_CHECKPOINT = 50;
const BATCH_SIZE = 500;

export interface ProgressOptions {
  /** Aborting makes the operation reject with `signal.reason`, with nothing written. */
  signal?: AbortSignal;
  /** Receives an increasing fraction from 0 to 1, at most once for each percent. */
  onProgress?: (fraction: number) => void;
}

/** Covers the range of an operation from the fraction `start` to the fraction `end`. */
export class Progress {
  constructor(
    private readonly options: ProgressOptions,
    private readonly start = 0,
    private readonly end = 1,
    private readonly state = { reportedPercent: -1, resumedAt: performance.now() },
  ) {}

  /** Returns the sub-range between two fractions of this range. */
  slice(start: number, end: number): Progress {
    return new Progress(this.options, this.scale(start), this.scale(end), this.state);
  }

  /** Returns sub-range number `index` of `count` equal ones. */
  getStep(index: number, count: number): Progress {
    return this.slice(index / count, (index + 1) / count);
  }

  /** Reports `fraction`, yields if the time slice is used up, and throws if aborted. */
  async report(fraction: number): Promise<void> {
    const percent = Math.round(this.scale(fraction) * 100);
    if (percent > this.state.reportedPercent) {
      this.state.reportedPercent = percent;
      this.options.onProgress?.(percent / 100);
    }
    if (performance.now() - this.state.resumedAt > TIME_SLICE_MS) {
      await delay(0);
      this.state.resumedAt = performance.now();
    }
    this.options.signal?.throwIfAborted();
  }

  async forEach<Item>(
    items: readonly Item[],
    visit: (item: Item, index: number) => void,
  ): Promise<void> {
    for (const [index, item] of items.entries()) {
      if (index % ITEMS_PER_CHECKPOINT === 0) await this.report(index / items.length);
      visit(item, index);
    }
    await this.report(1);
  }

  async forEachBatch<Item>(
    items: readonly Item[],
    visit: (batch: Item[]) => Promise<void> | void,
  ): Promise<void> {
    for (const [index, batch] of chunk(items, BATCH_SIZE).entries()) {
      await visit(batch);
      await this.report((index * BATCH_SIZE + batch.length) / items.length);
    }
  }

  private scale(fraction: number): number {
    return this.start + fraction * (this.end - this.start);
  }
}
