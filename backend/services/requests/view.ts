import type { HoursRequest } from '@prumo/core/contracts/requests/requests';
import { localTimeOf } from '@prumo/core/time/zone';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { files } from '../../models/files';
import { punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import { isUploadOf } from '../files/ownership';

export type StoredRequest = typeof requests.$inferSelect;

export const selectRequests = (db: Queryable, cursor = NO_CURSOR) =>
  db
    .select({
      cursor,
      request: requests,
      employeeName: employees.name,
      documentType: files.contentType,
      annulledAts: subquery<
        string[]
      >`select coalesce(json_agg(${punches.at} order by ${punches.at}), '[]')
        from ${punches} where ${punches.id} = any(${requests.annulPunchIds})`,
    })
    .from(requests)
    .innerJoin(employees, eq(employees.id, requests.employeeId))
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

export function presentRequest(actor: Actor, row: RequestRow): HoursRequest {
  const { request, employeeName, documentType, annulledAts } = row;
  return {
    ...request,
    employeeName,
    documentType,
    annulTimes: annulledAts.map((at) => localTimeOf(Date.parse(at), actor.zone)),
    createdAt: request.createdAt.toISOString(),
    reviewedAt: request.reviewedAt?.toISOString() ?? null,
    cancellable: request.status === 'pending' && isCallersRequest(actor, request),
  };
}
