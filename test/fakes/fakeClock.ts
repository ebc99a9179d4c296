import type { Timestamp } from '../../src/domain/entities';
import type { Clock } from '../../src/platform/clock';

interface Timer {
  fireAt: Timestamp;
  callback: () => void;
}

/** A clock that changes only through `advanceBy` and `setTime`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private currentTime: Timestamp) {}

  now(): Timestamp {
    return this.currentTime;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { fireAt: this.currentTime + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceBy(durationMs: number): void {
    this.setTime(this.currentTime + durationMs);
  }

  /** Jumps to `time`, then fires each timer that is due, as a device does after sleeping. */
  setTime(time: Timestamp): void {
    this.currentTime = time;
    const dueTimers = [...this.timers].filter((timer) => timer.fireAt <= time);
    for (const timer of dueTimers.sort((left, right) => left.fireAt - right.fireAt)) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }
}
