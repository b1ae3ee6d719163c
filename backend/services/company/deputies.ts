import type { ChangeAction } from '@prumo/core/contracts/change-log/change-log';
import type {
  Deputy,
  listDeputyCandidates,
  nameDeputy,
} from '@prumo/core/contracts/company/deputies';
import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import type { PageQuery } from '@prumo/core/contracts/paging';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq, getTableColumns, gte, lte, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable, Transaction } from '../../data/database';
import { foundOrDenied, onlyRow } from '../../data/errors';
import { stillEmployedOn } from '../../data/headcount';
import { keyset, keysetByName, NO_CURSOR } from '../../data/paging';
import { memberships } from '../../models/auth';
import { deputies } from '../../models/deputies';
import { employees, teamManagers } from '../../models/employees';
import type { Actor } from '../actor';
import { logChanges } from '../change-log/write';
import type { Context } from '../context';
import { employeeInReach, reachEmployee } from '../reach';

const managers = alias(employees, 'managers');

const selectDeputies = (db: Queryable, cursor = NO_CURSOR) =>
  db
    .select({
      ...getTableColumns(deputies),
      managerName: managers.name,
      deputyName: employees.name,
      cursor,
    })
    .from(deputies)
    .innerJoin(managers, eq(managers.id, deputies.managerId))
    .innerJoin(employees, eq(employees.id, deputies.deputyId));

const concerns = ({ companyId, employeeId, reach }: Actor) =>
  and(
    eq(deputies.companyId, companyId),
    sql`${employeeId} in (${deputies.managerId}, ${deputies.deputyId})`.if(reach !== 'company'),
  );

const isCandidate = (actor: Actor) =>
  and(
    eq(employees.companyId, actor.companyId),
    stillEmployedOn(actor.today),
    sql`${employees.id} in (select ${memberships.employeeId} from ${memberships})`,
    or(ne(employees.role, 'employee'), employeeInReach(actor, employees.id) ?? sql`true`),
  );

const log = (tx: Transaction, actor: Actor, action: ChangeAction, turn: Deputy) =>
  logChanges(tx, actor, [
    {
      subject: 'deputy',
      action,
      subjectId: turn.id,
      subjectName: turn.deputyName,
      from: turn.from,
      to: turn.to,
      changes: { managerNames: { from: null, to: [turn.managerName] } },
    },
  ]);

export async function findDeputies({ db }: Context, actor: Actor, query: PageQuery) {
  const page = keyset(query, deputies.from, deputies.id);
  return page.pageOf(
    await selectDeputies(db, page.cursor)
      .where(and(concerns(actor), gte(deputies.to, actor.today), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export async function findCandidates(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof listDeputyCandidates>,
) {
  const page = keysetByName(employees, actor.companyId, query);
  return page.pageOf(
    await db
      .select({ id: employees.id, name: employees.name, cursor: page.cursor })
      .from(employees)
      .where(and(page.where, isCandidate(actor)))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export const readCandidate = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(
    await db
      .select()
      .from(employees)
      .where(and(eq(employees.id, id), isCandidate(actor))),
  );

/** A deputy leads no team of their own, and so cannot pass the turn on. */
async function managerFor(tx: Transaction, actor: Actor, managerId = actor.employeeId) {
  if (!managerId) throw new Refusal('required', { field: 'managerId' });
  if (managerId !== actor.employeeId && actor.reach !== 'company')
    throw new Refusal('access_denied');
  const { role } = await reachEmployee(tx, actor, managerId);
  const teamsLed = await tx.$count(teamManagers, eq(teamManagers.employeeId, managerId));
  if (role === 'employee' || teamsLed === 0) throw new Refusal('leads_no_team');
  return managerId;
}

export const addDeputy = ({ db }: Context, actor: Actor, given: BodyOf<typeof nameDeputy>) =>
  db.transaction(async (tx) => {
    const { deputyId, from, to } = given;
    await readCandidate(tx, actor, deputyId);
    const managerId = await managerFor(tx, actor, given.managerId);
    if (deputyId === managerId) throw new Refusal('own_deputy', { field: 'deputyId' });
    if (to < actor.today) throw new Refusal('deputy_dates_over', { field: 'to' });
    const overlaps = and(
      eq(deputies.managerId, managerId),
      eq(deputies.deputyId, deputyId),
      lte(deputies.from, to),
      gte(deputies.to, from),
    );
    if (await tx.$count(deputies, overlaps)) throw new Refusal('already_deputy');

    const { id } = onlyRow(
      await tx
        .insert(deputies)
        .values({ companyId: actor.companyId, managerId, deputyId, from, to })
        .returning(),
    );
    const turn = onlyRow(await selectDeputies(tx).where(eq(deputies.id, id)));
    await log(tx, actor, 'created', turn);
    return turn;
  });

export const endDeputy = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const isTurn = and(eq(deputies.id, id), concerns(actor));
    const turn = foundOrDenied(await selectDeputies(tx).where(isTurn));
    await tx.delete(deputies).where(isTurn);
    await log(tx, actor, 'removed', turn);
  });
