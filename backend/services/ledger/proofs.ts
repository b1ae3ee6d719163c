import type { PunchDraft } from '@prumo/core/contracts/punches/punches';
import type { Instant } from '@prumo/core/time/units';
import type { LostReceipt, punches } from '../../models/ledger';
import type { Context } from '../context';
import { sameSecret, signFor } from '../secrets';

interface ProvenPunch {
  id: string;
  employeeId: string;
  at: Instant;
}

const signed = (context: Context, { id, employeeId, at }: ProvenPunch, receipt: string) =>
  `${receipt}.${signFor(context, 'punch proof', [id, employeeId, at, receipt].join(' '))}`;

/** The server's word that it recorded a punch. A device keeps it, so it outlives the database. */
export function proofOf(context: Context, punch: typeof punches.$inferSelect): string {
  const { id, employeeId, at, nsr, receivedAt, fiscalHash } = punch;
  const receipt = [nsr, receivedAt.getTime(), fiscalHash].join('.');
  return signed(context, { id, employeeId, at: at.getTime() }, receipt);
}

/** A proof that is not this punch's is passed over, and the punch is judged like any late one. */
export function lostReceiptsOf(context: Context, draft: PunchDraft, employeeId: string) {
  if (!draft.proofs) return [];
  const punch = { id: draft.id, employeeId, at: Date.parse(draft.at) };
  return [...new Set(draft.proofs)].flatMap((proof): LostReceipt[] => {
    const [nsr, receivedAt, fiscalHash = ''] = proof.split('.');
    return sameSecret(proof, signed(context, punch, [nsr, receivedAt, fiscalHash].join('.')))
      ? [{ nsr: Number(nsr), receivedAt: Number(receivedAt), fiscalHash }]
      : [];
  });
}
