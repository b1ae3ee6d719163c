import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listRequests } from '@prumo/core/contracts/requests/requests';
import { Refusal } from '@prumo/core/contracts/refusal';
import { mayBeMedical } from '@prumo/core/rules/requests/medical';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { keyset } from '../../data/paging';
import { isInTeamOn } from '../../data/team-members';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import { readAccessPolicy } from '../company/access-policy';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import { openDocument } from '../files/open-document';
import { employeeInReach, isReviewableBy, reachEmployee } from '../reach';
import type { HoursTransaction } from '../hours/change-hours';
import { countPlanRequests } from '../rosters/requests/queue';
import { countVacationRequests } from '../vacations/queue';
import { isCallersRequest, presentRequest, selectRequests } from './view';

type RequestQuery = QueryOf<typeof listRequests>;

const requestInReach = (actor: Actor) =>
  and(eq(requests.companyId, actor.companyId), employeeInReach(actor, requests.employeeId));

const isAmong = (actor: Actor, ids: string[]) =>
  and(isAnyOf(requests.id, ids), requestInReach(actor));

export async function readRequests(db: Queryable, actor: Actor, ids: string[]) {
  const rows = await selectRequests(db).where(isAmong(actor, ids));
  return rows.map((row) => presentRequest(actor, row));
}

export const readRequest = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(await readRequests(db, actor, [id]));

export async function assertAllInReach(db: Queryable, actor: Actor, ids: string[]) {
  const reached = await db.$count(requests, isAmong(actor, ids));
  if (reached < new Set(ids).size) throw new Refusal('access_denied');
}

/** Whoever comes second waits here, and then reads what the first one decided. */
export const lockRequests = (tx: HoursTransaction, actor: Actor, ids: string[]) =>
  tx.select().from(requests).where(isAmong(actor, ids)).orderBy(requests.id).for('update');

export const lockRequest = async (tx: HoursTransaction, actor: Actor, id: string) =>
  foundOrDenied(await lockRequests(tx, actor, [id]));

async function matching(db: Queryable, actor: Actor, filter: Partial<RequestQuery>) {
  const { employeeId, teamId, type, status, reasonCode, date } = filter;
  if (employeeId) await reachEmployee(db, actor, employeeId);
  if (teamId) await readTeam(db, actor, teamId);
  return and(
    employeeId ? eq(requests.employeeId, employeeId) : requestInReach(actor),
    isInTeamOn(requests.employeeId, actor.today, teamId),
    type && eq(requests.type, type),
    status && eq(requests.status, status),
    reasonCode ? eq(requests.reasonCode, reasonCode) : undefined,
    sql`${date}::date between ${requests.date} and ${requests.endDate}`.if(date),
  );
}

async function awaitsReviewBy(db: Queryable, actor: Actor, filter: Partial<RequestQuery>) {
  const pending = await matching(db, actor, { ...filter, status: 'pending' });
  return and(pending, await isReviewableBy(db, actor, requests.employeeId));
}

async function pageOfRequests(
  db: Queryable,
  actor: Actor,
  page: ReturnType<typeof keyset>,
  condition: SQL | undefined,
) {
  const rows = await selectRequests(db, page.cursor)
    .where(and(condition, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return { items: items.map((row) => presentRequest(actor, row)), nextCursor };
}

export async function findRequests({ db }: Context, actor: Actor, query: RequestQuery) {
  const page = keyset(query, requests.createdAt, requests.id, 'desc');
  return pageOfRequests(db, actor, page, await matching(db, actor, query));
}

export async function findReviewQueue({ db }: Context, actor: Actor, query: RequestQuery) {
  const page = keyset(query, requests.createdAt, requests.id);
  return pageOfRequests(db, actor, page, await awaitsReviewBy(db, actor, query));
}

/** The length of the actor's review queue, vacation requests included. */
export async function countPendingRequests(db: Queryable, actor: Actor, teamId?: string) {
  const aboutHours = await db.$count(requests, await awaitsReviewBy(db, actor, { teamId }));
  const aboutPlans = await countPlanRequests(db, actor, teamId);
  return aboutHours + aboutPlans + (await countVacationRequests(db, actor, teamId));
}

export async function linkToDocument(context: Context, actor: Actor, id: string) {
  const { db } = context;
  const { request, documentType } = foundOrDenied(
    await selectRequests(db).where(isAmong(actor, [id])),
  );
  const { docFileId, employeeId, date: from, endDate: to } = request;
  if (!docFileId || !documentType) throw new Refusal('not_found');
  const isThirdParty = actor.role !== 'admin' && !isCallersRequest(actor, request);
  if (isThirdParty && mayBeMedical(request.reasonCode)) {
    const { medicalDocumentsForAdmins } = await readAccessPolicy(db, actor);
    if (medicalDocumentsForAdmins) throw new Refusal('document_for_admins');
  }
  const file = { id: docFileId, contentType: documentType };
  return openDocument(context, actor, file, { employeeId, from, to });
}
