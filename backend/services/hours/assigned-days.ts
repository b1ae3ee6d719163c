import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, gte } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { assignments } from '../../models/employees';
import type { ChangedDays } from './change-hours';

/** The days that an edit to a shift or an agreement changes: those of whoever has it from then on. */
export async function daysAssignedTo(
  tx: Transaction,
  kind: 'shiftId' | 'agreementId',
  id: string,
  from: LocalDate,
): Promise<ChangedDays> {
  const people = await tx
    .selectDistinct({ id: assignments.employeeId })
    .from(assignments)
    .where(and(eq(assignments[kind], id), gte(assignments.effectiveTo, from)));
  const employeeIds = people.map((person) => person.id);
  return { employeeIds, from, field: 'effectiveFrom', ownAllowed: true };
}
