import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Timestamp } from '../domain/entities';
import { useAppContext } from './appContext';

const MINUTE_MS = 60_000;

const CurrentTimeContext = createContext<Timestamp | null>(null);

/** Reads the clock just after each full minute, and on return to the foreground. */
export function CurrentTimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, appLifecycle } = useAppContext();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const cancelTimer = clock.startTimer(updateNow, MINUTE_MS - (now % MINUTE_MS) + 1);
    const unsubscribe = appLifecycle.subscribeToForeground(updateNow);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, appLifecycle, now]);

  return <CurrentTimeContext value={now}>{children}</CurrentTimeContext>;
}

/** Returns the current time to within a minute, and renders again when it advances. */
export function useNow(): Timestamp {
  const now = use(CurrentTimeContext);
  if (now === null) throw new Error('useNow requires a CurrentTimeProvider');
  return now;
}
