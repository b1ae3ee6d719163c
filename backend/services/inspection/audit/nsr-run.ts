import { sql } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { ledgerHeads, ledgerRecords, punches } from '../../../models/ledger';
import type { Finding } from './chain-walk';

/**
 * The first NSR that is missing or taken twice. The head's next number closes the run, so a tail
 * that was cut off shows as a gap before it. One statement, so punches arriving meanwhile are
 * either in both the head and the run, or in neither.
 */
export async function checkNsrRun(db: Queryable, companyId: string): Promise<Finding[]> {
  const { rows } = await db.execute<{ nsr: number; previous: number; next: number }>(sql`
    with head as (select nsr + 1 as next from ${ledgerHeads} where company_id = ${companyId}),
      numbers as (
        select nsr from ${punches} where company_id = ${companyId} and nsr is not null
        union all select nsr from ${ledgerRecords} where company_id = ${companyId}
        union all select next from head),
      steps as (select nsr, lag(nsr, 1, 0) over (order by nsr) as previous from numbers)
    select nsr, previous, next from steps, head
    where nsr <> previous + 1 or nsr > next order by nsr limit 1`);

  return rows.map(({ nsr, previous, next }) => {
    const found = (fault: Finding['fault'], at: number): Finding => ({
      check: 'nsr_run',
      fault,
      nsr: at,
      sequence: null,
      place: at,
    });
    if (previous >= next) return found('past_head', nsr);
    if (nsr <= previous) return found('repeated', nsr);
    return found(nsr === next ? 'tail_cut' : 'missing', previous + 1);
  });
}
