import { MINUTE_MS, SECOND_MS, type Instant } from '@prumo/core/time/units';
import { afterComparing, afterReading, BLANK_MEMORY, HARMLESS_STEP_MS } from './clock-memory';
import type { ClockMemory } from './clock-memory';

export interface Stamp {
  at: Instant;
  clockWentBack: boolean;
  /** Set when the clock had run unwatched, so that only the server can tell whether it was right. */
  clockSpell?: Instant;
}

interface ClockSources {
  deviceNow(): Instant;
  /** Milliseconds on a timer that nobody can set. It may stand still while the device sleeps. */
  elapsedMs(): number;
  serverNow(): Promise<Instant>;
  load(): Promise<ClockMemory | null>;
  save(memory: ClockMemory): Promise<void>;
}

/** A slower answer says too little about when the server read its clock. */
const SLOWEST_ROUND_TRIP_MS = 10 * SECOND_MS;

const CONFIRMED_FOR_MS = 15 * MINUTE_MS;
const SMALLEST_JUMP_MS = 5 * SECOND_MS;

/** The device's clock, corrected by its offset from the server's, and watched for being moved. */
export function createCorrectedClock(sources: ClockSources) {
  let memory = BLANK_MEMORY;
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
      (saved) => correctTo({ ...memory, ...saved }),
      () => undefined,
    ));

  const now = (): Instant => sources.deviceNow() + memory.offsetMs;

  /** The time for a punch. It needs no network, and notes how far the device's clock has come. */
  async function stamp(): Promise<Stamp> {
    await restore();
    const elapsed = sources.elapsedMs();
    memory = afterReading(memory, sources.deviceNow(), elapsed - lastElapsed);
    lastElapsed = elapsed;
    void save();
    const clockSpell = memory.unwatchedMs > HARMLESS_STEP_MS ? memory.heardAt : undefined;
    return { at: now(), clockWentBack: memory.wentBack, clockSpell };
  }

  /** Measures the offset again, which starts a new spell. Says whether the server answered. */
  async function synchronise(): Promise<boolean> {
    await stamp();
    const askedAt = sources.deviceNow();
    const serverNow = await sources.serverNow().catch(() => null);
    const reading = sources.deviceNow();
    const roundTripMs = reading - askedAt;
    if (serverNow === null || roundTripMs < 0) return false;
    memory = afterComparing(memory, serverNow, askedAt, reading);
    if (roundTripMs <= SLOWEST_ROUND_TRIP_MS) {
      lastElapsed = sources.elapsedMs();
      confirmed = { reading, elapsed: lastElapsed };
      correctTo({
        ...BLANK_MEMORY,
        movedSpells: memory.movedSpells,
        offsetMs: Math.round(serverNow + roundTripMs / 2 - reading),
        earliestReading: reading,
        heardAt: serverNow,
      });
    }
    await save();
    return true;
  }

  /** Whether the clock was moved in a stamp's spell. Null while the server cannot be asked. */
  async function wasMovedIn(spell: Instant): Promise<boolean | null> {
    await restore();
    if (spell === memory.heardAt && !(await synchronise())) return null;
    return memory.movedSpells.includes(spell);
  }

  /** The server has answered lately, and the device's clock has not jumped since. */
  function isConfirmed(): boolean {
    if (!confirmed || memory.wentBack) return false;
    const sinceMs = sources.elapsedMs() - confirmed.elapsed;
    const jumpMs = sources.deviceNow() - confirmed.reading - sinceMs;
    return sinceMs < CONFIRMED_FOR_MS && Math.abs(jumpMs) < SMALLEST_JUMP_MS;
  }

  return { now, stamp, synchronise, wasMovedIn, isConfirmed, onCorrection };
}

export type CorrectedClock = ReturnType<typeof createCorrectedClock>;
