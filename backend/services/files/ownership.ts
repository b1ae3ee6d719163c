import type { FilePurpose } from '@prumo/core/contracts/files/files';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { files } from '../../models/files';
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
