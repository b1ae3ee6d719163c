import { LATEST_DATE } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { assignments, employees } from '../models/employees';
import { staleMarks } from '../models/stale-marks';
import { isAnyOf } from './bulk';
import type { Transaction } from './database';

/** The days that a change touches: some people's, those of a shift's people, or everyone's. */
export interface AffectedDays {
  companyId: string;
  employeeIds?: string[];
  shiftId?: string;
  from: LocalDate;
  /** Without it, every later date. */
  to?: LocalDate;
}

export function isAffected(employeeId: Column, affected: AffectedDays): SQL | undefined {
  const { employeeIds, shiftId, from, to = LATEST_DATE } = affected;
  if (employeeIds) return isAnyOf(employeeId, employeeIds);
  if (!shiftId) return undefined;
  return sql`${employeeId} in (select ${assignments.employeeId} from ${assignments}
    where ${assignments.shiftId} = ${shiftId}
      and ${assignments.effectiveTo} >= ${from} and ${assignments.effectiveFrom} <= ${to})`;
}

/** Give the dates whose inputs changed. Settling works out which neighbours they reach. */
export async function markStale(tx: Transaction, affected: AffectedDays): Promise<void> {
  await tx.insert(staleMarks).select(
    tx
      .select({
        companyId: employees.companyId,
        employeeId: employees.id,
        from: sql`${affected.from}::date`.as('from_date'),
      })
      .from(employees)
      .where(and(eq(employees.companyId, affected.companyId), isAffected(employees.id, affected))),
  );
}
