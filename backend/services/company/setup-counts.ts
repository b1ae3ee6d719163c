import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { holidays } from '../../models/schedules/calendar';
import { vacations } from '../../models/vacations';
import { employees, positions, teams } from '../../models/employees';
import { shifts } from '../../models/schedules/shifts';
import { terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import type { Context } from '../context';

export async function countSetup({ db }: Context, { companyId }: Actor) {
  const countOf = (table: PgTable & Record<'companyId' | 'active', PgColumn>) =>
    db.$count(table, and(eq(table.companyId, companyId), table.active));
  return {
    employees: await countOf(employees),
    teams: await countOf(teams),
    positions: await countOf(positions),
    shifts: await countOf(shifts),
    holidays: await countOf(holidays),
    vacations: await countOf(vacations),
    terminals: await countOf(terminals),
  };
}
