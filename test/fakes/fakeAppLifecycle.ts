import type { AppLifecycle } from '../../src/platform/appLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enterForeground(): void {
    for (const listener of this.listeners) listener();
  }
}
