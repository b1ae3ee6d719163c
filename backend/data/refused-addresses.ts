import type { RefusedMail } from '@prumo/core/contracts/mail';
import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import { refusedAddresses } from '../models/mail';
import { builtOnce } from './built-once';
import type { Queryable } from './database';
import { subquery } from './subquery';

export const noteRefusal = (db: Queryable, address: string, refusedAt: Date) =>
  db
    .insert(refusedAddresses)
    .values({ address, refusedAt })
    .onConflictDoUpdate({ target: refusedAddresses.address, set: { refusedAt } });

const deleteRefusal = builtOnce((db) =>
  db.delete(refusedAddresses).where(eq(refusedAddresses.address, sql.placeholder('address'))),
);

export const clearRefusal = (db: Queryable, address: string) => deleteRefusal(db, { address });

/** Null unless the last mail was refused. A newer invite is still on its way, so it hides the refusal. */
export const refusedMailTo = (address: SQLWrapper, invitedAt: SQLWrapper | null = null) =>
  subquery<RefusedMail | null>`select json_build_object('address', refusal.address, 'at', refused_at)
    from ${refusedAddresses} refusal
    where refusal.address = ${address} and (refused_at < ${invitedAt}) is not true`;
