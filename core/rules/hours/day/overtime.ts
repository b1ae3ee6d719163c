import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate, Minutes } from '../../../time/units';
import { bandCovers, ordinaryBand, type OvertimeDay } from '../../agreements/overtime-bands';
import type { Terms } from '../../agreements/terms';
import type { DayTally, RunningTotals } from '../running-totals';
import type { OvertimePart, PayrollCause } from '../settled-day';
import type { Stretch } from './extra-time';

export interface Pricing {
  date: LocalDate;
  terms: Terms;
  totals: RunningTotals;
  /** How much of the day's overtime comes before the day is too long to bank. */
  bankableMin: Minutes;
  /** A rest day, worked after six days in a row. */
  isSeventhDay: boolean;
}

export function whyNoBank({ usesBank, regime }: Terms): PayrollCause | null {
  if (usesBank) return null;
  return regime === 'standard' ? 'bank_off' : 'regime';
}

/** The band of the next minute, and for how many minutes no later band takes over. */
function nextBand({ date, terms, totals }: Pricing, day: OvertimeDay, overtime: OvertimePart[]) {
  const today = { date, overtime };
  let found = { band: ordinaryBand, index: -1, lastsMin: Infinity };
  for (const [index, band] of terms.rules.overtime.entries()) {
    if (!bandCovers(band, day, date)) continue;
    const countedIn = (tally: Omit<DayTally, 'bankMin'>) =>
      sumBy(tally.overtime, (part) => (bandCovers(band, part.day, tally.date) ? part.minutes : 0));
    const soFarMin = countedIn(today) + (band.per === 'month' ? sumBy(totals.month, countedIn) : 0);
    if (soFarMin >= band.afterMin) found = { band, index, lastsMin: Infinity };
    else found.lastsMin = Math.min(found.lastsMin, band.afterMin - soFarMin);
  }
  return found;
}

/** How many more minutes the bank takes today or, with none, why. */
function bankRoom(pricing: Pricing, parts: OvertimePart[], factor: number): Minutes | PayrollCause {
  const { terms, totals, bankableMin, isSeventhDay } = pricing;
  if (isSeventhDay) return 'seventh_day';
  const inDayMin = bankableMin - sumBy(parts, ({ minutes }) => minutes);
  if (inDayMin <= 0) return 'long_day';
  const balanceMin = totals.bankMin + sumBy(parts, ({ bankMin }) => bankMin);
  // In hundredths, since a factor such as 1.1 is not exact in binary.
  const underCapMin = Math.floor(
    (((terms.rules.bankCapMin ?? Infinity) - balanceMin) * 100) / Math.round(factor * 100),
  );
  return underCapMin > 0 ? Math.min(inDayMin, underCapMin) : 'bank_cap';
}

/** Gives each minute of a day's overtime its rate, and sends it to the bank or to payroll. */
export function priceOvertime(stretches: readonly Stretch[], pricing: Pricing): OvertimePart[] {
  const { terms } = pricing;
  const parts = new Map<string, OvertimePart>();
  for (const { day, atNight, minutes: lengthMin } of stretches) {
    for (let leftMin = lengthMin; leftMin > 0;) {
      const soFar = [...parts.values()];
      const { band, index, lastsMin } = nextBand(pricing, day, soFar);
      const factor = band.bankFactor ?? terms.rules.bankFactor;
      const room =
        band.to === 'payroll' ? 'rule' : (whyNoBank(terms) ?? bankRoom(pricing, soFar, factor));
      const isBanked = typeof room === 'number';
      const minutes = Math.min(leftMin, lastsMin, isBanked ? room : Infinity);

      const key = [day, index, isBanked || room].join();
      const { days, per, afterMin, percent } = band;
      const part = parts.get(key) ?? {
        minutes: 0,
        nightMin: 0,
        day,
        percent,
        to: isBanked ? 'bank' : 'payroll',
        bankMin: 0,
        factor: isBanked ? factor : 1,
        band: { days, per, afterMin, inherited: index < terms.inheritedBands },
        paidBecause: isBanked ? null : room,
      };
      part.minutes += minutes;
      if (atNight) part.nightMin += minutes;
      if (isBanked) part.bankMin = Math.round(part.minutes * factor);
      parts.set(key, part);
      leftMin -= minutes;
    }
  }
  return [...parts.values()];
}
