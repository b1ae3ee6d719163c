import { randomInt, randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Instant } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { ledgerHeads, punches } from '../../models/ledger';
import { isDryRun } from '../../data/dry-run';
import type { Actor } from '../actor';
import { linkPunch, lockHead } from './chain';
import { isNeighbourOf } from './neighbours';
import { originColumns } from './origin';

interface Correction {
  employeeId: string;
  at: Instant;
  reason: string;
  requestId: string;
}

/** A preview must hold up no punch, so it leaves the head alone and numbers its own below zero. */
const spareHead = () => ({ sequence: -randomInt(2, 2 ** 31), nsr: 0, hash: '', fiscalHash: '' });

/** Adds a manual punch. It joins the hash chain but takes no NSR, so it stays out of the AFD. */
export async function appendCorrection(tx: Transaction, actor: Actor, correction: Correction) {
  const { companyId, accountId } = actor;
  const { employeeId, at, reason, requestId } = correction;
  const head = isDryRun(tx) ? spareHead() : await lockHead(tx, companyId);
  if (await tx.$count(punches, isNeighbourOf(employeeId, isoOf(at)))) {
    throw new Refusal('punch_already_recorded');
  }

  const id = randomUUID();
  const method = 'correction';
  await tx.insert(punches).values({
    ...originColumns({ source: 'manual', accountId, reason, requestId }),
    ...linkPunch(head, { employeeId, at, method }),
    id,
    companyId,
    employeeId,
    at: new Date(at),
    receivedAt: new Date(actor.now),
    method,
    events: ['manual'],
  });
  if (isDryRun(tx)) return id;
  await tx
    .update(ledgerHeads)
    .set({ sequence: head.sequence, hash: head.hash })
    .where(eq(ledgerHeads.companyId, companyId));
  return id;
}
