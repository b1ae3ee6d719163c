import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { isWithin } from '@prumo/core/time/calendar';
import type { DateRange, Instant, Month } from '@prumo/core/time/units';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { lockClosing } from '../../data/closed-periods';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { closedMonthsMeeting } from '../../data/period-people';
import { isCounted } from '../../data/punch-status';
import { companies } from '../../models/company';
import { closedPeriodPunches, punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import { firstWorkdayReaching, lastWorkdayReaching } from '../../data/local-days';
import { readTimesheets } from '../hours/read-timesheets';
import { companyAt } from '../company-now';
import { listener } from '../events';
import { closedDateOfPunch } from '../hours/day-of-punch';
import { tellAdmins } from './late-punch-mail';

type Company = typeof companies.$inferSelect;

/** Punches in or beside a closed month of their person, which its frozen days do not hold. */
function findSuspects(tx: Transaction, company: Company, punchIds: string[]) {
  const date = sql`(${punches.at} at time zone ${company.timezone})::date`;
  const nearby = closedMonthsMeeting({
    from: firstWorkdayReaching(date),
    to: lastWorkdayReaching(date),
  });
  return tx
    .select({
      punchId: punches.id,
      at: punches.at,
      employeeId: employees.id,
      name: employees.name,
      period: sql<DateRange & { id: string; month: Month }>`json_build_object(
        'id', closed.period_id, 'month', closed.month, 'from', closed.first_day, 'to', closed.last_day)`,
    })
    .from(punches)
    .innerJoin(employees, eq(employees.id, punches.employeeId))
    .crossJoin(sql`lateral ${nearby} closed`)
    .where(
      and(
        isAnyOf(punches.id, punchIds),
        sql`(${closedDateOfPunch} between closed.first_day and closed.last_day) is not true`,
        // One that was there at the closing and did not count was acknowledged as it is.
        sql`(${isCounted} or ${punches.receivedAt} >= closed.closed_at)`,
      ),
    )
    .orderBy(employees.foldedName, punches.at);
}

/** Those whose workday is in the closed month: a night shift's last punch can be a day past it. */
async function findLate(tx: Transaction, company: Company, punchIds: string[], now: Instant) {
  const suspects = await findSuspects(tx, company, punchIds);
  const companyNow = companyAt(company.id, company.timezone, now);
  const late = [];
  for (const month of new Set(suspects.map(({ period }) => period.month))) {
    const ofMonth = suspects.filter(({ period }) => period.month === month);
    const ranges = new Map(
      ofMonth.map(({ employeeId, period: { from, to } }) => [employeeId, { employeeId, from, to }]),
    );
    const timesheets = await readTimesheets(tx, companyNow, [...ranges.values()]);
    late.push(
      ...ofMonth.filter(({ employeeId, at, period }) => {
        const timesheet = timesheets.get(employeeId);
        return timesheet && isWithin(workdayAt(timesheet, at.getTime()), period);
      }),
    );
  }
  return late;
}

/** Runs after each batch of one company's delayed punches, so that no punch waits for a closing. */
export const reportClosedPeriodPunches = listener(
  'report-closed-period-punches',
  ({ db, clock }, { punchIds }) =>
    db.transaction(async (tx) => {
      const { company } = onlyRow(
        await tx
          .select({ company: companies })
          .from(punches)
          .innerJoin(companies, eq(companies.id, punches.companyId))
          .where(isAnyOf(punches.id, punchIds))
          .limit(1),
      );
      // A closing under way may have frozen its days just before these punches came.
      await lockClosing(tx, company.id, 'shared');
      const late = await findLate(tx, company, punchIds, clock.now());
      if (late.length === 0) return;
      const added = await tx
        .insert(closedPeriodPunches)
        .values(late.map(({ punchId, period }) => ({ punchId, periodId: period.id })))
        .onConflictDoNothing()
        .returning();
      const addedIds = new Set(added.map(({ punchId }) => punchId));
      const news = late.filter(({ punchId }) => addedIds.has(punchId));
      if (news.length > 0) await tellAdmins(tx, company, news);
    }),
);
