import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq, isNull, not, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit/function/memoize';
import { asked, builtOnce } from '../data/built-once';
import { isAnyOf } from '../data/bulk';
import type { Queryable } from '../data/database';
import { inForceOn } from '../data/dated';
import { teamsLentTo } from '../data/deputies';
import { foundOrDenied } from '../data/errors';
import { memberships } from '../models/auth';
import { assignments, employees, teamManagers } from '../models/employees';
import type { Actor } from './actor';

// These narrow a query within the actor's company. The query itself must still name the company.

interface Reacher extends Pick<Actor, 'reach'> {
  employeeId: Actor['employeeId'] | Placeholder;
  today: Actor['today'] | Placeholder;
}

export function teamInReach(actor: Reacher, teamId: Column): SQL | undefined {
  if (actor.reach === 'company') return undefined;
  if (actor.reach === 'self') return sql`false`;
  return sql`${teamId} in (select ${teamManagers.teamId} from ${teamManagers}
    where ${teamManagers.employeeId} = ${actor.employeeId}
    union all ${teamsLentTo(actor.employeeId, actor.today)})`;
}

export function employeeInReach(actor: Reacher, employeeId: Column): SQL | undefined {
  if (actor.reach === 'company') return undefined;
  if (actor.reach === 'self') return sql`${employeeId} = ${actor.employeeId}`;
  return sql`${employeeId} in (select ${actor.employeeId}::uuid union
    select ${assignments.employeeId} from ${assignments}
    where ${inForceOn(actor.today)} and ${teamInReach(actor, assignments.teamId)})`;
}

const selectInReach = memoize((reach: Actor['reach']) =>
  builtOnce((db) =>
    db
      .select()
      .from(employees)
      .where(
        and(
          eq(employees.id, sql.placeholder('id')),
          eq(employees.companyId, asked.companyId),
          employeeInReach({ reach, ...asked }, employees.id),
        ),
      ),
  ),
);

/** The employee's row, or a refusal when the actor may not reach them. */
export async function reachEmployee(db: Queryable, actor: Actor, id: string) {
  const { reach, companyId, employeeId, today } = actor;
  return foundOrDenied(await selectInReach(reach)(db, { id, companyId, employeeId, today }));
}

/** Admins who can sign in and are not leaving. */
export const countAdmins = (db: Queryable, companyId: string, among?: SQL) =>
  db.$count(
    memberships,
    and(
      eq(memberships.companyId, companyId),
      eq(memberships.role, 'admin'),
      isNull(memberships.endsAt),
      among,
    ),
  );

/** Nobody changes their own hours, except an admin who has no other admin to ask. */
export async function mayChangeOwnHours(db: Queryable, actor: Actor): Promise<boolean> {
  const others = sql`${memberships.accountId} <> ${actor.accountId}`;
  return actor.role === 'admin' && (await countAdmins(db, actor.companyId, others)) === 0;
}

/** By CPF too, since an employment of theirs may not be linked to their account. */
export const isOwnEmployment = (actor: Actor, employeeId: Column) =>
  sql`exists (select from ${employees} own
    where own.id = ${employeeId} and (own.id = ${actor.employeeId} or own.cpf = ${actor.cpf}))`;

/** Leaves the actor's own out of what waits for their decision. */
export const isReviewableBy = async (db: Queryable, actor: Actor, employeeId: Column) =>
  (await mayChangeOwnHours(db, actor)) ? undefined : not(isOwnEmployment(actor, employeeId));

export async function ownAmong(db: Queryable, actor: Actor, employeeIds: string[]) {
  if (employeeIds.length === 0) return [];
  const own = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(isAnyOf(employees.id, employeeIds), isOwnEmployment(actor, employees.id)));
  return own.map(({ id }) => id);
}

export async function assertNotOwnHours(db: Queryable, actor: Actor, whose: string | string[]) {
  const [own] = await ownAmong(db, actor, [whose].flat());
  if (own && !(await mayChangeOwnHours(db, actor))) throw new Refusal('own_hours');
}
