import type { DateRange } from '@prumo/core/time/units';
import type { Transaction } from '../../../data/database';
import { markStale } from '../../../data/stale-marks';
import { settledDays } from '../../../models/hours';
import type { Scope } from '../scope';
import { isDayOf, settleUnstored } from '../stored-days';
import { ensureSettled } from './ensure-settled';
import { linesOfDays, storeDays } from './store-days';

/**
 * Keeps the days as they now stand, whatever arrives later. Untracked dates are stored too, or a
 * late first punch would bring them into the closed month. The caller holds the closing lock alone.
 */
export async function freezeDays(
  tx: Transaction,
  scope: Scope,
  employeeIds: string[],
  range: DateRange,
) {
  await ensureSettled(tx, scope, employeeIds, range.to);
  const stored = await tx
    .update(settledDays)
    .set({ frozen: true })
    .where(isDayOf(employeeIds, range))
    .returning({ employeeId: settledDays.employeeId, date: settledDays.date });
  const untracked = await settleUnstored(tx, scope, employeeIds, range, stored);
  const lines = untracked.map(({ employeeId, day }) =>
    linesOfDays({ companyId: scope.companyId, employeeId, frozen: true }, [day]),
  );
  await storeDays(tx, lines);
}

/** The days are settled again, with whatever arrived while they were frozen. */
export async function unfreezeDays(
  tx: Transaction,
  { companyId }: Scope,
  employeeIds: string[],
  range: DateRange,
) {
  await tx.update(settledDays).set({ frozen: false }).where(isDayOf(employeeIds, range));
  await markStale(tx, { companyId, employeeIds, from: range.from, to: range.to });
}
