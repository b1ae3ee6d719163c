import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays } from '../../../time/calendar';
import type { LocalDate, Minutes } from '../../../time/units';
import { payFor, type MinutesAtRate, type RatedCredit } from './movements';
import { addAtRate, type BankPosition } from './position';

export const EXPIRING_SOON_DAYS = 30;

export interface BankSummary {
  /** Every movement added up. It includes what is due, until that is paid. */
  balanceMin: Minutes;
  dueMin: Minutes;
  /** What payroll would pay for it. */
  due: MinutesAtRate[];
  /** It can stand beside credit that it may not use. */
  debtMin: Minutes;
  /** The most that a payout can take: what is due, and the credit that has not expired. */
  payableMin: Minutes;
  expiringSoonMin: Minutes;
  nextExpiryOn: LocalDate | null;
}

const sumOf = (parts: readonly { minutes: Minutes }[]): Minutes =>
  sumBy(parts, ({ minutes }) => minutes);

export function summarizeBank(position: BankPosition, date: LocalDate): BankSummary {
  const { credits, due, debtMin } = position;
  const soon = addDays(date, EXPIRING_SOON_DAYS);
  const dueMin = sumOf(due);
  const payableMin = dueMin + sumOf(credits);
  return {
    balanceMin: payableMin - debtMin,
    dueMin,
    due: payFor(due),
    debtMin,
    payableMin,
    expiringSoonMin: sumOf(credits.filter(({ expiresOn }) => expiresOn <= soon)),
    nextExpiryOn: credits.map(({ expiresOn }) => expiresOn).sort()[0] ?? null,
  };
}

/**
 * The credit that a payout takes: what is due, from the highest rate down, and then the oldest. Null
 * when the bank does not hold that much.
 */
export function splitPayout(position: BankPosition, paidMin: Minutes): RatedCredit[] | null {
  const split: RatedCredit[] = [];
  const due = [...position.due].sort((a, b) => b.percent - a.percent);
  for (const credit of [...due, ...position.credits]) {
    addAtRate(split, credit, Math.min(credit.minutes, paidMin - sumOf(split)));
  }
  return sumOf(split) === paidMin ? split : null;
}
