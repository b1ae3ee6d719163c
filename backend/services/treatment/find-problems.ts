import { dayProblems, punchProblems, type Problem } from '@prumo/core/rules/treatment/problems';
import type { DateRange } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { isClosedFor } from '../../data/closings';
import { dayTreatments } from '../../models/treatment';
import type { CompanyNow } from '../company-now';
import { daysIn, isDayOf, type Settled } from '../hours/settled-days';
import { dayHas, punchesWith } from './problems';

const named = (problem: Problem) => sql`${problem}::text`;

/** A common table of these people's open days that have a problem, with all that each has. */
export function daysWithProblems(
  db: Settled,
  company: CompanyNow,
  employeeIds: string[],
  { from, to }: DateRange,
) {
  const ofDays = dayProblems.map(
    (problem) => sql`case when ${dayHas(db, problem)} then ${named(problem)} end`,
  );
  const ofPunches = punchProblems.map((problem) => {
    const punches = punchesWith(
      db,
      company,
      { from, to, isTheirs: (id) => isAnyOf(id, employeeIds) },
      problem,
    );
    return sql`select employee_id, date, ${named(problem)} from (${punches}) doubtful`;
  });
  const { employeeId, date, problems } = dayTreatments;
  return db.$with('found', { employeeId, date, problems }).as(sql`
    select employee_id, date, array_agg(distinct problem) as problems from (
      select employee_id, date, unnest(array_remove(array[${sql.join(ofDays, sql`, `)}], null)) as problem
      from ${daysIn(db)} where ${isDayOf(employeeIds, { from, to })}
      union all ${sql.join(ofPunches, sql` union all `)}) listed
    where not ${isClosedFor(sql`listed.employee_id`, sql`listed.date`)}
    group by employee_id, date`);
}
