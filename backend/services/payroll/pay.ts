import { byPayItem, type PayTotals } from '@prumo/core/rules/payroll/pay-items';
import type { PayrollSettings } from '@prumo/core/rules/payroll/settings';
import { addDays } from '@prumo/core/time/calendar';
import { and, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import type { SealedPay } from '../../data/seals/format';
import { findSealsAt } from '../../data/seals/read';
import { settledDays as day } from '../../models/hours';
import { payoutsByClass } from '../hours/bank/balances';
import type { Coverage } from '../reports/coverage';
import { daySums, sumDays, totalOf } from '../reports/day-sums';
import { DAYS_BEFORE_SUNDAY, loadDeductedDates } from './deductions';

type PaidDays = Omit<Coverage, 'people'>;

/** What a day counted beyond the clock is exactly what its night minutes gained. */
const reducedNightMin = totalOf(
  sql`${day.nightMin} + ${day.workedMin} - (${day.explanation} ->> 'clockMin')::int`,
  sql`${day.nightMin} > 0`,
);

const NOTHING_DEDUCTED = { dates: { absenceDays: [], lostRest: [] }, firstRestOpen: false };

/** Gives a function for each person's pay, worked out from their stored days. */
export async function sumPay(db: Queryable, paid: PaidDays, settings: PayrollSettings) {
  const sums = await sumDays(db, paid.days, 'employeeId', {
    overtime50: daySums.payrollOvertime50Min,
    overtime100: daySums.payrollOvertime100Min,
    night: daySums.nightMin,
    reducedNightMin,
    lateness: daySums.payrollDeficitMin,
    missingBreak: daySums.missingBreakMin,
  });
  const deducted = await loadDeductedDates(db, paid, settings);
  const payouts = await payoutsByClass(db, paid.employeeIds, paid.range);

  return (id: string): SealedPay => {
    const { dates, firstRestOpen } = deducted.get(id) ?? NOTHING_DEDUCTED;
    const totals: Partial<PayTotals> = {
      ...sums.get(id),
      absenceDays: dates.absenceDays.length,
      lostRest: dates.lostRest.length,
      bankPayout50: payouts.get(id)?.[50],
      bankPayout100: payouts.get(id)?.[100],
    };
    return {
      totals: byPayItem((item) => totals[item] ?? 0),
      inReducedHours: { night: sums.get(id)?.reducedNightMin ?? 0 },
      dates,
      firstRestOpen,
    };
  };
}

/** The first week's rest also depends on the month before, which can change until it is closed. */
function withFirstRest(sealed: SealedPay, today: SealedPay, from: string): SealedPay {
  const isShared = (sunday: string) => sunday < addDays(from, DAYS_BEFORE_SUNDAY);
  const lostRest = [
    ...today.dates.lostRest.filter(isShared),
    ...sealed.dates.lostRest.filter((sunday) => !isShared(sunday)),
  ];
  return {
    ...sealed,
    totals: { ...sealed.totals, lostRest: lostRest.length },
    dates: { ...sealed.dates, lostRest },
    firstRestOpen: today.firstRestOpen,
  };
}

/** The same, but from the seal for anyone whose closed month is exactly the range. */
export async function loadPay(db: Queryable, paid: PaidDays, settings: PayrollSettings) {
  const seals = await findSealsAt(db, paid.employeeIds, paid.range);
  const employeeIds = paid.employeeIds.filter((id) => seals.get(id)?.pay.firstRestOpen ?? true);
  const days = and(paid.days, isAnyOf(day.employeeId, employeeIds).if(seals.size > 0));
  const summed = await sumPay(db, { ...paid, employeeIds, days }, settings);
  return (id: string) => {
    const sealed = seals.get(id)?.pay;
    if (!sealed) return summed(id);
    return sealed.firstRestOpen ? withFirstRest(sealed, summed(id), paid.range.from) : sealed;
  };
}
