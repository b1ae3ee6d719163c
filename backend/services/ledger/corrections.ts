import { randomInt } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Instant } from '@prumo/core/time/units';
import { and, eq, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { ledgerHeads, punches } from '../../models/ledger';
import { isDryRun } from '../../data/dry-run';
import type { Actor } from '../actor';
import { linkPunch, lockHead } from './chain';
import { isNeighbourOf } from './neighbours';
import { originColumns } from './origin';

export interface ManualPunch {
  id: string;
  employeeId: string;
  at: Instant;
  reason: string;
  requestId: string;
}

/** A preview must hold up no punch, so it leaves the head alone and numbers its own below zero. */
const spareHead = () => ({ sequence: -randomInt(2, 2 ** 31), nsr: 0, hash: '', fiscalHash: '' });

async function assertNoNeighbours(tx: Transaction, ids: string[]) {
  const added = alias(punches, 'added');
  const [clash] = await tx
    .select({ id: added.id })
    .from(added)
    .innerJoin(punches, and(isNeighbourOf(added.employeeId, added.at), ne(punches.id, added.id)))
    .where(isAnyOf(added.id, ids));
  if (clash) throw new Refusal('punch_already_recorded');
}

/** Adds manual punches. They join the hash chain but take no NSR, so they stay out of the AFD. */
export async function appendCorrections(tx: Transaction, actor: Actor, corrections: ManualPunch[]) {
  if (corrections.length === 0) return;
  const { companyId, accountId } = actor;
  const head = isDryRun(tx) ? spareHead() : await lockHead(tx, companyId);
  const method = 'correction';
  await tx.insert(punches).values(
    corrections.map(({ id, employeeId, at, reason, requestId }): typeof punches.$inferInsert => ({
      ...originColumns({ source: 'manual', accountId, reason, requestId }),
      ...linkPunch(head, { employeeId, at, method }),
      id,
      companyId,
      employeeId,
      at: new Date(at),
      receivedAt: new Date(actor.now),
      method,
      events: ['manual'],
    })),
  );
  await assertNoNeighbours(
    tx,
    corrections.map(({ id }) => id),
  );
  if (isDryRun(tx)) return;
  await tx
    .update(ledgerHeads)
    .set({ sequence: head.sequence, hash: head.hash })
    .where(eq(ledgerHeads.companyId, companyId));
}
