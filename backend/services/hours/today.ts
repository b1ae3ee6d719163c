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
  await reachEmployee(context.personDb, actor, employeeId);
  const db = await ensureSettled(context.personDb, actor, [employeeId]);
  const range = { from: addDays(today, -WORKDAY_REACH.after), to: addDays(today, OFFLINE_DAYS) };
  const [timesheets, punches, position] = await Promise.all([
    loadTimesheets(db, actor, [{ employeeId, ...range }]),
    punchesOn(context, db, actor, employeeId, range),
    bankPosition(db, employeeId, today),
  ]);
  return {
    timesheet: { ...onlyRow([...timesheets.values()]), zone: fixedOffsetAt(now, zone) },
    validThrough: range.to,
    punches,
    bank: summarizeBank(position, today),
  };
}
