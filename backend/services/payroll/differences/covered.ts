import type { LateRules } from '@prumo/core/contracts/agreements/differences';
import { earlierOf, monthOf } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate, Month } from '@prumo/core/time/units';
import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import type { Queryable } from '../../../data/database';
import { inForceOn } from '../../../data/dated';
import { isEmployedIn } from '../../../data/period-people';
import { periodMembers } from '../../../models/closing';
import { assignments, employees } from '../../../models/employees';
import type { Actor } from '../../actor';

const isUnder = (
  agreementId: string,
  when: SQL | undefined,
) => sql`exists (select from ${assignments}
  where ${assignments.employeeId} = ${employees.id} and ${assignments.agreementId} = ${agreementId} and ${when})`;

function joinsOn({ agreementId, employeeIds, withNewcomers }: LateRules, today: LocalDate) {
  if (employeeIds) return isAnyOf(employees.id, employeeIds);
  return agreementId && withNewcomers ? isUnder(agreementId, inForceOn(today)) : sql`false`;
}

function wasCovered({ agreementId, employeeIds, from }: LateRules) {
  if (employeeIds) return sql`false`;
  return agreementId ? isUnder(agreementId, gte(assignments.effectiveTo, from)) : sql`true`;
}

type Period = DateRange & { month: Month };

const personColumns = (late: LateRules, today: LocalDate) => ({
  employeeId: employees.id,
  name: employees.name,
  registration: employees.registration,
  joins: sql<boolean>`${joinsOn(late, today)}`,
});

const isCovered = ({ companyId, today }: Actor, late: LateRules) =>
  and(eq(employees.companyId, companyId), or(joinsOn(late, today), wasCovered(late)));

function findWithClosedMonths(db: Queryable, actor: Actor, late: LateRules) {
  const { month, firstDay, lastDay } = periodMembers;
  return db
    .select({
      ...personColumns(late, actor.today),
      months: sql<Period[]>`json_agg(
        json_build_object('month', ${month}, 'from', ${firstDay}, 'to', ${lastDay}) order by ${month})`,
      // A leaver who was closed early holds up nothing after their last day.
      through: sql<LocalDate>`max(case when ${lastDay} < ${actor.today} then ${lastDay}
        else least(${lastDay}, ${employees.terminatedOn}) end)::text`,
    })
    .from(employees)
    .innerJoin(periodMembers, eq(periodMembers.employeeId, employees.id))
    .where(and(isCovered(actor, late), gte(lastDay, late.from)))
    .groupBy(employees.id)
    .orderBy(employees.foldedName, employees.id);
}

/** In the order of their names, those whom the rules reach, each with the periods to work out. */
export async function findCovered(db: Queryable, actor: Actor, late: LateRules) {
  if (!late.to) return findWithClosedMonths(db, actor, late);
  const to = earlierOf(late.to, actor.today);
  const period = { month: monthOf(to), from: late.from, to };
  if (period.from > to) return [];
  const people = await db
    .select(personColumns(late, actor.today))
    .from(employees)
    .where(and(isCovered(actor, late), isEmployedIn(period)))
    .orderBy(employees.foldedName, employees.id);
  return people.map((person) => ({ ...person, months: [period], through: to }));
}
