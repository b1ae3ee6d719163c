import { daysBetween } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { count, gt } from 'drizzle-orm';
import { difference } from 'es-toolkit/array/difference';
import type { Transaction } from '../../../data/database';
import { settledDays } from '../../../models/hours';
import type { CompanyNow } from '../../company-now';
import { loadStoredDays, settleUnstored } from '../stored-days';
import { isDayOf, type Settled } from '../settled-days';
import { changesOf, storeDays } from './store-days';

/**
 * Stores every date of a range that is about to be frozen. That takes in the untracked ones, or a
 * late first punch would bring them into the closed month. The caller holds the closing lock alone.
 */
export async function completeDays(
  tx: Settled<Transaction>,
  company: CompanyNow,
  employeeIds: string[],
  range: DateRange,
) {
  const complete = await tx
    .select({ id: settledDays.employeeId })
    .from(settledDays)
    .where(isDayOf(employeeIds, range))
    .groupBy(settledDays.employeeId)
    .having(gt(count(), daysBetween(range.from, range.to)));
  const withGaps = difference(
    employeeIds,
    complete.map(({ id }) => id),
  );
  const untracked = await settleUnstored(
    tx,
    company,
    range,
    await loadStoredDays(tx, withGaps, range),
  );
  // They add nothing to a period's sums.
  // The days after an early leaver's last are still to come, but nothing can happen in them.
  await storeDays(
    tx,
    untracked.map(({ employeeId, day }) =>
      changesOf(company, employeeId, [{ ...day, provisional: false }]),
    ),
  );
}
