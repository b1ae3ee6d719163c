import type { Month } from '@prumo/core/time/units';
import { and, eq, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { awaitsAcceptance, isAnnulled } from '../../data/punch-status';
import { periodMembers, periods } from '../../models/closing';
import { employees } from '../../models/employees';
import { closedPeriodPunches, punches } from '../../models/ledger';
import { isLeftOut } from '../hours/day-of-punch';
import type { Coverage } from '../reports/coverage';

/** These people's punches that their closed month does not hold. */
export async function findLatePunches(
  { db, employeeIds }: Coverage,
  companyId: string,
  month: Month,
) {
  const isOfMonth = sql`company_id = ${companyId} and month = ${month}`;
  const { id, employeeId, at } = punches;
  const rows = await db
    .select({ id, employeeId, at, name: employees.name, awaitsAcceptance })
    .from(closedPeriodPunches)
    .innerJoin(punches, eq(id, closedPeriodPunches.punchId))
    .innerJoin(employees, eq(employees.id, employeeId))
    .where(
      and(
        sql`${closedPeriodPunches.periodId} in (select id from ${periods} where ${isOfMonth}
          union select period_id from ${periodMembers} where ${isOfMonth})`,
        isAnyOf(employeeId, employeeIds),
        isLeftOut,
        not(isAnnulled),
      ),
    )
    .orderBy(employees.foldedName, at);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
