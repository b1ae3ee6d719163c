import { Refusal } from '@prumo/core/contracts/refusal';
import type { PlanRequest } from '@prumo/core/contracts/rosters/requests';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../../data/database';
import { foundOrDenied, onlyRow } from '../../../data/errors';
import { planRequests } from '../../../models/rosters';
import type { Actor } from '../../actor';
import { publish } from '../../events';
import type { PlanKey } from '../../schedules/read-plans';

export type RequestRecord = typeof planRequests.$inferSelect;

const isOpen = inArray(planRequests.status, ['offered', 'pending']);

export const viewOf = (actor: Actor, record: RequestRecord): PlanRequest => ({
  ...record,
  comment: actor.employeeId && actor.employeeId === record.colleagueId ? null : record.comment,
});

export const involves = (employeeId: string) =>
  or(eq(planRequests.askerId, employeeId), eq(planRequests.colleagueId, employeeId));

export const lockRequest = async (tx: Transaction, actor: Actor, id: string, mayAct?: SQL) =>
  foundOrDenied(
    await tx
      .select()
      .from(planRequests)
      .where(and(eq(planRequests.id, id), eq(planRequests.companyId, actor.companyId), mayAct))
      .for('update'),
  );

const announce = (tx: Transaction, records: RequestRecord[]) =>
  publish(
    tx,
    'planRequestMoved',
    records.map(({ id }) => ({ requestId: id })),
  );

export async function updateRequests(
  tx: Transaction,
  which: SQL | undefined,
  change: Partial<Pick<RequestRecord, 'status' | 'comment'>> & { edits?: SQL },
) {
  const records = await tx.update(planRequests).set(change).where(which).returning();
  await announce(tx, records);
  return records;
}

export const setStatus = async (
  tx: Transaction,
  { id }: RequestRecord,
  status: RequestRecord['status'],
  comment: string | null = null,
) => onlyRow(await updateRequests(tx, eq(planRequests.id, id), { status, comment }));

type NewRequest = Omit<
  typeof planRequests.$inferInsert,
  'companyId' | 'status' | 'authorId' | 'askerName' | 'createdAt'
>;

/** Whoever asks, or is asked to cover, has at most one open request for a date. */
export async function insertRequest(tx: Transaction, actor: Actor, request: NewRequest) {
  const { date, askerId, colleagueId } = request;
  const sameDay = and(isOpen, eq(planRequests.date, date), involves(askerId ?? colleagueId ?? ''));
  if (await tx.$count(planRequests, sameDay)) {
    throw new Refusal('plan_request_open', { date, field: 'date' });
  }
  const records = await tx
    .insert(planRequests)
    .values({
      ...request,
      companyId: actor.companyId,
      status: colleagueId ? 'offered' : 'pending',
      authorId: actor.accountId,
      askerName:
        request.edits.find((edit) => edit.employeeId === askerId)?.employeeName ?? actor.name,
      createdAt: new Date(actor.now),
    })
    .returning();
  await announce(tx, records);
  return onlyRow(records);
}

/** A published roster has given these days off, whatever was offered in exchange for them. */
export async function grantDaysOff(tx: Transaction, days: PlanKey[]) {
  if (days.length === 0) return;
  const asked = days.map(({ employeeId, date }) =>
    and(eq(planRequests.askerId, employeeId), eq(planRequests.date, date)),
  );
  await updateRequests(
    tx,
    and(eq(planRequests.kind, 'day_off'), eq(planRequests.status, 'pending'), or(...asked)),
    { status: 'approved', edits: sql`jsonb_build_array(${planRequests.edits} -> 0)` },
  );
}

/** For a person's data export: only their own side of each. */
export async function readRequestsAbout(db: Queryable, employeeId: string) {
  const records = await db
    .select()
    .from(planRequests)
    .where(involves(employeeId))
    .orderBy(planRequests.createdAt);
  return records.map(({ kind, status, createdAt, askerId, comment, edits }) => ({
    kind,
    status,
    createdAt,
    comment: askerId === employeeId ? comment : null,
    days: edits.filter((edit) => edit.employeeId === employeeId),
  }));
}
