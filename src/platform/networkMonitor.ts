export interface NetworkMonitor {
  /** Calls `listener` each time the device gains a network connection. Returns the unsubscriber. */
  subscribeToReconnection(listener: () => void): () => void;
}
