import type { HoursRequest } from '@prumo/core/contracts/requests/requests';
import { leaveWarningsOf, type Leave } from '@prumo/core/rules/requests/leave-warnings';
import { localTimeOf } from '@prumo/core/time/zone';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { files } from '../../models/files';
import { punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import { reasons } from '../../models/reasons';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import { isUploadOf } from '../files/ownership';

export type StoredRequest = typeof requests.$inferSelect;

/** The person's standing requests for the same reason, which count towards the same limit. */
const otherLeaves = subquery<Leave[]>`select coalesce(json_agg(json_build_object(
    'from', other.date, 'to', other.end_date, 'times', other.times)), '[]')
  from ${requests} other
  where ${requests.type} <> 'correction' and other.type <> 'correction'
    and other.employee_id = ${requests.employeeId} and other.reason_code = ${requests.reasonCode}
    and other.id <> ${requests.id}
    and (other.status = 'approved' or (other.status = 'pending' and ${requests.status} = 'pending'))
    and other.end_date >= ${requests.date} - 366 and other.date <= ${requests.endDate} + 366`;

export const selectRequests = (db: Queryable, cursor = NO_CURSOR) =>
  db
    .select({
      cursor,
      request: requests,
      employeeName: employees.name,
      terminatedOn: employees.terminatedOn,
      documentType: files.contentType,
      settings: {
        limitPer: reasons.limitPer,
        limitDays: reasons.limitDays,
        payrollCode: reasons.payrollCode,
      },
      otherLeaves,
      annulledAts: subquery<
        string[]
      >`select coalesce(json_agg(${punches.at} order by ${punches.at}), '[]')
        from ${punches} where ${punches.id} = any(${requests.annulPunchIds})`,
    })
    .from(requests)
    .innerJoin(employees, eq(employees.id, requests.employeeId))
    .leftJoin(
      reasons,
      and(eq(reasons.companyId, requests.companyId), eq(reasons.id, requests.reasonCode)),
    )
    .leftJoin(
      files,
      isUploadOf('document', {
        fileId: requests.docFileId,
        accountId: requests.authorId,
        companyId: requests.companyId,
      }),
    );

type RequestRow = Awaited<ReturnType<typeof selectRequests>>[number];

/** A manager who dislikes someone else's request rejects it, which needs a comment. */
export const isCallersRequest = (actor: Actor, { employeeId, authorId }: StoredRequest) =>
  employeeId === actor.employeeId || authorId === actor.accountId;

export function warningsOf({ request, settings, otherLeaves }: RequestRow) {
  const { type, status, reasonCode: id, date: from, endDate: to, times } = request;
  if (type === 'correction' || status === 'rejected' || status === 'cancelled') return [];
  const reason = { id, limitDays: null, limitPer: 'occasion' as const, ...settings };
  return leaveWarningsOf(reason, { from, to, times }, otherLeaves);
}

export function presentRequest(actor: Actor, row: RequestRow): HoursRequest {
  const { request, employeeName, documentType, annulledAts } = row;
  return {
    ...request,
    employeeName,
    documentType,
    warnings: warningsOf(row),
    annulTimes: annulledAts.map((at) => localTimeOf(Date.parse(at), actor.zone)),
    createdAt: request.createdAt.toISOString(),
    reviewedAt: request.reviewedAt?.toISOString() ?? null,
    cancellable: request.status === 'pending' && isCallersRequest(actor, request),
  };
}
