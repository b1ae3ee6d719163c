import { printedCode } from '@prumo/core/contracts/receipts/receipts';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { foundOrDenied } from '../../data/errors';
import { punches } from '../../models/ledger';
import type { Actor } from '../actor';
import { attemptLimit } from '../attempts';
import type { Context } from '../context';
import { enqueue } from '../job-queue';
import { agreesWithItsHashes } from '../ledger/verify';
import { punchInReach } from '../punches/read';
import { sameSecret } from '../secrets';
import { punchIdIn } from './check-code';
import { loadReceipts, wasPrintedWith } from './load';
import { mailReceiptCopy } from './mail-receipts';
import { receiptFile } from './receipt-file';

const copiesOfOneReceipt = attemptLimit('receipt copy', 5, 60);
const copiesForOnePerson = attemptLimit('receipt copies', 100, 60);

async function reachReceipt(context: Context, actor: Actor, punchId: string) {
  const isThePunch = and(eq(punches.id, punchId), punchInReach(actor));
  const [receipt] = await loadReceipts(context, isThePunch);
  if (receipt) return receipt;
  const { source } = foundOrDenied(await context.db.select().from(punches).where(isThePunch));
  throw new Refusal(
    source === 'clock' ? 'clock_punch_has_no_receipt' : 'correction_has_no_receipt',
  );
}

export async function readReceipt(context: Context, actor: Actor, punchId: string) {
  const receipt = await reachReceipt(context, actor, punchId);
  return { ...receipt, canMail: receipt.recipient !== null };
}

export const readReceiptFile = async (context: Context, actor: Actor, punchId: string) =>
  receiptFile(context, await reachReceipt(context, actor, punchId));

export async function requestReceiptCopy(context: Context, actor: Actor, punchId: string) {
  const { recipient, employeeId } = await reachReceipt(context, actor, punchId);
  if (!recipient) throw new Refusal('receipt_has_no_address');
  await copiesOfOneReceipt.count(context, punchId);
  await copiesForOnePerson.count(context, employeeId);
  await enqueue(context.db, mailReceiptCopy, [{ punchId }]);
  return { email: recipient.email };
}

/** For whoever holds the receipt, signed in or not. */
export async function confirmReceipt(context: Context, given: string) {
  const [hash, punchId] = [printedCode.safeParse(given).data, punchIdIn(given)];
  const isThePunch = hash ? wasPrintedWith(hash) : punchId && eq(punches.id, punchId);
  const [receipt] = isThePunch ? await loadReceipts(context, isThePunch) : [];
  const code = hash ?? given;
  const isGenuine = receipt && receipt.checkCodes.some((issued) => sameSecret(code, issued));
  if (!isGenuine || !(await agreesWithItsHashes(context.db, receipt.punchId))) {
    throw new Refusal('receipt_not_confirmed');
  }
  const { nsr, lostNsrs, date, time, utcOffset, employer, employee, annulledAt } = receipt;
  const [firstName = ''] = employee.name.split(' ');
  return {
    nsr,
    lostNsrs,
    date,
    time,
    utcOffset,
    employerName: employer.name,
    firstName,
    annulledAt,
  };
}
