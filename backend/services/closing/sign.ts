import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { signPeriod } from '@prumo/core/contracts/closing/periods';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { lockClosing } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { foundOrDenied, onlyRow } from '../../data/errors';
import { periodMembers, periods, signatures } from '../../models/closing';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { logChanges } from '../change-log/write';
import { factsOf } from '../requests/log-entries';
import { readPeriod } from './read';
import { scopeOfPeriod } from './scope';

export type ClosedPeriod = typeof periods.$inferSelect;

export async function findClosedPeriod(tx: Transaction, periodId: string) {
  const [period] = await tx.select().from(periods).where(eq(periods.id, periodId));
  if (!period) throw new Refusal('period_not_closed');
  return period;
}

/** It holds the whole signature, which is all that remains of one after a reopening. */
export const signatureEntry = (
  { from, to }: ClosedPeriod,
  { id, employeeId, signedAt, mirrorHash, objection }: typeof signatures.$inferSelect,
) => ({
  subject: 'signature' as const,
  subjectId: id,
  employeeId,
  from,
  to,
  changes: factsOf({ signedAt: signedAt.toISOString(), mirrorHash, objection }),
});

export const sign = (
  context: Context,
  actor: Actor,
  periodId: string,
  given: BodyOf<typeof signPeriod>,
) =>
  context.db.transaction(async (tx) => {
    const objection = given.objection ?? null;
    await lockClosing(tx, actor.companyId, 'shared');
    // Refuses a period that is not the caller's, before anything is said about its state.
    await readPeriod(tx, actor, await scopeOfPeriod(tx, actor, periodId));
    const period = await findClosedPeriod(tx, periodId);
    const isTheirs = (table: typeof periodMembers | typeof signatures) =>
      and(eq(table.periodId, periodId), sql`${table.employeeId} = ${actor.employeeId}`);
    const { employeeId, mirrorHash } = foundOrDenied(
      await tx.select().from(periodMembers).where(isTheirs(periodMembers)).for('no key update'),
    );
    if (given.mirrorHash && given.mirrorHash !== mirrorHash) throw new Refusal('mirror_changed');

    const [earlier] = await tx.select().from(signatures).where(isTheirs(signatures));
    if (earlier?.objection === objection)
      return { ...earlier, signedAt: earlier.signedAt.toISOString() };
    if (earlier) throw new Refusal('already_signed');

    const signature = onlyRow(
      await tx
        .insert(signatures)
        .values({ periodId, employeeId, mirrorHash, objection, signedAt: new Date(actor.now) })
        .returning(),
    );
    await logChanges(tx, actor, [{ ...signatureEntry(period, signature), action: 'created' }]);
    return { ...signature, signedAt: signature.signedAt.toISOString() };
  });
