import type { ErrorLog } from '../../src/platform/errorLog';

export class FakeErrorLog implements ErrorLog {
  readonly errors: unknown[] = [];

  logError(error: unknown): void {
    this.errors.push(error);
  }
}
