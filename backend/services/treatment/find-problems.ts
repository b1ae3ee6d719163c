import type { PersonsDay } from '@prumo/core/contracts/treatment/treatment';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import type { Problem } from '@prumo/core/rules/treatment/problems';
import type { DateRange } from '@prumo/core/time/units';
import { or, sql, type SQLWrapper } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { isClosedFor } from '../../data/closings';
import { fallsOn } from '../../data/local-days';
import { isAmongDays } from '../../data/persons-days';
import { isAnnulled } from '../../data/punch-status';
import { punches } from '../../models/ledger';
import { dayTreatments } from '../../models/treatment';
import type { CompanyNow } from '../company-now';
import { dayColumns, daysIn, isDayOf, type Settled } from '../hours/settled-days';
import { dateOfPunch, dayConditions, isChecked, punchConditions } from './problems';

interface Search extends DateRange {
  /** Without it, all of them. */
  problem?: Problem;
  /** The caller needs only these, so others may be left out. */
  days?: PersonsDay[];
}

/** Whether a row has any of the problems sought, and a row for each that it has. */
function testsOf(conditions: Record<string, SQLWrapper>, { problem }: Search) {
  const sought = Object.entries(conditions).filter(([name]) => name === (problem ?? name));
  const names = sought.map(([name, holds]) => sql`case when ${holds} then ${name}::text end`);
  return {
    hasAny: or(...sought.map(([, holds]) => sql`(${holds})`)) ?? sql`false`,
    each: sql`unnest(array_remove(array[${sql.join(names, sql`, `)}]::text[], null))`,
  };
}

/** A common table of these people's open days that have a problem, with all that each has. */
export function daysWithProblems(
  db: Settled,
  company: CompanyNow,
  employeeIds: string[],
  search: Search,
) {
  const [ofDay, ofPunch] = [testsOf(dayConditions, search), testsOf(punchConditions, search)];
  const { days, from, to } = search;
  const [person, day] = [sql`listed.employee_id`, sql`listed.date`];
  const { employeeId, date, problems } = dayTreatments;
  return db.$with('found', { employeeId, date, problems }).as(sql`
    select employee_id, date, array_agg(problem) as problems from (
      select employee_id, date, ${ofDay.each} as problem from ${daysIn(db)}
      where ${days ? isAmongDays(dayColumns, days) : isDayOf(employeeIds, search)} and ${ofDay.hasAny}
      union all
      select employee_id, ${dateOfPunch(db, company)}, ${ofPunch.each} from ${punches}
      where company_id = ${company.companyId} and ${isAnyOf(punches.employeeId, employeeIds)}
        and ${fallsOn(punches.at, datesReachedBy(search), company.zone)}
        and ${ofPunch.hasAny} and not ${isAnnulled}
      -- The offset has each punch's day looked up once.
      offset 0) listed
    where date between ${from} and ${to} and not ${isClosedFor(person, day)}
      and not ${isChecked(db, sql`listed.problem`, person, day)}
    group by employee_id, date`);
}
