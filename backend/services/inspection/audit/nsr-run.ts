import { MOST_BREAKS } from '@prumo/core/contracts/inspection/compliance';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit/math/range';
import type { Queryable } from '../../../data/database';
import { ledgerHeads, ledgerRecords, punches } from '../../../models/ledger';
import type { PlacedFinding } from './findings';

/**
 * Every NSR that is missing or taken twice. The head's next number closes the run, so a tail
 * that was cut off shows as a gap before it. One statement, so punches arriving meanwhile are
 * either in both the head and the run, or in neither.
 */
export async function checkNsrRun(db: Queryable, companyId: string): Promise<PlacedFinding[]> {
  const { rows } = await db.execute<{ nsr: number; previous: number; next: number }>(sql`
    with head as (select nsr + 1 as next from ${ledgerHeads} where company_id = ${companyId}),
      numbers as (
        select nsr from ${punches} where company_id = ${companyId} and nsr is not null
        union all select nsr from ${ledgerRecords} where company_id = ${companyId}
        union all select next from head),
      steps as (select nsr, lag(nsr, 1, 0) over (order by nsr) as previous from numbers)
    select nsr, previous, next from steps, head
    where nsr <> previous + 1 or nsr > next order by nsr limit ${MOST_BREAKS + 1}`);

  return rows.flatMap(({ nsr, previous, next }) => {
    const found = (fault: PlacedFinding['fault'], at: number): PlacedFinding => ({
      check: 'nsr_run',
      fault,
      nsr: at,
      sequence: null,
      place: at,
    });
    if (previous >= next) return found('past_head', nsr);
    if (nsr <= previous) return found('repeated', nsr);
    if (nsr === next) return found('tail_cut', previous + 1);
    const gap = range(previous + 1, Math.min(nsr, previous + 2 + MOST_BREAKS));
    return gap.map((missing) => found('missing', missing));
  });
}
