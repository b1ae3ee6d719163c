import type { RefusedMail } from '@prumo/core/contracts/mail';
import { eq, type SQLWrapper } from 'drizzle-orm';
import { refusedAddresses } from '../models/mail';
import type { Queryable } from './database';
import { subquery } from './subquery';

export const noteRefusal = (db: Queryable, address: string, refusedAt: Date) =>
  db
    .insert(refusedAddresses)
    .values({ address, refusedAt })
    .onConflictDoUpdate({ target: refusedAddresses.address, set: { refusedAt } });

export const clearRefusal = (db: Queryable, address: string) =>
  db.delete(refusedAddresses).where(eq(refusedAddresses.address, address));

/** Null unless the last mail was refused. A newer invite is still on its way, so it hides the refusal. */
export const refusedMailTo = (address: SQLWrapper, invitedAt: SQLWrapper | null = null) =>
  subquery<RefusedMail | null>`select json_build_object('address', refusal.address, 'at', refused_at)
    from ${refusedAddresses} refusal
    where refusal.address = ${address} and (refused_at < ${invitedAt}) is not true`;
