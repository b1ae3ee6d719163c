import { Refusal } from '@prumo/core/contracts/refusal';
import { earlierOf } from '@prumo/core/time/calendar';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../../../data/bulk';
import { loadPayMonth } from '../../../../data/closed-periods';
import type { Queryable } from '../../../../data/database';
import { foundOrDenied } from '../../../../data/errors';
import { lastAssignmentIn } from '../../../../data/period-people';
import { selectMany } from '../../../../data/select-many';
import { subquery } from '../../../../data/subquery';
import { transferredTo } from '../../../../data/transfers';
import { assignments, employees, teams } from '../../../../models/employees';
import type { Actor } from '../../../actor';
import { employeeInReach, teamInReach } from '../../../reach';

interface Scope {
  month: Month;
  teamId?: string;
  employeeIds?: string[];
}

const selectTeam = (db: Queryable, actor: Actor, id: string) =>
  db
    .select({ id: teams.id })
    .from(teams)
    .where(
      and(eq(teams.id, id), eq(teams.companyId, actor.companyId), teamInReach(actor, teams.id)),
    );

const holder = {
  employeeId: employees.id,
  name: employees.name,
  registration: employees.registration,
  // Someone who is transferred is owed nothing as a leaver, since their bank goes with them.
  terminatedOn: subquery<LocalDate | null>`select ${employees.terminatedOn}::text
    where ${employees.terminatedOn} is not null and ${transferredTo} is null`,
};

const selectPeople = (db: Queryable, actor: Actor, date: string, { teamId, employeeIds }: Scope) =>
  selectMany(db, holder, (select) =>
    select
      .from(employees)
      .innerJoin(assignments, lastAssignmentIn({ from: date, to: date }))
      .where(
        and(
          eq(employees.companyId, actor.companyId),
          employeeInReach(actor, employees.id),
          teamId ? eq(assignments.teamId, teamId) : undefined,
          employeeIds && isAnyOf(employees.id, employeeIds),
        ),
      )
      .orderBy(employees.foldedName, employees.id),
  );

/** The date on which a month's banks are settled, and whose they are. Earlier leavers are among them. */
export async function findBankHolders(db: Queryable, actor: Actor, scope: Scope) {
  const { range } = await loadPayMonth(db, actor, scope.month);
  if (range.from > actor.today) throw new Refusal('bank_entry_in_future', { field: 'month' });
  if (scope.teamId) foundOrDenied(await selectTeam(db, actor, scope.teamId));
  const date = earlierOf(range.to, actor.today);
  const people = await selectPeople(db, actor, date, scope);
  if (people.length < new Set(scope.employeeIds).size) throw new Refusal('access_denied');
  return { date, people, ids: people.map(({ employeeId }) => employeeId) };
}

export type BankHolders = Awaited<ReturnType<typeof findBankHolders>>;
