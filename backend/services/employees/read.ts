import type { employeeEndpoints } from '@prumo/core/contracts/employees';
import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { LATEST_DATE } from '@prumo/core/time/calendar';
import { and, eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignmentOn } from '../../data/dated';
import { foundOrDenied } from '../../data/errors';
import { contains, keysetByName, NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { memberships } from '../../models/accounts';
import { punches } from '../../models/ledger';
import { assignments, employees, positions, teams } from '../../models/people';
import { shifts } from '../../models/shifts';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { employeeInReach } from '../reach';

const { pinHash, qrToken, nfcTagId, foldedName, ...publicColumns } = getTableColumns(employees);

/** Employees as the API shows them. The caller's `where` must name the company. */
export const selectEmployees = (db: Queryable, actor: Actor, cursor = NO_CURSOR) =>
  db
    .select({
      ...publicColumns,
      cursor,
      authUserId: memberships.accountId,
      hasPin: sql<boolean>`${pinHash} is not null`,
      nfcTagId: sql<string | null>`${actor.role === 'admin' ? nfcTagId : null}::text`,
      started: sql<boolean>`coalesce(${employees.trackedFrom} <= ${actor.today},
        ${subquery`select true from ${punches} where ${punches.employeeId} = ${employees.id}
          order by ${punches.at} limit 1`}, false)`,
      invitedAt: sql<string | null>`to_json(${employees.invitedAt})`,
      positionTitle: positions.title,
      teamId: teams.id,
      teamName: teams.name,
      shiftId: shifts.id,
      shiftName: shifts.name,
      nextMoveOn: sql<string | null>`nullif(${assignments.effectiveTo}, ${LATEST_DATE}) + 1`,
    })
    .from(employees)
    .innerJoin(assignments, assignmentOn(employees.id, actor.today))
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .leftJoin(shifts, eq(shifts.id, assignments.shiftId))
    .leftJoin(positions, eq(positions.id, employees.positionId))
    .leftJoin(memberships, eq(memberships.employeeId, employees.id));

export const readEmployee = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(
    await selectEmployees(db, actor).where(
      and(
        eq(employees.id, id),
        eq(employees.companyId, actor.companyId),
        employeeInReach(actor, employees.id),
      ),
    ),
  );

/** By name or registration, or by a whole CPF, masked or not. */
export const employeeMatches = (search: string | null | undefined) =>
  search
    ? or(
        contains(foldedName, search),
        contains(sql`lower(${employees.registration})`, search),
        eq(employees.cpf, search.replace(/[.-]/g, '')),
      )
    : undefined;

export async function findEmployees(
  { db }: Context,
  actor: Actor,
  { search, teamId, shiftId, leaders, ...query }: QueryOf<typeof employeeEndpoints.list>,
) {
  const page = keysetByName(employees, actor.companyId, query);
  const rows = await selectEmployees(db, actor, page.cursor)
    .where(
      and(
        page.where,
        employeeInReach(actor, employees.id),
        employeeMatches(search),
        teamId ? eq(assignments.teamId, teamId) : undefined,
        shiftId ? eq(assignments.shiftId, shiftId) : undefined,
        leaders ? ne(employees.role, 'employee') : undefined,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows);
}
