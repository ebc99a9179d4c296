import type { NetworkMonitor } from '../../src/platform/networkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<() => void>();

  subscribeToReconnection(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  reconnect(): void {
    for (const listener of this.listeners) listener();
  }
}
