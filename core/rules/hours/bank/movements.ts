import { addMonthsToDate } from '../../../time/calendar';
import type { LocalDate, Minutes } from '../../../time/units';

/** The premium, in percent, at which a minute of overtime is paid. */
export const overtimeClasses = [50, 100] as const;
export type OvertimeClass = (typeof overtimeClasses)[number];

/** What an admin can post. An `opening` balance is what a previous system handed over. */
export const postedOrigins = ['adjustment', 'opening', 'payout'] as const;
export const bankOrigins = ['daily', ...postedOrigins] as const;
export type BankOrigin = (typeof bankOrigins)[number];

export interface BankMovement {
  date: LocalDate;
  /** A credit is positive, a debit or a payout negative. */
  minutes: Minutes;
  origin: BankOrigin;
  /** The class that a credit earns, or that a payout was paid at. */
  overtimeClass: OvertimeClass;
  /** The first date on which a credit is due for payout; null for anything else. */
  expiresOn: LocalDate | null;
}

const expiries = new Map<string, LocalDate>();

/** Remembered, because everybody's credit of one date expires together. */
export function expiryOf(date: LocalDate, bankExpiryMonths: number): LocalDate {
  const key = `${date}+${bankExpiryMonths}`;
  let expiry = expiries.get(key);
  if (!expiry) expiries.set(key, (expiry = addMonthsToDate(date, bankExpiryMonths)));
  return expiry;
}
