import { addDays } from '../../time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/units';
import type { Instant, LocalDate, Zone } from '../../time/units';
import { instantOf } from '../../time/zone';
import { spansOf } from '../hours/plan/shift-times';
import type { DayTimes } from '../schedules/shift-definition';

export const DUPLICATE_GUARD_MS = MINUTE_MS;

const ONLINE_MARGIN_MS = 2 * MINUTE_MS;
const OVERTIME_MARGIN_MS = 4 * HOUR_MS;

export const areDuplicates = (a: Instant, b: Instant): boolean =>
  Math.abs(a - b) < DUPLICATE_GUARD_MS;

export function timingEvents(at: Instant, receivedAt: Instant, clockWentBack: boolean) {
  const delay = receivedAt - at;
  const events: ('offline' | 'clock_drift')[] = [];
  if (delay > ONLINE_MARGIN_MS) events.push('offline');
  if (delay > DAY_MS || delay < -ONLINE_MARGIN_MS || clockWentBack) events.push('clock_drift');
  return events;
}

/** A leaver's last shift, or its overtime, can end on the morning after the last day. */
export function endOfLastDay(lastDay: LocalDate, shift: DayTimes | null, zone: Zone): Instant {
  const planned = shift ? spansOf(shift, lastDay, zone) : [];
  const midnight = instantOf(addDays(lastDay, 1), '00:00', zone);
  return Math.max(midnight, ...planned.map(({ end }) => end + OVERTIME_MARGIN_MS));
}
