import type { ClosingScope } from '@prumo/core/contracts/closing/periods';
import { instantOf } from '@prumo/core/time/zone';
import { and, eq, isNull, lt, or, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import { lockClosing } from '../../../data/closed-periods';
import { findClosings, isMembersSignature } from '../../../data/closings';
import type { Transaction } from '../../../data/database';
import { employees } from '../../../models/employees';
import { periodMembers, signatures } from '../../../models/closing';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { publish } from '../../events';
import { enqueue, type Job } from '../../job-queue';
import { sendLetter } from '../../../plumbing/mail/letter';
import { findRecipients } from '../../../plumbing/mail/recipients';
import { signingLetter, type SigningCall } from '../letters';
import { reachScope, sealedInScope } from '../scope';
import { isAwaited } from './signers';

export const mailSigningCall: Job<SigningCall & { employeeId: string }> = {
  name: 'mail-signing-call',
  // A whole company's worth must not delay receipts.
  priority: 20,
  async run(context, { employeeId, ...call }) {
    const closing = (await findClosings(context.db, [employeeId], call.month)).get(employeeId);
    if (!closing || closing.signature) return;
    for (const recipient of (await findRecipients(context.db, [employeeId])).values()) {
      await sendLetter(context, recipient, signingLetter(recipient.language, call));
    }
  },
};

/** Tells the members who match `among` and have yet to sign. */
export async function askToSign(tx: Transaction, actor: Actor, among?: SQL, reminder = false) {
  const awaited = await tx
    .select({
      employeeId: employees.id,
      sealId: periodMembers.sealId,
      month: periodMembers.month,
      from: periodMembers.firstDay,
      to: periodMembers.lastDay,
    })
    .from(periodMembers)
    .innerJoin(employees, eq(employees.id, periodMembers.employeeId))
    .leftJoin(signatures, isMembersSignature)
    .where(and(among, isAwaited(actor)))
    .orderBy(employees.id)
    .for('no key update', { of: periodMembers });
  await publish(
    tx,
    'signatureAsked',
    awaited.map((call) => ({ ...call, reminder, askedOn: actor.today })),
  );
  const recipients = await findRecipients(
    tx,
    awaited.map(({ employeeId }) => employeeId),
  );
  const calls = awaited.filter(({ employeeId }) => recipients.has(employeeId));
  await enqueue(
    tx,
    mailSigningCall,
    calls.map((call) => ({ ...call, reminder })),
  );
  return { mailedIds: [...recipients.keys()], withoutEmail: awaited.length - calls.length };
}

export const remind = (context: Context, actor: Actor, asked: ClosingScope) =>
  context.db.transaction(async (tx) => {
    await lockClosing(tx, actor.companyId, 'shared');
    const inScope = sealedInScope(actor, await reachScope(tx, actor, asked));
    const midnight = new Date(instantOf(actor.today, '00:00', actor.zone));
    const notToday = or(isNull(periodMembers.remindedAt), lt(periodMembers.remindedAt, midnight));
    const { mailedIds, withoutEmail } = await askToSign(tx, actor, and(inScope, notToday), true);
    await tx
      .update(periodMembers)
      .set({ remindedAt: new Date(actor.now) })
      .where(and(inScope, isAnyOf(periodMembers.employeeId, mailedIds)));
    return { reminded: mailedIds.length, withoutEmail };
  });
