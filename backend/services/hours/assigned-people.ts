import type { DateRange } from '@prumo/core/time/units';
import { and, eq, gte, lte } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { assignments } from '../../models/employees';

/** Whose days an edit to a shift or an agreement changes: whoever has it on any of these dates, its author too. */
export async function peopleAssignedTo(
  tx: Transaction,
  kind: 'shiftId' | 'agreementId',
  id: string,
  { from, to }: DateRange,
) {
  const people = await tx
    .selectDistinct({ id: assignments.employeeId })
    .from(assignments)
    .where(
      and(
        eq(assignments[kind], id),
        gte(assignments.effectiveTo, from),
        lte(assignments.effectiveFrom, to),
      ),
    );
  return { employeeIds: people.map((person) => person.id), ownAllowed: true };
}
