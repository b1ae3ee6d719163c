import { useEffect, useEffectEvent } from 'react';

/** Calls back once `activity` has stayed the same for that long. */
export function useIdleTimer(afterMs: number, onIdle: () => void, activity?: unknown): void {
  const expire = useEffectEvent(onIdle);
  useEffect(() => {
    const timer = setTimeout(() => expire(), afterMs);
    return () => clearTimeout(timer);
  }, [afterMs, activity]);
}
