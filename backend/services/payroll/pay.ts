import { ratesOf } from '@prumo/core/rules/hours/rates';
import { overtimeItemsOf } from '@prumo/core/rules/payroll/pay-of-days';
import { addDays } from '@prumo/core/time/calendar';
import { and, not } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { SealedPay } from '../../data/seals/format';
import { findSealsAt } from '../../data/seals/read';
import { sideBySide } from '../../data/side-by-side';
import { bankPayItems } from '../hours/bank/balances';
import { daySums, totalOf } from '../hours/day-sums';
import type { Coverage } from '../reports/coverage';
import { sumDays, sumOvertime } from '../reports/day-sums';
import { dayColumns as day, isDayOf, type Settled } from '../hours/settled-days';
import { DAYS_BEFORE_SUNDAY, findWithFirstRestOpen, loadDeductedDates } from './deductions';

type PaidDays = Omit<Coverage, 'db' | 'people'>;

const NOTHING_DEDUCTED = { absenceDays: [], lostRest: [] };

const paySums = {
  night: totalOf(day.payrollNightMin),
  reducedNight: totalOf(day.payrollNightCountedMin),
  lateness: daySums.payrollDeficitMin,
  missingBreak: daySums.missingBreakMin,
  missingRest: daySums.missingRestMin,
  onCall: totalOf(day.onCallMin),
};

/** Gives a function for each person's pay, worked out from their stored days. */
export async function sumPay(db: Settled, paid: PaidDays) {
  const [sums, overtime, deducted, withFirstRestOpen, fromBank] = await sideBySide(db, [
    () => sumDays(db, paid.days, 'employeeId', paySums),
    () => sumOvertime(db, paid.days),
    () => loadDeductedDates(db, paid),
    () => findWithFirstRestOpen(db, paid),
    () => bankPayItems(db, paid.employeeIds, paid.range),
  ]);

  return (id: string): SealedPay => {
    const dates = deducted.get(id) ?? NOTHING_DEDUCTED;
    const { reducedNight = 0, ...ofDays } = sums.get(id) ?? {};
    const totals: SealedPay['totals'] = Object.assign(
      ofDays,
      fromBank.get(id),
      { absenceDays: dates.absenceDays.length, lostRest: dates.lostRest.length },
      overtimeItemsOf(ratesOf(overtime.get(id) ?? [])),
    );
    return {
      totals,
      inReducedHours: { night: reducedNight },
      dates,
      firstRestOpen: withFirstRestOpen.has(id),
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
export async function loadPay(db: Settled, paid: PaidDays) {
  const seals = await findSealsAt(db, paid.employeeIds, paid.range);
  const employeeIds = paid.employeeIds.filter((id) => seals.get(id)?.pay.firstRestOpen ?? true);
  const days = and(paid.days, isAnyOf(day.employeeId, employeeIds).if(seals.size > 0));
  const summed = await sumPay(db, { ...paid, employeeIds, days });
  return (id: string) => {
    const sealed = seals.get(id)?.pay;
    if (!sealed) return summed(id);
    return sealed.firstRestOpen ? withFirstRest(sealed, summed(id), paid.range.from) : sealed;
  };
}

/** For the given people's finished days. The caller checks access. */
export function loadPayOfPeople(db: Settled, employeeIds: string[], range: PaidDays['range']) {
  const days = and(isDayOf(employeeIds, range), not(day.provisional));
  return loadPay(db, { employeeIds, range, days });
}
