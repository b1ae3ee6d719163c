import type { BankEntry, BankEntryDraft } from '@prumo/core/contracts/hours/bank';
import { Refusal } from '@prumo/core/contracts/refusal';
import { splitPayout, summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { formatDuration } from '@prumo/core/time/minutes';
import type { LocalDate, Minutes } from '@prumo/core/time/units';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../../../data/database';
import { onlyRow } from '../../../data/errors';
import { bankEntries } from '../../../models/hours';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { reachEmployee } from '../../reach';
import { settleBatch } from '../settlement/settle-batch';
import { hoursTransaction } from '../change-hours';
import { bankPosition } from './balances';
import { postBankEntries } from './post-entries';

/** A payout keeps the classes that it was paid at, so an earlier one may not take them from it. */
async function payoutOf(tx: Transaction, employeeId: string, date: LocalDate, paidMin: Minutes) {
  const { origin, date: paidOn } = bankEntries;
  const [later] = await tx
    .select({ paidOn })
    .from(bankEntries)
    .where(and(eq(bankEntries.employeeId, employeeId), eq(origin, 'payout'), gt(paidOn, date)))
    .orderBy(desc(paidOn))
    .limit(1);
  if (later) throw new Refusal('payout_out_of_order', { field: 'date', ...later });

  const position = await bankPosition(tx, employeeId, date);
  const split = splitPayout(position, paidMin);
  if (split) return { minutes: -paidMin, minutes100: split[50] - paidMin };
  const payable = formatDuration(summarizeBank(position, date).payableMin);
  throw new Refusal('payout_over_credit', { field: 'minutes', payable });
}

export const addBankEntry = (
  context: Context,
  actor: Actor,
  employeeId: string,
  draft: BankEntryDraft,
) =>
  hoursTransaction(context, actor, async (tx): Promise<BankEntry> => {
    const { id, origin, expiresOn, reason, date = actor.today } = draft;
    const minutes = origin === 'payout' ? -Math.abs(draft.minutes) : draft.minutes;
    const { name, hiredOn } = await reachEmployee(tx, actor, employeeId);
    // Settling also locks the person's hours, so two payouts cannot both use the same credit.
    await settleBatch(tx, actor, [employeeId]);

    const [known] = id ? await tx.select().from(bankEntries).where(eq(bankEntries.id, id)) : [];
    if (known) {
      const same = known.employeeId === employeeId && known.minutes === minutes;
      if (same && known.origin === origin) return known;
      throw new Refusal('id_reused');
    }

    if (date > actor.today) throw new Refusal('bank_entry_in_future', { field: 'date' });
    if (date < hiredOn) throw new Refusal('bank_entry_before_hiring', { field: 'date', hiredOn });
    if (expiresOn && expiresOn < date)
      throw new Refusal('expiry_before_entry', { field: 'expiresOn' });

    const amounts =
      origin === 'payout'
        ? await payoutOf(tx, employeeId, date, -minutes)
        : { minutes, minutes100: draft.overtimeClass === 100 ? Math.max(0, minutes) : 0 };
    const entry = { id, employeeId, employeeName: name, origin, date, expiresOn, reason };
    return onlyRow(await postBankEntries(tx, actor, [{ ...entry, ...amounts }]));
  });
