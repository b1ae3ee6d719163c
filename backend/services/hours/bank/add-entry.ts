import type { BankEntry, BankEntryDraft } from '@prumo/core/contracts/hours/bank';
import { Refusal } from '@prumo/core/contracts/refusal';
import { clearsDebt } from '@prumo/core/rules/hours/bank/movements';
import { splitPayout, summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { formatDuration } from '@prumo/core/time/minutes';
import type { LocalDate, Minutes } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../data/database';
import { onlyRow } from '../../../data/errors';
import { assertArrivedBy } from '../../../data/transfers';
import { postedBankEntries } from '../../../models/hours';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { reachEmployee } from '../../reach';
import { hoursTransaction } from '../change-hours';
import { lockHours } from '../settlement/claim';
import type { Settled } from '../settled-days';
import { ensureSettled } from '../settlement/ensure-settled';
import { bankPosition } from './balances';
import { postBankEntries } from './post-entries';
import { findSettledAfter } from './settlements/posted';

async function positionToSettle(tx: Settled<Transaction>, employeeId: string, date: LocalDate) {
  const paidOn = (await findSettledAfter(tx, [employeeId], date)).get(employeeId);
  if (paidOn) throw new Refusal('payout_out_of_order', { field: 'date', paidOn });
  return bankPosition(tx, employeeId, date);
}

async function ratesPaid(
  tx: Settled<Transaction>,
  employeeId: string,
  date: LocalDate,
  paidMin: Minutes,
) {
  const position = await positionToSettle(tx, employeeId, date);
  const split = splitPayout(position, paidMin);
  if (split) return split;
  const payable = formatDuration(summarizeBank(position, date).payableMin);
  throw new Refusal('payout_over_credit', { field: 'minutes', payable });
}

async function assertOwed(
  tx: Settled<Transaction>,
  employeeId: string,
  date: LocalDate,
  minutes: Minutes,
) {
  const { debtMin } = await positionToSettle(tx, employeeId, date);
  if (minutes <= debtMin) return;
  throw new Refusal('entry_over_debt', { field: 'minutes', debt: formatDuration(debtMin) });
}

function signedMinutesOf({ origin, minutes }: BankEntryDraft) {
  if (origin === 'payout') return -Math.abs(minutes);
  return clearsDebt(origin) ? Math.abs(minutes) : minutes;
}

export const addBankEntry = (
  context: Context,
  actor: Actor,
  employeeId: string,
  draft: BankEntryDraft,
) =>
  hoursTransaction(context, actor, async (opened): Promise<BankEntry> => {
    const { id, origin, expiresOn, date = actor.today } = draft;
    const minutes = signedMinutesOf(draft);
    const { name, hiredOn, arrivedOn } = await reachEmployee(opened, actor, employeeId);
    // So that two payouts cannot both use the same credit.
    await lockHours(opened, actor, [employeeId]);
    const tx = await ensureSettled(opened, actor, [employeeId]);

    const [known] = id
      ? await tx.select().from(postedBankEntries).where(eq(postedBankEntries.id, id))
      : [];
    if (known) {
      const same = known.employeeId === employeeId && known.minutes === minutes;
      if (same && known.origin === origin) return known;
      throw new Refusal('id_reused');
    }

    if (date > actor.today) throw new Refusal('bank_entry_in_future', { field: 'date' });
    if (date < hiredOn) throw new Refusal('bank_entry_before_hiring', { field: 'date', hiredOn });
    assertArrivedBy({ arrivedOn }, date, 'date');
    if (expiresOn && expiresOn < date)
      throw new Refusal('expiry_before_entry', { field: 'expiresOn' });

    if (clearsDebt(origin)) await assertOwed(tx, employeeId, date, minutes);
    const rates = origin === 'payout' ? await ratesPaid(tx, employeeId, date, -minutes) : undefined;
    const entry = { ...draft, employeeId, employeeName: name, date, minutes, rates };
    return onlyRow(await postBankEntries(tx, actor, [{ ...entry, percent: draft.overtimeClass }]));
  });
