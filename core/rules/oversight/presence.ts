import { MINUTE_MS } from '../../time/units';
import type { Instant, LocalDate, LocalTime, Minutes, Zone } from '../../time/units';
import { instantOf, localDateOf, localTimeOf } from '../../time/zone';
import { spansOf } from '../hours/plan/shift-times';
import type { DayExplanation, SettledDay } from '../hours/settled-day';
import { edgesOf, gapsIn, lengthOf, pairUp, wholeMinuteOf, type Span } from '../hours/spans';
import { pauseUnderWay } from '../hours/today/breaks';
import type { DayDuty } from '../schedules/shift-definition';

/**
 * Everyone is in exactly one of these. `absent` is past the tolerance with no punch so far,
 * `on_leave` has the whole day approved, and `not_started` is not tracked yet.
 */
export const presenceStates = [
  'present',
  'on_break',
  'left',
  'not_due',
  'absent',
  'on_leave',
  'off',
  'vacation',
  'not_started',
] as const;
export type PresenceState = (typeof presenceStates)[number];

export interface Presence {
  state: PresenceState;
  /** The workday in question, which for a night shift is yesterday. */
  date: LocalDate;
  dueAt: Instant | null;
  lastPunchAt: Instant | null;
  lastPunchId: string | null;
  lateMin: Minutes;
  latePunchId: string | null;
  planned: Span[];
  /** A pair that is still open runs up to now. */
  worked: Span[];
}

export type WatchedDay = Pick<
  SettledDay,
  'date' | 'kind' | 'times' | 'breakMode' | 'marks' | 'workedMin' | 'lateMin' | 'latePunchId'
> &
  Pick<DayExplanation, 'dueTimes' | 'toleranceMin'> & {
    dueMin: Minutes;
    extraWork?: DayDuty | null;
  };

/** From its first punch a rostered holiday owes nothing, though its times stand. */
const holidayDutyOf = ({ kind, times, marks, dueMin }: WatchedDay): DayDuty | null =>
  kind === 'holiday' && times && marks.length > 0 && dueMin === 0 ? { times } : null;

/** Someone who agreed to work on their day off or a holiday is waited for like anyone else. */
function withExtraWorkDue(day: WatchedDay, zone: Zone): WatchedDay {
  const duty = day.extraWork ?? holidayDutyOf(day);
  if (!duty) return day;
  const { times, dailyMin } = duty;
  const spans = times ? spansOf(times, day.date, zone) : [];
  const dueTimes = edgesOf(spans).map((at) => localTimeOf(at, zone));
  return { ...day, times, dueTimes, dueMin: dailyMin ?? lengthOf(spans) };
}

function dueSpansOf({ date, times, dueTimes }: WatchedDay, zone: Zone): Span[] {
  if (!times) return [];
  const untilTime = (end: LocalTime) =>
    spansOf({ ...times, end, breakStart: null }, date, zone).map((span) => span.end);
  return pairUp(
    dueTimes.flatMap((time, index) =>
      index === 0 && time === times.start ? instantOf(date, time, zone) : untilTime(time),
    ),
  );
}

function stateWithoutPunches(day: WatchedDay, [first]: Span[], now: Instant): PresenceState {
  if (day.kind === 'untracked') return 'not_started';
  if (day.kind === 'vacation') return 'vacation';
  if (!first && day.dueMin > 0) return 'not_due';
  if (!first) return day.kind === 'work' ? 'on_leave' : 'off';
  return wholeMinuteOf(now) > first.start + day.toleranceMin * MINUTE_MS ? 'absent' : 'not_due';
}

function stateWithPunches(day: WatchedDay, due: Span[], punches: Instant[], now: Instant) {
  if (punches.length % 2 === 1) return 'present';
  const unpunchedAt = day.breakMode === 'preassigned' ? day.times?.breakStart : null;
  const pauses = gapsIn(due).filter((_, index) => day.dueTimes[index * 2 + 1] !== unpunchedAt);
  const missingMin = day.dueMin - day.workedMin;
  return pauseUnderWay({ punches, pauses, due, missingMin }, now) ? 'on_break' : 'left';
}

function presenceOn(day: WatchedDay, now: Instant, zone: Zone): Presence & { until: Instant } {
  const due = dueSpansOf(day, zone);
  const punches = day.marks.filter(({ punchId }) => punchId !== null);
  const last = punches.at(-1);
  const instants = punches.map(({ at }) => at);
  const state = last
    ? stateWithPunches(day, due, instants, now)
    : stateWithoutPunches(day, due, now);
  const atWork = state === 'present' || state === 'on_break';
  return {
    state,
    date: day.date,
    dueAt: due[0]?.start ?? null,
    lastPunchAt: last?.at ?? null,
    lastPunchId: last?.punchId ?? null,
    lateMin: day.lateMin,
    latePunchId: day.latePunchId,
    planned: due,
    worked: pairUp([...day.marks.map(({ at }) => at), Math.max(now, ...instants)]),
    until: atWork ? now : Math.max(...instants, ...edgesOf(due)),
  };
}

const NOTHING = {
  dueAt: null,
  lastPunchAt: null,
  lastPunchId: null,
  lateMin: 0,
  latePunchId: null,
  planned: [],
  worked: [],
};

/**
 * Where a person stands, from their days that are not over, in date order. A night shift speaks for
 * the morning after, until today's workday has something to say.
 */
export function presenceOf(openDays: readonly WatchedDay[], now: Instant, zone: Zone): Presence {
  const today = localDateOf(now, zone);
  const midnight = instantOf(today, '00:00', zone);
  const latestFirst = openDays
    .map((day) => presenceOn(withExtraWorkDue(day, zone), now, zone))
    .reverse();
  const begun = latestFirst.find(({ date, lastPunchAt }) => date >= today && lastPunchAt !== null);
  const overnight = latestFirst.find(({ date, until }) => date < today && until >= midnight);
  const own = latestFirst.find(({ date }) => date === today);
  const missed = own?.state === 'absent' && overnight?.state !== 'present' ? own : undefined;
  return begun ?? missed ?? overnight ?? own ?? { state: 'not_started', date: today, ...NOTHING };
}
