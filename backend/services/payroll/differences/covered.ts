import type { LateRules } from '@prumo/core/contracts/agreements/differences';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { addDays, earlierOf, laterOf, monthOf } from '@prumo/core/time/calendar';
import { payPeriodsIn } from '@prumo/core/time/pay-period';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import { loadPayCalendar } from '../../../data/closed-periods';
import type { Queryable } from '../../../data/database';
import { inForceOn } from '../../../data/dated';
import { onlyRow } from '../../../data/errors';
import { isEmployedIn } from '../../../data/period-people';
import { startedOn } from '../../../data/punch-status';
import { SEAL_VERSION } from '../../../data/seals/format';
import { isMembersSeal } from '../../../data/seals/read';
import { subquery } from '../../../data/subquery';
import { periodMembers, periods, seals } from '../../../models/closing';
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

const isCovered = ({ companyId, today }: Actor, late: LateRules) =>
  and(eq(employees.companyId, companyId), or(joinsOn(late, today), wasCovered(late)));

/** The last day that is closed for anyone whom the rules reach. They can be saved only after it. */
async function findLastClosedDay(db: Queryable, actor: Actor, late: LateRules) {
  const { lastDay, periodId } = periodMembers;
  // A leaver who was closed ahead of their team holds up nothing after their last day.
  const lastClosed = sql`case when exists (select from ${periods} where ${periods.id} = ${periodId})
    then ${lastDay} else least(${lastDay}, ${employees.terminatedOn}) end`;
  const rows = await db
    .select({ through: sql<LocalDate | null>`max(${lastClosed})::text` })
    .from(employees)
    .innerJoin(periodMembers, eq(periodMembers.employeeId, employees.id))
    .where(and(isCovered(actor, late), gte(lastDay, late.from)));
  return onlyRow(rows).through;
}

const closedByOlderVersion = subquery<DateRange[]>`select coalesce(
    json_agg(json_build_object('from', first_day, 'to', last_day)), '[]')
  from ${periodMembers} join ${seals} on ${isMembersSeal}
  where ${periodMembers.employeeId} = ${employees.id} and ${seals.version} < ${SEAL_VERSION}`;

const selectPeople = (db: Queryable, actor: Actor, late: LateRules, range: DateRange) =>
  db
    .select({
      employeeId: employees.id,
      name: employees.name,
      registration: employees.registration,
      joins: subquery<boolean>`${joinsOn(late, actor.today)}`,
      trackedFrom: startedOn(actor.zone),
      olderSeals: closedByOlderVersion,
    })
    .from(employees)
    .where(and(isCovered(actor, late), isEmployedIn(range)))
    .orderBy(employees.foldedName, employees.id);

/**
 * In the order of their names, those whom the rules reach, each with the periods to work out. Days
 * that are open for one person and closed for another are among them, since no saving reaches those.
 */
export async function findCovered(db: Queryable, actor: Actor, late: LateRules) {
  const to = late.to ? earlierOf(late.to, actor.today) : await findLastClosedDay(db, actor, late);
  if (!to || to < late.from) return { through: null, covered: [] };
  const range = { from: late.from, to };
  const calendar = await loadPayCalendar(db, actor.companyId);
  const periodsSince = (trackedFrom: LocalDate) => {
    if (late.to) return [{ month: monthOf(to), ...range }];
    // A first punch's workday can start before its calendar date.
    const from = laterOf(late.from, addDays(trackedFrom, -WORKDAY_REACH.after));
    return payPeriodsIn({ from, to }, calendar).map((period) => ({
      ...period,
      to: earlierOf(period.to, to),
    }));
  };

  const people = await selectPeople(db, actor, late, range);
  const covered = people.flatMap(({ trackedFrom, olderSeals, ...person }) => {
    const months = (trackedFrom ? periodsSince(trackedFrom) : []).map((period) => ({
      ...period,
      olderVersion: olderSeals.some((seal) => seal.from <= period.to && seal.to >= period.from),
    }));
    return months.length > 0 ? { ...person, months } : [];
  });
  return { through: to, covered };
}
