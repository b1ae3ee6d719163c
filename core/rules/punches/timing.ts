import { DAY_MS, MINUTE_MS, type Instant } from '../../time/units';

export const DUPLICATE_GUARD_MS = MINUTE_MS;

/** A device's time can be this far from the server's and mean nothing. */
export const ONLINE_MARGIN_MS = 2 * MINUTE_MS;

export const areDuplicates = (a: Instant, b: Instant): boolean =>
  Math.abs(a - b) < DUPLICATE_GUARD_MS;

export function timingEvents(at: Instant, receivedAt: Instant, clockJumped: boolean) {
  const delay = receivedAt - at;
  const events: ('offline' | 'clock_drift')[] = [];
  if (delay > ONLINE_MARGIN_MS) events.push('offline');
  if (delay > DAY_MS || delay < -ONLINE_MARGIN_MS || clockJumped) events.push('clock_drift');
  return events;
}
