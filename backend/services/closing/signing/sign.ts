import type { signPeriod } from '@prumo/core/contracts/closing/signatures';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../../../data/errors';
import { periodMembers, signatures } from '../../../models/closing';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { appendToLog, type LogAuthor } from '../../change-log/write';
import { hoursTransaction, type HoursTransaction } from '../../hours/change-hours';
import { signatureEntry } from '../log-entries';
import { readPeriod } from '../read';
import { scopeOfPeriod } from '../scope';
import { presentMember, type Member, type Signature } from './signers';

type SignatureDraft = BodyOf<typeof signPeriod> &
  Pick<
    typeof signatures.$inferInsert,
    'periodId' | 'employeeId' | 'method' | 'recordedByName' | 'scanFileId'
  >;

const present = (member: Member, signature: Signature) => ({
  ...presentMember(member, signature),
  id: signature.id,
  signedAt: signature.signedAt.toISOString(),
});

/** Every way of signing ends here. Sending the same signature again gives the first answer. */
export async function recordSignature(
  tx: HoursTransaction,
  author: LogAuthor,
  draft: SignatureDraft,
) {
  const { periodId, employeeId, objection = null, scanFileId = null } = draft;
  const [member] = await tx
    .select()
    .from(periodMembers)
    .where(and(eq(periodMembers.periodId, periodId), eq(periodMembers.employeeId, employeeId)))
    .for('no key update');
  if (!member) throw new Refusal('period_not_closed');
  const { sealId, mirrorHash } = member;
  if (draft.mirrorHash && draft.mirrorHash !== mirrorHash) throw new Refusal('mirror_changed');

  const [earlier] = await tx.select().from(signatures).where(eq(signatures.sealId, sealId));
  if (earlier?.objection === objection && earlier.scanFileId === scanFileId) {
    return present(member, earlier);
  }
  if (earlier) throw new Refusal('already_signed');

  const signed = { sealId, mirrorHash, signedAt: new Date(author.now) };
  const signature = onlyRow(
    await tx
      .insert(signatures)
      .values({ ...draft, ...signed })
      .returning(),
  );
  await appendToLog(tx, author, [{ ...signatureEntry(member, signature), action: 'created' }]);
  return present(member, signature);
}

export const sign = (
  context: Context,
  actor: Actor,
  periodId: string,
  given: BodyOf<typeof signPeriod>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const { status, member } = await readPeriod(
      tx,
      actor,
      await scopeOfPeriod(tx, actor, periodId),
    );
    if (!member) throw new Refusal(status === 'open' ? 'period_not_closed' : 'access_denied');
    const { employeeId } = member;
    return recordSignature(tx, actor, { ...given, periodId, employeeId, method: 'app' });
  });
