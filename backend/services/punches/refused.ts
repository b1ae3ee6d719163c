import type { Refusal } from '@prumo/core/contracts/refusal';
import type { Queryable } from '../../data/database';
import { refusedPunches } from '../../models/terminals';
import type { Arrival } from '../ledger/arrival';

/** Whoever punched at a terminal saw it confirmed and has walked away, so their manager must know. */
export async function keepTerminalRefusal(db: Queryable, arrival: Arrival, { code }: Refusal) {
  const { actor, origin, draft, employeeId, at } = arrival;
  const isOwnEmployee = code !== 'access_denied';
  if (origin.source !== 'terminal' || !isOwnEmployee) return;
  await db
    .insert(refusedPunches)
    .values({
      id: draft.id,
      terminalId: origin.terminalId,
      employeeId,
      at: new Date(at),
      receivedAt: new Date(actor.now),
      code,
    })
    .onConflictDoNothing();
}
