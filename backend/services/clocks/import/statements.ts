import type { Instant, Zone } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { eq, sql } from 'drizzle-orm';
import { idArray } from '../../../data/bulk';
import type { Transaction } from '../../../data/database';
import { firstWorkdayReaching, lastWorkdayReaching } from '../../../data/local-days';
import { closedMonthsMeeting } from '../../../data/period-people';
import { clocks } from '../../../models/clocks';
import { employees } from '../../../models/employees';
import { punches } from '../../../models/ledger';

/** Two files that hold the same punch must not each find it new. Nothing else takes this lock. */
export const awaitOtherImports = (tx: Transaction, companyId: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`clock files ${companyId}`}, 0))`);

/** Those of these punches whose date is in a closed month of their person's, or beside one. */
export async function findNearClosedMonths(tx: Transaction, zone: Zone, ids: string[]) {
  if (ids.length === 0) return [];
  const date = sql`punched.date`;
  const nearby = { from: firstWorkdayReaching(date), to: lastWorkdayReaching(date) };
  const { rows } = await tx.execute<{ punchId: string; isInside: boolean }>(sql`
    select "punchId", bool_or(${date} between first_day and last_day) as "isInside"
    from unnest(${idArray(ids)}) "punchId"
    -- Each limit keeps its look-up on the key.
    cross join lateral (select employee_id, (at at time zone ${zone})::date as date
      from ${punches} where id = "punchId" limit 1) punched
    cross join lateral (select * from ${employees} where id = punched.employee_id limit 1) employees
    cross join lateral ${closedMonthsMeeting(nearby)} closed
    group by 1`);
  return rows;
}

/** Only software writes punches of type 7, so a file with them settles what the recorder is. */
export const noteRead = (tx: Transaction, id: string, until: Instant, isSoftware: boolean) =>
  tx
    .update(clocks)
    .set({
      readUntil: sql`greatest(${clocks.readUntil}, ${isoOf(until)})`,
      kind: isSoftware ? 'rep_p' : undefined,
    })
    .where(eq(clocks.id, id));
