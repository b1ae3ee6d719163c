import { randomUUID } from 'node:crypto';
import { usualPercentOf } from '@prumo/core/rules/agreements/overtime-bands';
import type { HourRules } from '@prumo/core/rules/agreements/parameters';
import { expiryOf } from '@prumo/core/rules/hours/bank/expiry';
import { clearsDebt, type BankTerms } from '@prumo/core/rules/hours/bank/movements';
import { formatBalance } from '@prumo/core/time/minutes';
import { insertMany } from '../../../data/bulk';
import { postedBankEntries } from '../../../models/hours';
import type { Actor } from '../../actor';
import type { LoggedChange } from '../../change-log/write';
import { changeHours, type ChangedDays, type HoursTransaction } from '../change-hours';
import { loadTerms } from '../rule-books';

type Row = typeof postedBankEntries.$inferSelect;

export type NewBankEntry = Pick<Row, 'employeeId' | 'origin' | 'date' | 'minutes' | 'reason'> &
  Partial<Pick<Row, 'id' | 'expiresOn' | 'settlementId'>> & {
    employeeName: string;
    /** Of a credit; the person's usual rate unless given. */
    percent?: number;
    /** A credit is for holiday or rest-day work; a debit may use such credit. */
    restDay?: boolean;
    /** What a payout pays, from `splitPayout`, or what a transfer moves. */
    rates?: Row['rates'];
  };

function creditOf(entry: NewBankEntry, rules: HourRules): Pick<Row, 'rates' | 'expiresOn'> {
  const { minutes, percent = usualPercentOf(rules.overtime), restDay = false } = entry;
  if (minutes < 0 || clearsDebt(entry.origin)) return { rates: entry.rates ?? [], expiresOn: null };
  return {
    rates: entry.rates ?? [{ minutes, percent, factor: 1, restDay }],
    expiresOn: entry.expiresOn ?? expiryOf(entry.date, rules),
  };
}

/** One dated before a closed month is refused like one inside it, since it would change its balance. */
export const daysOfEntry = ({
  employeeId,
  date,
}: Pick<Row, 'employeeId' | 'date'>): ChangedDays => ({
  employeeIds: [employeeId],
  from: date,
  closedMonths: 'refuse_joining',
  field: 'date',
});

export const logEntryOf = ({
  id,
  employeeId,
  employeeName,
  date,
  origin,
  minutes,
  rates,
  expiresOn,
  offsetsRestCredit,
  reason,
}: NewBankEntry & BankTerms): LoggedChange => ({
  subject: 'bank_entry',
  action: 'created',
  subjectId: id,
  subjectName: employeeName,
  employeeId,
  from: date,
  to: date,
  changes: {
    [origin]: { from: null, to: formatBalance(minutes) },
    bankTerms: { from: null, to: { rates, expiresOn, offsetsRestCredit } },
  },
  reason,
});

/** Posts and logs any number of entries. */
export async function postBankEntries(tx: HoursTransaction, actor: Actor, entries: NewBankEntry[]) {
  if (entries.length === 0) return [];
  const { companyId } = actor;
  const termsOf = await loadTerms(
    tx,
    companyId,
    entries.map(({ employeeId }) => employeeId),
  );
  const rows = entries.map((entry) => ({
    ...entry,
    id: entry.id ?? randomUUID(),
    companyId,
    ...creditOf(entry, termsOf(entry.employeeId, entry.date).rules),
    offsetsRestCredit: entry.minutes < 0 && (entry.restDay ?? false),
    authorName: actor.name,
    createdAt: new Date(actor.now),
  }));
  await insertMany(tx, postedBankEntries, rows);
  await changeHours(tx, actor, { days: rows.map(daysOfEntry), log: rows.map(logEntryOf) });
  return rows;
}
