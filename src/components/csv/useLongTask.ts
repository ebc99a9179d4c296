import { useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '../../services/csv/progress';
import { useAction } from '../useAction';

export interface LongTask {
  /** From 0 to 1 while a task runs, and otherwise `null`. */
  progress: number | null;
  runTask: (task: (options: ProgressOptions) => Promise<void>) => void;
  cancelTask: () => void;
}

/** Runs work that reports progress and can be cancelled. Leaving the screen cancels it. */
export function useLongTask(): LongTask {
  const { runAction } = useAction();
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress,
    cancelTask: () => controller.current?.abort(),
    runTask: (task) =>
      runAction(async () => {
        controller.current = new AbortController();
        const { signal } = controller.current;
        setProgress(0);
        try {
          await task({ signal, onProgress: setProgress });
        } catch (error) {
          if (!signal.aborted) throw error;
        } finally {
          setProgress(null);
        }
      }),
  };
}
