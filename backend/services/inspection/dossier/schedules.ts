import { addDays, earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, between, eq, gte, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { subquery } from '../../../data/subquery';
import { agreements } from '../../../models/agreements';
import { assignments, teams } from '../../../models/employees';
import { planChanges } from '../../../models/schedules/calendar';
import { shifts, shiftVersions } from '../../../models/schedules/shifts';
import { datedChanges } from '../../../models/timelines';

const startsOn = sql`greatest(${assignments.effectiveFrom}, ${shiftVersions.effectiveFrom})`;

const authorNames = subquery<
  string | null
>`select string_agg(distinct ${datedChanges.authorName}, ', ')
  from ${datedChanges} where ${datedChanges.effectiveFrom} = ${startsOn}
    and ${datedChanges.recordId} in (${assignments.employeeId}, ${assignments.shiftId})`;

/** A new stretch starts whenever the person is moved, or their shift is edited. */
export async function loadStretches(db: Queryable, employeeId: string, range: DateRange) {
  const rows = await db
    .select({
      from: sql<string>`${startsOn}::text`,
      teamName: teams.name,
      shiftName: shifts.name,
      shift: shiftVersions.value,
      agreementName: agreements.name,
      regime: assignments.regime,
      startingWeek: assignments.startingWeek,
      authorNames,
    })
    .from(assignments)
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .leftJoin(agreements, eq(agreements.id, assignments.agreementId))
    .leftJoin(shifts, eq(shifts.id, assignments.shiftId))
    .leftJoin(
      shiftVersions,
      and(
        eq(shiftVersions.shiftId, shifts.id),
        lte(shiftVersions.effectiveFrom, assignments.effectiveTo),
      ),
    )
    .where(and(eq(assignments.employeeId, employeeId), gte(assignments.effectiveTo, range.from)))
    .orderBy(assignments.effectiveFrom, shiftVersions.effectiveFrom);
  return rows
    .map((row, index) => {
      const next = rows[index + 1];
      const to = next ? earlierOf(addDays(next.from, -1), range.to) : range.to;
      return { ...row, from: laterOf(row.from, range.from), to };
    })
    .filter(({ from, to }) => from <= to);
}

export function selectDatedPlans(db: Queryable, id: string, range: DateRange) {
  const { employeeId, date, times, dailyMin, onCall, extra, swapId } = planChanges;
  return db
    .select({ date, times, dailyMin, onCall, extra, swapId })
    .from(planChanges)
    .where(and(eq(employeeId, id), between(date, range.from, range.to)))
    .orderBy(date);
}
