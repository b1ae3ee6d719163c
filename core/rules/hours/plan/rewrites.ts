import { sumBy } from 'es-toolkit/math/sumBy';
import { datesIn, earlierOf, laterOf } from '../../../time/calendar';
import type { DateRange, Instant, LocalDate } from '../../../time/units';
import { formatDuty, formatOnCall } from '../../schedules/shift-text';
import { settleDay } from '../day/settle-day';
import { dayInputsOf } from '../settle-days';
import type { SettledDay } from '../settled-day';
import type { Timesheet } from '../timesheet';
import type { DayPlan } from './day-plan';
import { trackedRangeOf } from './tracking';
import { workdayEndsAt } from './workdays';

/** A plan as the mirror tells it. With no `duty` it is a day off, or a day with no shift. */
export interface PlanSummary {
  duty: string | null;
  hasShift: boolean;
  onCall: string | null;
}

function summaryOf(timesheet: Timesheet, plan: DayPlan): PlanSummary {
  const { onCall, extra } = timesheet.planChanges[plan.date] ?? {};
  return {
    duty: extra ? `extra ${formatDuty(extra)}` : formatDuty(plan),
    hasShift: plan.shift !== null,
    onCall: formatOnCall({ onCall }),
  };
}

const isSamePlan = (a: PlanSummary, b: PlanSummary) =>
  a.duty === b.duty && a.hasShift === b.hasShift && a.onCall === b.onCall;

/** The same minutes are worth less at a lower rate. */
const worthOf = ({ overtime }: SettledDay) =>
  sumBy(overtime, ({ minutes, percent }) => minutes * (100 + percent));

const hasLessCredit = (day: SettledDay, than: SettledDay) =>
  day.overtimeMin < than.overtimeMin ||
  worthOf(day) < worthOf(than) ||
  day.onCallMin < than.onCallMin;

export interface RewrittenDay {
  date: LocalDate;
  before: PlanSummary;
  after: PlanSummary;
  /** Settles the day twice, so it is asked only when it matters. */
  lowersCredit: () => boolean;
}

/** The tracked days of a range that were already over, and whose plan differs between two timesheets. */
export function rewrittenDays(
  old: Timesheet,
  changed: Timesheet,
  range: DateRange,
  now: Instant,
): RewrittenDay[] {
  const tracked = trackedRangeOf(old);
  if (!tracked) return [];
  const [from, to] = [laterOf(range.from, tracked.from), earlierOf(range.to, tracked.to)];
  const [oldInputOn, inputOn] = [dayInputsOf(old), dayInputsOf(changed)];
  return datesIn({ from, to }).flatMap((date) => {
    const [was, is] = [oldInputOn(date), inputOn(date)];
    const [before, after] = [summaryOf(old, was.plan), summaryOf(changed, is.plan)];
    if (isSamePlan(before, after) || now < workdayEndsAt(was.plan, was.punches, old.zone))
      return [];
    const lowersCredit = () => hasLessCredit(settleDay(is, now), settleDay(was, now));
    return { date, before, after, lowersCredit };
  });
}
