export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}
