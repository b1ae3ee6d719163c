import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type {
  Employee,
  employeeEndpoints,
  EmployeeFilter,
  SignInState,
} from '@prumo/core/contracts/employees/employees';
import { LATEST_DATE } from '@prumo/core/time/calendar';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, getTableColumns, gte, ne, or, sql, type Column } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignmentOn } from '../../data/dated';
import { foundOrDenied } from '../../data/errors';
import { everEmployed, stillEmployedOn } from '../../data/headcount';
import { contains, NO_CURSOR, sortedKeyset } from '../../data/paging';
import { firstPunchAt } from '../../data/punch-status';
import { refusedMailTo } from '../../data/refused-addresses';
import { subquery } from '../../data/subquery';
import { transferredTo } from '../../data/transfers';
import { agreements } from '../../models/agreements';
import { accounts, memberships, oneTimeCodes } from '../../models/auth';
import { assignments, employees, positions, teams } from '../../models/employees';
import { shifts } from '../../models/schedules/shifts';
import { mailAddress } from '../../plumbing/mail/recipients';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { employeeInReach } from '../reach';

const { pinHash, qrToken, nfcTagId, foldedName, ...publicColumns } = getTableColumns(employees);

const hasStarted = ({ today, zone }: Actor) =>
  sql<boolean>`coalesce(${employees.trackedFrom} <= ${today}, ${firstPunchAt(zone)} is not null)`;

const ofTheirAccount = sql`from ${memberships} join ${accounts} on ${accounts.id} = ${memberships.accountId}
  where ${memberships.employeeId} = ${employees.id}`;

/** Null for someone who has no account. */
export const accountKind = subquery<'email' | 'cpf' | null>`
  select case when ${accounts.email} is null then 'cpf' else 'email' end ${ofTheirAccount}`;

const login = subquery<Employee['login']>`
  select json_build_object('name', ${accounts.name}, 'email', ${accounts.email}) ${ofTheirAccount}`;

const refusedMail = refusedMailTo(mailAddress, employees.invitedAt);

const signInState = ({ now }: Actor) =>
  sql<SignInState>`coalesce(${accountKind}, case
    when ${employees.email} is not null and ${employees.invitedAt} is not null
      and ${refusedMail} is null then 'invited'
    when exists (select from ${oneTimeCodes} where ${oneTimeCodes.subjectId} = ${employees.id}
      and ${oneTimeCodes.kind} = 'activation' and ${oneTimeCodes.expiresAt} > ${isoOf(now)})
      then 'code_issued'
    else 'none' end)`;

const forAdmins = ({ role }: Actor, secret: Column) =>
  sql<string | null>`${role === 'admin' ? secret : null}::text`;

/** Employees as the API shows them. The caller's `where` must name the company. */
export const selectEmployees = (db: Queryable, actor: Actor, cursor = NO_CURSOR) =>
  db
    .select({
      ...publicColumns,
      cursor,
      authUserId: memberships.accountId,
      login: actor.role === 'admin' ? login : sql<null>`null`,
      employed: stillEmployedOn(actor.today),
      transferredTo,
      hasPin: sql<boolean>`${pinHash} is not null`,
      nfcTagId: forAdmins(actor, nfcTagId),
      qrToken: forAdmins(actor, qrToken),
      started: hasStarted(actor),
      signIn: signInState(actor),
      refusedMail,
      invitedAt: sql<string | null>`to_json(${employees.invitedAt})`,
      positionTitle: positions.title,
      teamId: teams.id,
      teamName: teams.name,
      shiftId: shifts.id,
      shiftName: shifts.name,
      agreementId: agreements.id,
      agreementName: agreements.name,
      regime: assignments.regime,
      siteIds: assignments.siteIds,
      startingWeek: assignments.startingWeek,
      nextMoveOn: sql<string | null>`nullif(${assignments.effectiveTo}, ${LATEST_DATE}) + 1`,
    })
    .from(employees)
    .innerJoin(assignments, assignmentOn(employees.id, actor.today))
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .leftJoin(shifts, eq(shifts.id, assignments.shiftId))
    .leftJoin(agreements, eq(agreements.id, assignments.agreementId))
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

/** For a query that joins today's assignment. */
export const passesFilter = (actor: Actor, filter: EmployeeFilter) =>
  and(
    eq(employees.companyId, actor.companyId),
    employeeInReach(actor, employees.id),
    everEmployed,
    employeeMatches(filter.search),
    // Someone who is working their notice is among both the active and the deactivated.
    filter.active ? stillEmployedOn(actor.today) : undefined,
    filter.active === false ? eq(employees.active, false) : undefined,
    filter.teamId ? eq(assignments.teamId, filter.teamId) : undefined,
    filter.shiftId ? eq(assignments.shiftId, filter.shiftId) : undefined,
    filter.agreementId ? eq(assignments.agreementId, filter.agreementId) : undefined,
    filter.leftSince
      ? and(gte(employees.terminatedOn, filter.leftSince), sql`${transferredTo} is null`)
      : undefined,
    filter.leaders ? ne(employees.role, 'employee') : undefined,
    filter.started === undefined ? undefined : eq(hasStarted(actor), filter.started),
    filter.hasAccount === undefined
      ? undefined
      : eq(sql`(${accountKind} is not null)`, filter.hasAccount),
    filter.mailRefused === undefined
      ? undefined
      : eq(sql`(${refusedMail} is not null)`, filter.mailRefused),
  );

const sortKeys = {
  name: foldedName,
  // Padded to the longest that there can be, so that 9 comes before 10.
  registration: sql`lpad(lower(${employees.registration}), 20, '0')`,
  team: teams.foldedName,
  position: sql`coalesce(${positions.foldedName}, '')`,
  shift: sql`coalesce(${shifts.foldedName}, '')`,
  hiredOn: employees.hiredOn,
};

export async function findEmployees(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof employeeEndpoints.list>,
) {
  const page = sortedKeyset(query, sortKeys, foldedName, employees.id);
  const rows = await selectEmployees(db, actor, page.cursor)
    .where(and(passesFilter(actor, query), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows);
}

export async function findEmployeeIds({ db }: Context, actor: Actor, filter: EmployeeFilter) {
  const rows = await db
    .select({ id: employees.id })
    .from(employees)
    .innerJoin(assignments, assignmentOn(employees.id, actor.today))
    .where(passesFilter(actor, filter));
  return { employeeIds: rows.map(({ id }) => id) };
}
