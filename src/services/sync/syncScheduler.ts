/** Decides when a sync runs: one at a time, and with backoff after a failure. */
import type { Clock } from '../../platform/clock';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

export type SyncOutcome =
  | { next: 'idle' }
  /** Only an explicit request starts another sync. */
  | { next: 'pause' }
  | { next: 'retry'; minimumDelayMs: number };

export class SyncScheduler {
  isStopped = false;
  private request: 'explicit' | 'write' | null = null;
  private activeLoop: Promise<void> | null = null;
  private lastOutcome: SyncOutcome = { next: 'idle' };
  private failureCount = 0;
  private cancelRetry: (() => void) | null = null;
  private cancelThrottle: (() => void) | null = null;

  /** `attemptSync` must not reject. */
  constructor(
    private readonly clock: Clock,
    private readonly attemptSync: () => Promise<SyncOutcome>,
  ) {}

  /** Requests a sync whatever the last outcome. It still waits for a delay that the server set. */
  requestSync(): void {
    this.request = 'explicit';
    this.startLoop();
  }

  /** Requests a sync unless the last one failed: typing must not defeat the backoff. */
  requestSyncAfterWrite(): void {
    this.request ??= 'write';
    this.startLoop();
  }

  hasRequest(): boolean {
    return this.request !== null;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.activeLoop) await this.activeLoop;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
    this.cancelThrottle?.();
  }

  private canRun(): boolean {
    if (this.isStopped || this.cancelThrottle) return false;
    return this.request === 'explicit' || (this.hasRequest() && this.lastOutcome.next === 'idle');
  }

  private startLoop(): void {
    if (!this.activeLoop && this.canRun()) this.activeLoop = this.runLoop();
  }

  private async runLoop(): Promise<void> {
    do {
      this.request = null;
      this.cancelRetry?.();
      this.lastOutcome = await this.attemptSync();
      if (this.lastOutcome.next !== 'retry') {
        this.failureCount = 0;
      } else if (!this.isStopped) {
        this.scheduleRetry(this.lastOutcome.minimumDelayMs);
      }
    } while (this.canRun());
    this.activeLoop = null;
  }

  private scheduleRetry(minimumDelayMs: number): void {
    const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.cancelRetry = this.clock.startTimer(() => this.requestSync(), backoffMs);
    if (minimumDelayMs === 0) return;
    this.cancelThrottle = this.clock.startTimer(() => {
      this.cancelThrottle = null;
      this.startLoop();
    }, minimumDelayMs);
  }
}
