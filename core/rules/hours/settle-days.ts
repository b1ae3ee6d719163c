import { addDays, datesIn } from '../../time/calendar';
import type { DateRange, Instant, LocalDate } from '../../time/units';
import { valueOn } from '../versions';
import type { DayInput } from './day/measure-day';
import { settleDay } from './day/settle-day';
import { LOOKBACK_DAYS } from './day/warnings';
import { closedMonthOn } from './plan/closed-months';
import { plannerFor } from './plan/day-plan';
import { datesReachedBy } from './plan/workday-reach';
import { firstPunchAmong, trackedRangeOf, withinTracking } from './plan/tracking';
import { assignWorkdays } from './plan/workdays';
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
  return (date) => {
    const leftOut = closedMonthOn(timesheet, date)?.leftOut;
    return {
      zone: timesheet.zone,
      plan: withinTracking(planOn(date), leftOut ? null : tracked),
      punches: leftOut ? [] : (workdays.get(date) ?? []),
      absences: timesheet.absences,
      parameters: valueOn(timesheet.parameters, date),
    };
  };
}

/** One settled day for every date of the range. */
export function settleDays(timesheet: Timesheet, range: DateRange, now: Instant): SettledDay[] {
  const inputOn = dayInputsOf(timesheet);
  const days: SettledDay[] = [];
  for (const date of datesIn({ from: addDays(range.from, -LOOKBACK_DAYS), to: range.to })) {
    days.push(settleDay(inputOn(date), now, days.slice(-LOOKBACK_DAYS)));
  }
  return days.slice(LOOKBACK_DAYS);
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
    firstPunchAt: firstPunchAmong(timesheet, punches),
    punches,
    absences: [...timesheet.absences, ...addAbsences],
  };
}
