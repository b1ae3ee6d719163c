import { sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { agreements, agreementVersions } from '../../models/agreements';
import { parameterVersions } from '../../models/company';
import { bankEntries } from '../../models/hours';

/** Every rate that a company's rules have ever named, or that was posted to a bank. */
export async function findPercentsInUse(db: Queryable, companyId: string): Promise<number[]> {
  const { rows } = await db.execute<{ percent: number }>(sql`
    select distinct percent from (
      select company_id, value -> 'overtime' as rates from ${parameterVersions}
      union all select company_id, value -> 'overtime'
        from ${agreementVersions} join ${agreements} on id = agreement_id
      union all select company_id, rates from ${bankEntries}) rated
    cross join jsonb_to_recordset(rates) as rate(percent float8)
    where company_id = ${companyId}`);
  return rows.map(({ percent }) => percent);
}
