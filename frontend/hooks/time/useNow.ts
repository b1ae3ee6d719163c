import type { Instant } from '@prumo/core/time/units';
import { useEffect, useState } from 'react';
import { deviceClock } from '../../services/clock/device-clock';
import { useConnectivity } from '../../services/connectivity';

/** The corrected time, renewed as each whole second, minute or other step begins. */
export function useNow(everyMs: number): Instant {
  const [now, setNow] = useState(deviceClock.now);
  // Timers stand still in the background.
  const foreground = useConnectivity((connectivity) => connectivity.foreground);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const stepOf = (instant: Instant) => Math.floor(instant / everyMs);
    function tick() {
      clearTimeout(timer);
      const present = deviceClock.now();
      // Within a step nothing changes, so that mounting does not draw the screen twice.
      setNow((shown) => (stepOf(shown) === stepOf(present) ? shown : present));
      timer = setTimeout(tick, everyMs - (present % everyMs));
    }
    tick();
    const stopListening = deviceClock.onCorrection(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [everyMs, foreground]);
  return now;
}
