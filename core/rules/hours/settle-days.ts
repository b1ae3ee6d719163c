import { addDays, datesIn, earlierOf, weekdayOf } from '../../time/calendar';
import type { DateRange, Instant, LocalDate } from '../../time/units';
import { termsOn } from '../agreements/terms';
import { workedSpansOf } from './day/marks';
import type { DayInput } from './day/measure-day';
import { settleDay } from './day/settle-day';
import { LOOKBACK_DAYS } from './day/warnings';
import { closedMonthOn } from './plan/closed-months';
import { plannerFor } from './plan/day-plan';
import { datesReachedBy } from './plan/workday-reach';
import { firstPunchWith, trackedRangeOf, withinTracking } from './plan/tracking';
import { assignWorkdays } from './plan/workdays';
import { needsRunningTotals, nothingCarried, runningTotalsFrom } from './running-totals';
import type { SettledDay } from './settled-day';
import type { ApprovedAbsence, CountedPunch, Timesheet } from './timesheet';

/** The calendar dates whose punches a timesheet must hold to settle a range. */
export const punchDatesFor = ({ from, to }: DateRange): DateRange =>
  datesReachedBy({ from: addDays(from, -LOOKBACK_DAYS), to });

/** Sorts a timesheet into workdays, and answers what any one date is settled from. */
export function dayInputsOf(timesheet: Timesheet): (date: LocalDate) => DayInput {
  const planOn = plannerFor(timesheet);
  const workdays = assignWorkdays(timesheet, planOn);
  const tracked = trackedRangeOf(timesheet);
  const punchesOn = (date: LocalDate) => workdays.get(date) ?? [];
  const workedBeside = (date: LocalDate) =>
    [-1, 1].flatMap((days) => workedSpansOf(punchesOn(addDays(date, days))));
  const sundaysUpTo = (date: LocalDate): number =>
    workdays.has(date) || timesheet.sundaysWorked.includes(date)
      ? 1 + sundaysUpTo(addDays(date, -7))
      : 0;
  return (date) => {
    const leftOut = closedMonthOn(timesheet, date)?.leftOut;
    const plan = withinTracking(planOn(date), leftOut ? null : tracked);
    return {
      zone: timesheet.zone,
      plan,
      punches: leftOut ? [] : punchesOn(date),
      absences: timesheet.absences,
      terms: termsOn(timesheet, date),
      person: timesheet,
      sundaysInARow: weekdayOf(date) === 0 ? sundaysUpTo(date) : 0,
      workedNearby: plan.onCall.length > 0 ? workedBeside(date) : [],
    };
  };
}

/** One settled day for every date of the range. */
export function settleDays(timesheet: Timesheet, range: DateRange, now: Instant): SettledDay[] {
  const inputOn = dayInputsOf(timesheet);
  const carried = timesheet.carried ?? nothingCarried(range.from);
  const totals = needsRunningTotals(timesheet) ? runningTotalsFrom(carried) : undefined;
  const from = addDays(earlierOf(range.from, carried.from), -LOOKBACK_DAYS);
  const days: SettledDay[] = [];
  for (const date of datesIn({ from, to: range.to })) {
    const day = settleDay(inputOn(date), now, days.slice(-LOOKBACK_DAYS), totals?.before(date));
    totals?.add(day);
    days.push(day);
  }
  return days.filter(({ date }) => date >= range.from);
}

export interface TimesheetChanges {
  addPunches?: readonly CountedPunch[];
  annulPunchIds?: readonly string[];
  addAbsences?: readonly ApprovedAbsence[];
}

/** The timesheet with queued punches, or as a request would leave it. A known id counts once. */
export function withChanges(timesheet: Timesheet, changes: TimesheetChanges): Timesheet {
  const { addPunches = [], annulPunchIds = [], addAbsences = [] } = changes;
  const byId = new Map([...addPunches, ...timesheet.punches].map((punch) => [punch.id, punch]));
  const punches = [...byId.values()].filter(({ id }) => !annulPunchIds.includes(id));
  return {
    ...timesheet,
    firstPunchAt: firstPunchWith(timesheet, addPunches),
    punches,
    absences: [...timesheet.absences, ...addAbsences],
  };
}
