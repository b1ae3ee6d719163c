import type { DayDetail, Mirror } from '@prumo/core/contracts/hours/mirror';
import { totalsOf } from '@prumo/core/rules/hours/totals';
import { payMonthOf } from '@prumo/core/time/pay-period';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { eq, sql } from 'drizzle-orm';
import { builtOnce } from '../../data/built-once';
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

/** `reach` checks access, in the same trip to the database as the check for days to settle. */
export async function mirrorOf(
  context: Context,
  company: CompanyNow,
  employeeId: string,
  reach: () => Mirror['employee'] | Promise<Mirror['employee']>,
  chosenMonth?: Month,
) {
  const [employee, db, { month, range: period }] = await Promise.all([
    reach(),
    ensureSettled(context.personDb, company, [employeeId]),
    loadPayMonth(context.personDb, company, chosenMonth),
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

export const readMirror = (context: Context, actor: Actor, id: string, month?: Month) =>
  mirrorOf(context, actor, id, () => reachEmployee(context.personDb, actor, id), month);

function namesIn(table: typeof shifts | typeof agreements) {
  const select = builtOnce((db) =>
    db
      .select({ name: table.name })
      .from(table)
      .where(eq(table.id, sql.placeholder('id'))),
  );
  return async (db: Queryable, id: string | null) => id && onlyRow(await select(db, { id })).name;
}

const [shiftNameOf, agreementNameOf] = [namesIn(shifts), namesIn(agreements)];

export async function readDay(
  context: Context,
  actor: Actor,
  employeeId: string,
  date: LocalDate,
): Promise<DayDetail> {
  const employee = await reachEmployee(context.personDb, actor, employeeId);
  const db = await ensureSettled(context.personDb, actor, [employeeId]);
  const day = onlyRow(
    await readPunchedDays(db, actor, employeeId, { from: date, to: date }, (dates) =>
      punchesOn(context, db, actor, employeeId, dates),
    ),
  );
  const [shiftName, agreementName, calendar] = await Promise.all([
    shiftNameOf(db, day.shiftId),
    agreementNameOf(db, day.explanation.agreementId),
    loadPayCalendar(db, actor.companyId),
  ]);
  const month = payMonthOf(date, calendar);
  const closing = (await findClosings(db, [employeeId], month)).get(employeeId);
  return { ...day, employee: closing?.person ?? employee, month, shiftName, agreementName };
}
