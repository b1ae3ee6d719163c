import { ONLINE_MARGIN_MS } from '@prumo/core/rules/punches/timing';
import { DAY_MS, MINUTE_MS, type Instant } from '@prumo/core/time/units';

/** What the clock remembers between runs of the app. A spell is the time between two answers. */
export interface ClockMemory {
  /** The server's time less the device's. */
  offsetMs: number;
  /** The earliest that the device's clock can honestly read. */
  earliestReading: Instant;
  wentBack: boolean;
  /** The server's time when it last answered, which also names the present spell. */
  heardAt: Instant;
  /** What the clock has gained on the timer in this spell: asleep, closed, or by being set forward. */
  unwatchedMs: number;
  /** The spells in which the clock turned out to have been moved. */
  movedSpells: Instant[];
}

export const BLANK_MEMORY: ClockMemory = {
  offsetMs: 0,
  earliestReading: 0,
  wentBack: false,
  heardAt: 0,
  unwatchedMs: 0,
  movedSpells: [],
};

/** Devices nudge their own clocks by a few seconds. */
export const HARMLESS_STEP_MS = MINUTE_MS;

const MOST_SPELLS_KEPT = 100;

const withSpellMoved = (memory: ClockMemory): ClockMemory =>
  memory.wentBack
    ? memory
    : { ...memory, movedSpells: [...memory.movedSpells, memory.heardAt].slice(-MOST_SPELLS_KEPT) };

/** `elapsedMs` is what the timer has counted since the reading before. */
export function afterReading(
  memory: ClockMemory,
  reading: Instant,
  elapsedMs: number,
): ClockMemory {
  const earliest = memory.earliestReading + elapsedMs;
  // A flat battery can put a clock back by years, and the server would refuse or bury such punches.
  // Time then goes on from where it stopped, and what was stamped before stands.
  if (reading + memory.offsetMs < memory.heardAt - DAY_MS) {
    const offsetMs = memory.offsetMs + Math.round(earliest - reading);
    return { ...memory, offsetMs, earliestReading: reading, wentBack: true };
  }
  if (reading < earliest - HARMLESS_STEP_MS) {
    return { ...withSpellMoved(memory), earliestReading: earliest, wentBack: true };
  }
  return {
    ...memory,
    earliestReading: Math.max(earliest, reading),
    unwatchedMs: memory.unwatchedMs + Math.max(0, reading - earliest),
  };
}

/**
 * Sleep leaves a clock's offset as it was, and setting the clock does not. The server read its own
 * at some moment between the device's `askedAt` and `answeredAt`.
 */
export function afterComparing(
  memory: ClockMemory,
  serverNow: Instant,
  askedAt: Instant,
  answeredAt: Instant,
): ClockMemory {
  const expected = serverNow - memory.offsetMs;
  const agrees = expected > askedAt - ONLINE_MARGIN_MS && expected < answeredAt + ONLINE_MARGIN_MS;
  return agrees ? memory : withSpellMoved(memory);
}
