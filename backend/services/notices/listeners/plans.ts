import type { Schedule } from '@prumo/core/rules/hours/timesheet';
import { standingPlan } from '@prumo/core/rules/schedules/dated-plans';
import { formatDuty, formatOnCall } from '@prumo/core/rules/schedules/shift-text';
import { addMonths, earlierOf, laterOf, monthOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { groupBy } from 'es-toolkit/array/groupBy';
import { listener } from '../../events';
import { loadTimesheets } from '../../hours/timesheets';
import type { NewNotice } from '../kinds/index';
import { postNotices, withdrawNotices } from '../post';
import { findAudience } from './audience';

/** More of a person's days than this, changed at once, share a notice. */
const MOST_TOLD_APART = 2;

function dayAsPlanned(schedule: Schedule, date: LocalDate) {
  const plan = standingPlan(schedule, date);
  const duty = formatDuty(plan.extra ?? plan);
  return { date, duty, onCall: formatOnCall(plan), ...(plan.extra && { extra: true as const }) };
}

/** It tells the plans as they stand when it runs, so the order of these jobs does not matter. */
export const tellOfPlans = listener('tell-of-plans', async (context, { companyId, plans }) => {
  const byPerson = groupBy(plans, ({ employeeId }) => employeeId);
  const { present, employeeIds } = await findAudience(context, companyId, Object.keys(byPerson));
  const ranges = employeeIds.map((employeeId) => {
    const dates = byPerson[employeeId]?.map(({ date }) => date) ?? [];
    return { employeeId, dates, from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  });
  const timesheets = await loadTimesheets(context.db, present, ranges);

  const told: NewNotice[] = [];
  const outdated: NewNotice[] = [];
  for (const { employeeId, dates, from, to } of ranges) {
    const timesheet = timesheets.get(employeeId);
    if (!timesheet) continue;
    const days = dates.map((date) => dayAsPlanned(timesheet, date));
    const apart = days.map((facts): NewNotice => ({ employeeId, kind: 'plan_changed', facts }));
    if (days.length <= MOST_TOLD_APART) {
      told.push(...apart);
    } else {
      const isAhead = from >= present.today && monthOf(to) <= addMonths(monthOf(present.today), 1);
      const facts = { from, to, month: monthOf(from), days, isAhead };
      told.push({ employeeId, kind: 'plans_changed', facts });
      outdated.push(...apart);
    }
  }
  await withdrawNotices(context, outdated);
  await postNotices(context, told);
});
