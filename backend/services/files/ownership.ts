import type { FilePurpose } from '@prumo/core/contracts/files/files';
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { files } from '../../models/files';
import { punchEvidence, punches } from '../../models/ledger';
import type { Caller } from '../actor';

type Reference = Record<'fileId' | 'accountId' | 'companyId', string | SQLWrapper>;

/** A terminal's files belong to no account, so that a device that is enrolled again keeps them. */
export const uploaderOf = (caller: Caller) =>
  caller.kind === 'terminal' ? null : caller.accountId;

/**
 * Matches the row of `files` that a record names, if the record's author uploaded it. Devices choose
 * file ids, so naming somebody else's must give nothing.
 */
export const isUploadOf = (purpose: FilePurpose, { fileId, accountId, companyId }: Reference) =>
  sql`${files.id} = ${fileId} and ${files.purpose} = ${purpose}
    and ${files.companyId} = ${companyId} and ${files.accountId} is not distinct from ${accountId}`;

export async function isPhotoOfPunch(db: Queryable, employeeId: string, fileId: string) {
  const naming = await db
    .select({ id: punches.id })
    .from(punches)
    .innerJoin(punchEvidence, eq(punchEvidence.punchId, punches.id))
    .where(and(eq(punches.employeeId, employeeId), eq(punchEvidence.photoFileId, fileId)));
  return naming.length > 0;
}
