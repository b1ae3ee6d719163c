import type { Today } from '@prumo/core/contracts/hours/today';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { addDays } from '@prumo/core/time/calendar';
import { fixedOffsetAt } from '@prumo/core/time/zone';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import { onlyRow } from '../../data/errors';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { reachEmployee } from '../reach';
import { bankPosition } from './bank/balances';
import { punchesOn } from './punched-days';
import { loadTimesheets } from './timesheets';
import { ensureSettled } from './settlement/ensure-settled';

const OFFLINE_DAYS = 30;

export async function readToday(
  context: Context,
  actor: Actor,
  employeeId: string,
): Promise<Today> {
  const { today, now, zone } = actor;
  await reachEmployee(context.db, actor, employeeId);
  const db = await ensureSettled(context.db, actor, [employeeId]);
  const range = { from: addDays(today, -WORKDAY_REACH.after), to: addDays(today, OFFLINE_DAYS) };
  const timesheet = onlyRow([
    ...(await loadTimesheets(db, actor, [{ employeeId, ...range }])).values(),
  ]);
  return {
    timesheet: { ...timesheet, zone: fixedOffsetAt(now, zone) },
    validThrough: range.to,
    punches: await punchesOn(context, db, actor, employeeId, range),
    bank: summarizeBank(await bankPosition(db, employeeId, today), today),
  };
}
