import { sql, type SQLWrapper } from 'drizzle-orm';
import type { AffectedDays } from '../../../data/closed-periods';
import type { Transaction } from '../../../data/database';
import { employees } from '../../../models/employees';
import { staleMarks } from '../../../models/stale-marks';

const insertMarks = sql`insert into ${staleMarks} (company_id, employee_id, from_date)`;

/** Give the dates whose inputs changed. Settling works out which neighbours they reach. */
export async function markStale(tx: Transaction, companyId: string, days: AffectedDays[]) {
  const { rows } = await tx.execute<{ id: string }>(sql`${insertMarks}
    select ${companyId}::uuid, person, min("from")
    from json_to_recordset(${JSON.stringify(days)}::json) as changed("employeeIds" uuid[], "from" date),
      unnest(coalesce("employeeIds",
        array(select id from ${employees} where company_id = ${companyId}))) person
    group by person returning employee_id as id`);
  return rows.map(({ id }) => id);
}

/** For the ledger's one statement. A punch is never refused over its day, so it needs no other check. */
export const markDaysOfPunches = (newPunches: SQLWrapper, zone: SQLWrapper) =>
  sql`${insertMarks} select company_id, employee_id, (at at time zone ${zone})::date from ${newPunches}`;
