import { DAY_MS, MINUTE_MS, SECOND_MS, type Instant } from '@prumo/core/time/units';

/** What the clock remembers between runs of the app. */
export interface ClockMemory {
  /** The server's time less the device's. */
  offsetMs: number;
  /** The earliest that the device's clock can honestly read. */
  earliestReading: Instant;
  wentBack: boolean;
  /** The server's time when it last answered. */
  heardAt: Instant;
}

interface ClockSources {
  deviceNow(): Instant;
  /** Milliseconds on a timer that nobody can set. It may stand still while the device sleeps. */
  elapsedMs(): number;
  serverNow(): Promise<Instant>;
  load(): Promise<ClockMemory | null>;
  save(memory: ClockMemory): Promise<void>;
}

/** Devices nudge their own clocks by a few seconds. */
const HARMLESS_STEP_MS = MINUTE_MS;

/** A slower answer says too little about when the server read its clock. */
const SLOWEST_ROUND_TRIP_MS = 10 * SECOND_MS;

const CONFIRMED_FOR_MS = 15 * MINUTE_MS;
const SMALLEST_JUMP_MS = 5 * SECOND_MS;

function afterReading(memory: ClockMemory, reading: Instant, earliest: Instant): ClockMemory {
  // A flat battery can put a clock back by years, and the server would refuse or bury such punches.
  // Time then goes on from where it stopped.
  if (reading + memory.offsetMs < memory.heardAt - DAY_MS) {
    const offsetMs = memory.offsetMs + Math.round(earliest - reading);
    return { ...memory, offsetMs, earliestReading: reading, wentBack: true };
  }
  return {
    ...memory,
    earliestReading: Math.max(earliest, reading),
    wentBack: memory.wentBack || reading < earliest - HARMLESS_STEP_MS,
  };
}

/** The device's clock, corrected by its offset from the server's, and watched for going back. */
export function createCorrectedClock(sources: ClockSources) {
  let memory: ClockMemory = { offsetMs: 0, earliestReading: 0, wentBack: false, heardAt: 0 };
  let lastElapsed = sources.elapsedMs();
  /** Both clocks as they stood when the server last answered. */
  let confirmed: { reading: Instant; elapsed: number } | null = null;
  let restoring: Promise<void> | undefined;
  const listeners = new Set<() => void>();

  function correctTo(corrected: ClockMemory) {
    memory = corrected;
    listeners.forEach((listener) => listener());
  }

  function onCorrection(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  // Storage that fails must not stop a punch.
  const save = () => sources.save(memory).catch(() => undefined);
  const restore = () =>
    (restoring ??= sources.load().then(
      (saved) => correctTo(saved ?? memory),
      () => undefined,
    ));

  const now = (): Instant => sources.deviceNow() + memory.offsetMs;

  /** The time for a punch. It needs no network, and notes how far the device's clock has come. */
  async function stamp(): Promise<{ at: Instant; clockWentBack: boolean }> {
    await restore();
    const reading = sources.deviceNow();
    const elapsed = sources.elapsedMs();
    memory = afterReading(memory, reading, memory.earliestReading + elapsed - lastElapsed);
    lastElapsed = elapsed;
    void save();
    return { at: now(), clockWentBack: memory.wentBack };
  }

  /** Measures the offset again, which also ends any doubt. Offline, nothing changes. */
  async function synchronise(): Promise<void> {
    await stamp();
    const askedAt = sources.deviceNow();
    const serverNow = await sources.serverNow().catch(() => null);
    const reading = sources.deviceNow();
    const roundTripMs = reading - askedAt;
    if (serverNow === null || roundTripMs < 0 || roundTripMs > SLOWEST_ROUND_TRIP_MS) return;
    lastElapsed = sources.elapsedMs();
    confirmed = { reading, elapsed: lastElapsed };
    const offsetMs = Math.round(serverNow + roundTripMs / 2 - reading);
    correctTo({ offsetMs, earliestReading: reading, wentBack: false, heardAt: serverNow });
    await save();
  }

  /** The server has answered lately, and the device's clock has not jumped since. */
  function isConfirmed(): boolean {
    if (!confirmed || memory.wentBack) return false;
    const sinceMs = sources.elapsedMs() - confirmed.elapsed;
    const jumpMs = sources.deviceNow() - confirmed.reading - sinceMs;
    return sinceMs < CONFIRMED_FOR_MS && Math.abs(jumpMs) < SMALLEST_JUMP_MS;
  }

  return { now, stamp, synchronise, isConfirmed, onCorrection };
}
