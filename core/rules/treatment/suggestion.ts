import { addDays } from '../../time/calendar';
import { MINUTE_MS, type LocalDate, type LocalTime, type Zone } from '../../time/units';
import { instantOf, localTimeOf } from '../../time/zone';
import { likelyMissingTimes } from '../hours/corrections';
import type { SettledDay } from '../hours/settled-day';
import type { Problem } from './problems';

export type Suggestion =
  | { kind: 'add'; times: LocalTime[] }
  | { kind: 'annul'; punchId: string; time: LocalTime }
  | { kind: 'move'; punchId: string; time: LocalTime; from: LocalDate; to: LocalDate }
  | { kind: 'check' };

export type DaysAround = Partial<Record<'eve' | 'day' | 'next', SettledDay>>;

/** Two punches this close are someone who doubted that the first had registered. */
const REPEAT_MS = 10 * MINUTE_MS;

const FAR_TOO_EARLY_MS = 2 * 60 * MINUTE_MS;
const LONGEST_PAIR_MS = 18 * 60 * MINUTE_MS;

/** The day's first punch looks like the end of the workday before. */
function startsWithStray(day: SettledDay, eve: SettledDay | undefined, zone: Zone) {
  if (day.inverted) return true;
  const [first, last] = [day.marks[0], eve?.marks.at(-1)];
  if (!day.incomplete || !(eve?.incomplete || eve?.inverted) || !first || !last) return false;
  const dueAt = day.times ? instantOf(day.date, day.times.start, zone) : Infinity;
  return dueAt - first.at >= FAR_TOO_EARLY_MS && first.at - last.at < LONGEST_PAIR_MS;
}

function moveToEve({ date, marks: [first] }: SettledDay, zone: Zone): Suggestion | null {
  if (!first?.punchId) return null;
  const time = localTimeOf(first.at, zone);
  return { kind: 'move', punchId: first.punchId, time, from: date, to: addDays(date, -1) };
}

function completionOf(day: SettledDay, zone: Zone): Suggestion | null {
  const punched = day.marks.filter(({ punchId }) => punchId !== null);
  const repeat = punched.find(({ at }, index) => at - (punched[index - 1]?.at ?? 0) <= REPEAT_MS);
  if (repeat?.punchId) {
    return { kind: 'annul', punchId: repeat.punchId, time: localTimeOf(repeat.at, zone) };
  }
  const times = likelyMissingTimes(day, zone);
  return times.length > 0 ? { kind: 'add', times } : null;
}

/** Only the break is suggested. Someone who came for half the day has forgotten nothing. */
function unpunchedBreakOf(day: SettledDay, zone: Zone): Suggestion | null {
  const times = likelyMissingTimes(day, zone);
  const inner = day.explanation.dueTimes.slice(1, -1);
  const isBreak = times.length > 0 && times.every((time) => inner.includes(time));
  return isBreak ? { kind: 'add', times } : null;
}

/** The likeliest fix for a day, or null where it takes a closer look. A person still has to choose it. */
export function suggestFix(
  problems: readonly Problem[],
  { eve, day, next }: DaysAround,
  zone: Zone,
): Suggestion | null {
  // The punch that waits may be the very one that the day lacks.
  if (problems.length === 0 || problems.includes('unaccepted')) return null;
  if (day && (day.incomplete || problems.includes('inverted'))) {
    if (startsWithStray(day, eve, zone)) return moveToEve(day, zone);
    if (next && startsWithStray(next, day, zone)) return moveToEve(next, zone);
    return completionOf(day, zone);
  }
  const lacksPair = day && problems.includes('missing_pair');
  return (lacksPair ? unpunchedBreakOf(day, zone) : null) ?? { kind: 'check' };
}
