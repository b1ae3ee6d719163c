import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays } from '../../../time/calendar';
import type { LocalDate, Minutes } from '../../../time/units';
import type { BankPosition, MinutesByClass } from './position';

export const EXPIRING_SOON_DAYS = 30;

export interface BankSummary {
  /** Every movement added up. It includes what is due, until that is paid. */
  balanceMin: Minutes;
  dueMin: Minutes;
  due50Min: Minutes;
  due100Min: Minutes;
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
  const dueMin = due[50] + due[100];
  const payableMin = dueMin + sumOf(credits);
  return {
    balanceMin: payableMin - debtMin,
    dueMin,
    due50Min: due[50],
    due100Min: due[100],
    payableMin,
    expiringSoonMin: sumOf(credits.filter(({ expiresOn }) => expiresOn <= soon)),
    nextExpiryOn: credits.map(({ expiresOn }) => expiresOn).sort()[0] ?? null,
  };
}

/**
 * The classes that a payout is paid at: what is due goes first, then the oldest credit. Null when
 * the bank does not hold that much.
 */
export function splitPayout(position: BankPosition, paidMin: Minutes): MinutesByClass | null {
  const split = { 50: 0, 100: 0 };
  const sources = [
    { overtimeClass: 100, minutes: position.due[100] } as const,
    { overtimeClass: 50, minutes: position.due[50] } as const,
    ...position.credits,
  ];
  for (const { overtimeClass, minutes } of sources) {
    split[overtimeClass] += Math.min(minutes, paidMin - split[50] - split[100]);
  }
  return split[50] + split[100] === paidMin ? split : null;
}
