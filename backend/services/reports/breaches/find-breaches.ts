import type { Breach } from '@prumo/core/contracts/reports/breaches';
import { owedMinOf } from '@prumo/core/rules/hours/bank/settlement';
import type { BreachKind } from '@prumo/core/rules/reports/breaches';
import { lastHireOverdueOn } from '@prumo/core/rules/vacations/earning-years';
import { earlierOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { employees } from '../../../models/employees';
import type { Actor } from '../../actor';
import { loadStandings } from '../../hours/bank/settlements/standings';
import { dayColumns as day, daysIn } from '../../hours/settled-days';
import { findOverdueVacations } from '../../vacations/balances';
import type { Coverage } from '../coverage';

type Finding = Omit<Breach, 'name' | 'teamId' | 'teamName'>;

async function selectWarnings({ db, days }: Coverage, only?: BreachKind) {
  const { rows } = await db.execute<Finding>(sql`
    select ${day.employeeId} as "employeeId", ${day.date}::text, code as kind, actual, "limit"
    from ${daysIn(db)} cross join jsonb_to_recordset(${day.warnings})
      as warning(code text, actual float8, "limit" float8)
    where ${and(days, gt(day.warningCount, 0), sql`code = ${only}`.if(only))}`);
  return rows;
}

async function findOwedBanks({ db, people, employeeIds }: Coverage, actor: Actor, date: LocalDate) {
  const standings = await loadStandings(db, actor, { date, people, ids: employeeIds });
  return standings.flatMap((standing): Finding[] => {
    const { employeeId } = standing;
    const actual = owedMinOf(standing);
    return actual > 0 ? [{ kind: 'overdue_bank', employeeId, date, actual, limit: 0 }] : [];
  });
}

/** A leaver's vacation is paid with their severance, so it is no longer overdue. */
async function findLateVacations({ db, people }: Coverage, actor: Actor, date: LocalDate) {
  const veterans = await db
    .select({ id: employees.id })
    .from(employees)
    .where(
      and(
        eq(employees.companyId, actor.companyId),
        lte(employees.hiredOn, lastHireOverdueOn(date)),
      ),
    );
  const canBeLate = new Set(veterans.map(({ id }) => id));
  const ids = people
    .filter(({ terminatedOn }) => (terminatedOn ?? date) >= date)
    .map(({ employeeId }) => employeeId)
    .filter((id) => canBeLate.has(id));
  const balances = await findOverdueVacations(db, actor, ids, date);
  return balances.flatMap(({ employeeId, years }): Finding[] => {
    const late = years.filter(({ overdueDays, deadline }) => overdueDays > 0 && deadline < date);
    if (!late[0]) return [];
    const actual = sumBy(late, ({ overdueDays }) => overdueDays);
    return [{ kind: 'overdue_vacation', employeeId, date: late[0].deadline, actual, limit: 0 }];
  });
}

/** In the order of the covered people. Banks and vacations stand as at the period's end, or today. */
export async function findBreaches(coverage: Coverage, actor: Actor, only?: BreachKind) {
  if (coverage.range.from > actor.today) return [];
  const date = earlierOf(coverage.range.to, actor.today);
  const wants = (kind: BreachKind) => (only ?? kind) === kind;
  const findings = await Promise.all([
    selectWarnings(coverage, only),
    wants('overdue_bank') ? findOwedBanks(coverage, actor, date) : [],
    wants('overdue_vacation') ? findLateVacations(coverage, actor, date) : [],
  ]);
  const byPerson = groupBy(findings.flat(), ({ employeeId }) => employeeId);
  return coverage.people.flatMap(({ employeeId, name, teamId, teamName }) =>
    (byPerson[employeeId] ?? []).map((finding): Breach => ({ name, teamId, teamName, ...finding })),
  );
}
