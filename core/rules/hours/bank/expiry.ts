import { addDays, addMonthsToDate } from '../../../time/calendar';
import type { LocalDate } from '../../../time/units';
import type { HourRules } from '../../agreements/parameters';

type BankTerm = Pick<HourRules, 'bankExpiryMonths' | 'bankExpiryDays' | 'bankCycleStart'>;

const monthNumberOf = (date: LocalDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** Cycles also run backwards from the date that one of them starts on. */
function nextCycleAfter(date: LocalDate, start: LocalDate, months: number): LocalDate {
  const cycles = Math.floor((monthNumberOf(date) - monthNumberOf(start)) / months);
  const nearest = addMonthsToDate(start, cycles * months);
  return nearest > date ? nearest : addMonthsToDate(start, (cycles + 1) * months);
}

function workOutExpiry(date: LocalDate, term: BankTerm): LocalDate {
  if (term.bankCycleStart) return nextCycleAfter(date, term.bankCycleStart, term.bankExpiryMonths);
  if (term.bankExpiryDays) return addDays(date, term.bankExpiryDays);
  return addMonthsToDate(date, term.bankExpiryMonths);
}

const expiries = new Map<string, LocalDate>();

/** When a date's credit falls due. Remembered, because everybody's expires together. */
export function expiryOf(date: LocalDate, term: BankTerm): LocalDate {
  const key = `${date} ${term.bankExpiryMonths} ${term.bankExpiryDays} ${term.bankCycleStart}`;
  let expiry = expiries.get(key);
  if (!expiry) expiries.set(key, (expiry = workOutExpiry(date, term)));
  return expiry;
}
