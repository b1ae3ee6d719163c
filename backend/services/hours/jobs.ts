import { eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { companies } from '../../models/company';
import { settlementCursors } from '../../models/hours';
import { employees } from '../../models/employees';
import { staleMarks } from '../../models/stale-marks';
import type { Context } from '../context';
import type { Job } from '../job-queue';
import { companyAt } from '../company-now';
import { isCursorDue } from './settlement/claim';
import { ensureSettled } from './settlement/ensure-settled';

function companiesBehind({ db, clock }: Context) {
  const behind = union(
    db.select({ companyId: staleMarks.companyId }).from(staleMarks),
    db
      .select({ companyId: employees.companyId })
      .from(employees)
      .leftJoin(settlementCursors, eq(settlementCursors.employeeId, employees.id))
      .where(isCursorDue(clock.now())),
  );
  return db
    .select({ companyId: companies.id, zone: companies.timezone })
    .from(companies)
    .where(inArray(companies.id, behind));
}

/** Keeps reads quick. They never depend on it, since each settles whatever is left first. */
const settleStaleDays: Job = {
  name: 'settle-stale-days',
  schedule: '* * * * *',
  oneAtATime: true,
  async run(context) {
    for (const { companyId, zone } of await companiesBehind(context)) {
      const company = companyAt(companyId, zone, context.clock.now());
      // One company's failure must not hold up the rest. Its marks stay for the next minute.
      await ensureSettled(context.db, company).catch((error: unknown) =>
        context.log.error({ err: error, companyId }, 'Settling a company’s days failed'),
      );
    }
  },
};

export const hoursJobs: Job[] = [settleStaleDays];
