import type { DayDetail, Mirror } from '@prumo/core/contracts/hours/mirror';
import { totalsOf } from '@prumo/core/rules/hours/totals';
import { payMonthOf } from '@prumo/core/time/pay-period';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { loadPayCalendar, loadPayMonth } from '../../data/closed-periods';
import { findClosings } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { agreements } from '../../models/agreements';
import { shifts } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { reachEmployee } from '../reach';
import { loadMirrorBanks } from './bank/revisions';
import { loadPlanRewrites } from './plan-rewrites';
import { punchesOn, punchOutlinesOn, readPunchedDays } from './punched-days';
import type { CompanyNow } from '../company-now';
import { ensureSettled } from './settlement/ensure-settled';

/** The caller checks access. */
export async function mirrorOf(
  context: Context,
  company: CompanyNow,
  employee: Mirror['employee'],
  chosenMonth?: Month,
) {
  const employeeId = employee.id;
  const [db, { month, range: period }] = await Promise.all([
    ensureSettled(context.db, company, [employeeId]),
    loadPayMonth(context.db, company, chosenMonth),
  ]);
  const [days, bankOf, closings, rewritesOf] = await Promise.all([
    readPunchedDays(db, company, employeeId, period, (dates) =>
      punchOutlinesOn(db, company, employeeId, dates),
    ),
    loadMirrorBanks(db, [employeeId], period),
    findClosings(db, [employeeId], month),
    loadPlanRewrites(db, [employeeId], period),
  ]);
  const closing = closings.get(employeeId);
  return {
    employee: closing?.person ?? employee,
    month,
    ...period,
    today: company.today,
    days,
    totals: totalsOf(days),
    ...bankOf(employeeId, closing),
    planRewrites: rewritesOf(employeeId, closing),
  } satisfies Mirror;
}

export const readMirror = async (context: Context, actor: Actor, id: string, month?: Month) =>
  mirrorOf(context, actor, await reachEmployee(context.db, actor, id), month);

async function nameIn(db: Queryable, table: typeof shifts | typeof agreements, id: string | null) {
  if (id === null) return null;
  return onlyRow(await db.select({ name: table.name }).from(table).where(eq(table.id, id))).name;
}

export async function readDay(
  context: Context,
  actor: Actor,
  employeeId: string,
  date: LocalDate,
): Promise<DayDetail> {
  const employee = await reachEmployee(context.db, actor, employeeId);
  const db = await ensureSettled(context.db, actor, [employeeId]);
  const day = onlyRow(
    await readPunchedDays(db, actor, employeeId, { from: date, to: date }, (dates) =>
      punchesOn(context, db, actor, employeeId, dates),
    ),
  );
  const shiftName = await nameIn(db, shifts, day.shiftId);
  const agreementName = await nameIn(db, agreements, day.explanation.agreementId);
  const month = payMonthOf(date, await loadPayCalendar(db, actor.companyId));
  const closing = (await findClosings(db, [employeeId], month)).get(employeeId);
  return { ...day, employee: closing?.person ?? employee, month, shiftName, agreementName };
}
