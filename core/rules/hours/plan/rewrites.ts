import { memoize } from 'es-toolkit/function/memoize';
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

const keyOf = ({ duty, hasShift, onCall }: PlanSummary) => `${duty}|${hasShift}|${onCall}`;

/** The same minutes are worth less at a lower rate. */
const creditOf = ({ overtime, overtimeMin, onCallMin }: SettledDay) => ({
  overtimeMin,
  onCallMin,
  worth: sumBy(overtime, ({ minutes, percent }) => minutes * (100 + percent)),
});

type Credit = ReturnType<typeof creditOf>;

const isLess = (credit: Credit, than: Credit) =>
  credit.overtimeMin < than.overtimeMin ||
  credit.worth < than.worth ||
  credit.onCallMin < than.onCallMin;

/** All that is kept of a day while its plan is changed, since a whole company's year may be. */
export interface PastDay {
  date: LocalDate;
  plan: PlanSummary;
  credit: Credit | null;
}

/** The tracked days of a range that are over. Their credit takes settling, so it has to be asked for. */
export function pastDaysOf(
  timesheet: Timesheet,
  range: DateRange,
  now: Instant,
  { withCredit }: { withCredit: boolean },
): PastDay[] {
  const tracked = trackedRangeOf(timesheet);
  if (!tracked) return [];
  const [from, to] = [laterOf(range.from, tracked.from), earlierOf(range.to, tracked.to)];
  const inputOn = dayInputsOf(timesheet);
  const shared = memoize((plan: PlanSummary) => plan, { getCacheKey: keyOf });
  return datesIn({ from, to })
    .map(inputOn)
    .filter(({ plan, punches, zone }) => now >= workdayEndsAt(plan, punches, zone))
    .map((input) => ({
      date: input.plan.date,
      plan: shared(summaryOf(timesheet, input.plan)),
      credit: withCredit ? creditOf(settleDay(input, now)) : null,
    }));
}

/** Those of the days whose plan is another in the changed timesheet. */
export function rewrittenAmong(days: PastDay[], changed: Timesheet, now: Instant) {
  const inputOn = dayInputsOf(changed);
  return days.flatMap(({ date, plan: before, credit }) => {
    const input = inputOn(date);
    const after = summaryOf(changed, input.plan);
    if (keyOf(before) === keyOf(after)) return [];
    const lowersCredit = credit !== null && isLess(creditOf(settleDay(input, now)), credit);
    return { date, before, after, lowersCredit };
  });
}
