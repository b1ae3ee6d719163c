import { tzOffset } from '@date-fns/tz/tzOffset';
import { dateOfDayNumber, dayNumberOf } from './calendar';
import { formatDuration, minuteOfDay, timeOfMinute } from './minutes';
import { DAY_MS, MINUTE_MS } from './units';
import type { Instant, LocalDate, LocalTime, Minutes, Zone } from './units';

/** A fixed offset is read here, as phones' `Intl` differs by system in what it makes of one. */
function lookUpOffset(zone: Zone, instant: Instant): Minutes {
  if (zone.startsWith('+')) return minuteOfDay(zone.slice(1));
  if (zone.startsWith('-')) return -minuteOfDay(zone.slice(1));
  return tzOffset(zone, new Date(instant));
}

/** Per zone and UTC day; null on the rare day when the offset changes. */
const steadyOffsets = new Map<Zone, Map<number, Minutes | null>>();

function steadyOffsetOn(utcDay: number, zone: Zone): Minutes | null {
  let offsets = steadyOffsets.get(zone);
  if (!offsets) steadyOffsets.set(zone, (offsets = new Map<number, Minutes | null>()));
  let offset = offsets.get(utcDay);
  if (offset === undefined) {
    const atStart = lookUpOffset(zone, utcDay * DAY_MS);
    offset = atStart === lookUpOffset(zone, (utcDay + 1) * DAY_MS) ? atStart : null;
    offsets.set(utcDay, offset);
  }
  return offset;
}

/** A day's times are asked about one after another. */
const lastAsked = { zone: '', utcDay: 0, offset: null as Minutes | null };

/** Minutes ahead of UTC. Asking the zone rules per punch would dominate a month's settling. */
export function offsetAt(instant: Instant, zone: Zone): Minutes {
  const utcDay = Math.floor(instant / DAY_MS);
  if (utcDay !== lastAsked.utcDay || zone !== lastAsked.zone) {
    lastAsked.offset = steadyOffsetOn(utcDay, zone);
    lastAsked.utcDay = utcDay;
    lastAsked.zone = zone;
  }
  return lastAsked.offset ?? lookUpOffset(zone, instant);
}

/** The offset as `-03:00`, which is itself a zone. */
export function fixedOffsetAt(instant: Instant, zone: Zone): Zone {
  const offset = offsetAt(instant, zone);
  return `${offset < 0 ? '-' : '+'}${formatDuration(offset)}`;
}

const wallClockMs = (instant: Instant, zone: Zone) => instant + offsetAt(instant, zone) * MINUTE_MS;

export const localDateOf = (instant: Instant, zone: Zone): LocalDate =>
  dateOfDayNumber(Math.floor(wallClockMs(instant, zone) / DAY_MS));

/** Seconds are cut off, never rounded. */
export const localTimeOf = (instant: Instant, zone: Zone): LocalTime =>
  timeOfMinute(Math.floor(wallClockMs(instant, zone) / MINUTE_MS));

/** `08:03:59`. */
export const localTimeWithSecondsOf = (instant: Instant, zone: Zone): string =>
  new Date(wallClockMs(instant, zone)).toISOString().slice(11, 19);

export function instantOf(date: LocalDate, time: LocalTime, zone: Zone): Instant {
  const wallClock = dayNumberOf(date) * DAY_MS + minuteOfDay(time) * MINUTE_MS;
  const guess = wallClock - offsetAt(wallClock, zone) * MINUTE_MS;
  return wallClock - offsetAt(guess, zone) * MINUTE_MS;
}

/** The one spelling of an instant in answers and hashes: UTC, with milliseconds. */
export const isoOf = (instant: Instant): string => new Date(instant).toISOString();
