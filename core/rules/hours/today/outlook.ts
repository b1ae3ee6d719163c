import { addDays, datesIn } from '../../../time/calendar';
import type { Instant, LocalDate, Minutes } from '../../../time/units';
import { asAttended } from '../day/extra-work';
import { measureDay, type DayInput } from '../day/measure-day';
import { settleDay } from '../day/settle-day';
import { hasBalance } from '../plan/day-plan';
import { workdayAt } from '../plan/workdays';
import { ratesOf, type RateTotal } from '../rates';
import { dayInputsOf, settleDays, withChanges } from '../settle-days';
import type { SettledDay } from '../settled-day';
import { extentOf, wholeMinuteOf } from '../spans';
import type { Timesheet } from '../timesheet';
import { nearingLimits, type NearingLimit } from './nearing-limits';
import { pausesToPunch, whenBalanced, withPausesTaken, withPunchesAt } from './projection';
import { pausesLeft, pauseUnderWay } from './breaks';

/** How far ahead the next shift is looked for. */
const LOOKAHEAD_DAYS = 7;

interface ExpectedPunch {
  kind: 'start' | 'break_start' | 'break_end' | 'end';
  /** Null when no time is planned for it, as on a rest day. */
  at: Instant | null;
}

interface Progress {
  state: 'off' | 'not_started' | 'working' | 'on_break' | 'finished';
  /** Once the day is done, the start of the next shift, if there is one within a week. */
  nextPunch: ExpectedPunch | null;
  /** When the day's balance reaches zero, counting on any break that is still to come. */
  leaveAt: Instant | null;
}

export interface Outlook extends Progress {
  /** The workday that a punch made now would belong to. */
  day: SettledDay;
  /** As they would stand if the person clocked out now. */
  workedMin: Minutes;
  balanceMin: Minutes;
  rates: RateTotal[];
  limits: NearingLimit[];
}

function progressOf(input: DayInput, nextShiftAt: Instant | null, now: Instant): Progress {
  const { due, dueMin } = measureDay({ ...input, punches: [] });
  const shift = extentOf(due);
  const last = input.punches.at(-1);
  const nextShift = nextShiftAt === null ? null : ({ kind: 'start', at: nextShiftAt } as const);
  if (!last) {
    return (shift ? now < shift.end : dueMin > 0)
      ? {
          state: 'not_started',
          nextPunch: { kind: 'start', at: shift?.start ?? null },
          leaveAt: null,
        }
      : { state: 'off', nextPunch: nextShift, leaveAt: null };
  }

  const punches = input.punches.map(({ at }) => at);
  const planned = pausesToPunch(input, due);
  const pauses = pausesLeft(planned, punches);

  if (punches.length % 2 === 1) {
    const [pause] = pauses;
    const projected = withPausesTaken(input, pauses, dueMin, now);
    const nextPunch: ExpectedPunch =
      pause && projected !== input
        ? { kind: 'break_start', at: pause.start }
        : { kind: 'end', at: shift?.end ?? null };
    const leaveAt = dueMin > 0 ? whenBalanced(projected, due, dueMin) : null;
    return { state: 'working', nextPunch, leaveAt };
  }

  const missingMin = dueMin - measureDay(input).worked.countedMin;
  const pause = pauseUnderWay({ punches, pauses: planned, due, missingMin }, now);
  if (!pause) return { state: 'finished', nextPunch: nextShift, leaveAt: null };
  const laterPauses = pauses.filter((later) => later !== pause);
  const backAt = last.at + pause.end - pause.start;
  const back = withPunchesAt(input, Math.max(backAt, now));
  const leaveAt = whenBalanced(withPausesTaken(back, laterPauses, dueMin, now), due, dueMin);
  return { state: 'on_break', nextPunch: { kind: 'break_end', at: backAt }, leaveAt };
}

function nextShiftAfter(date: LocalDate, inputOn: (date: LocalDate) => DayInput): Instant | null {
  const ahead = datesIn({ from: addDays(date, 1), to: addDays(date, LOOKAHEAD_DAYS) });
  return ahead.flatMap((next) => measureDay(asAttended(inputOn(next))).due)[0]?.start ?? null;
}

/** The day's overtime by rate, were it over with these punches added. */
function ratesIfOver(timesheet: Timesheet, date: LocalDate, punchesAt: Instant[]) {
  const addPunches = punchesAt.map((at) => ({ id: '', at, movedTo: date }));
  const days = settleDays(
    withChanges(timesheet, { addPunches }),
    { from: date, to: date },
    Infinity,
  );
  return ratesOf(days.flatMap(({ overtime }) => overtime));
}

/** Where the person's day stands: what Home shows, with or without a connection. */
export function outlookAt(timesheet: Timesheet, instant: Instant): Outlook {
  // Someone who has never punched sees the plan that their first punch would start.
  const inputOn = dayInputsOf({ ...timesheet, firstPunchAt: timesheet.firstPunchAt ?? instant });
  const date = workdayAt(timesheet, instant);
  const input = inputOn(date);
  const now = Math.max(wholeMinuteOf(instant), ...input.punches.map(({ at }) => at));
  const nextShiftAt = nextShiftAfter(date, inputOn);

  const day = settleDay(input, instant);
  const progress = progressOf(asAttended(input), nextShiftAt, now);
  const leaveAt = day.explanation.extraWork ? null : progress.leaveAt;
  const working = progress.state === 'working';
  const { workedMin, balanceMin } = working ? settleDay(withPunchesAt(input, now), instant) : day;
  const limits =
    working && hasBalance(day.kind) ? nearingLimits(input, day.expectedMin, nextShiftAt, now) : [];
  const rates = balanceMin > 0 ? ratesIfOver(timesheet, date, working ? [now] : []) : [];
  return { ...progress, leaveAt, day, workedMin, balanceMin, rates, limits };
}
