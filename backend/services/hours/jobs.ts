import { eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { untilAborted } from '../../data/database';
import { companies } from '../../models/company';
import { settlementCursors } from '../../models/hours';
import { employees } from '../../models/employees';
import { staleMarks } from '../../models/stale-marks';
import type { Context } from '../context';
import type { Job } from '../job-queue';
import { companyAt } from '../company-now';
import { isCursorDue } from './settlement/claim';
import { ensureSettled } from './settlement/ensure-settled';

const COMPANY_TURN_MS = 30_000;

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
      const turn = AbortSignal.timeout(COMPANY_TURN_MS);
      // One company's failure or backlog must not hold up the rest. Its marks stay for the next minute.
      await ensureSettled(untilAborted(context.db, turn), company).catch((err: unknown) => {
        if (!turn.aborted)
          context.log.error({ err, companyId }, 'Settling a company’s days failed');
      });
    }
  },
};

export const hoursJobs: Job[] = [settleStaleDays];
