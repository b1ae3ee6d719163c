import { forgottenTimeOf } from '@prumo/core/rules/hours/corrections';
import { trackedRangeOf } from '@prumo/core/rules/hours/plan/tracking';
import { settleDays } from '@prumo/core/rules/hours/settle-days';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { addDays } from '@prumo/core/time/calendar';
import { instantOf, isoOf } from '@prumo/core/time/zone';
import { DAY_MS } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { strayPunchesOf } from '@prumo/core/rules/hours/plan/closed-months';
import { isAnyOf } from '../../../data/bulk';
import type { Transaction } from '../../../data/database';
import { bankCheckpoints, settledDays, settlementCursors } from '../../../models/hours';
import { publish } from '../../events';
import { saveCheckpoints } from '../bank/checkpoints';
import type { CompanyNow } from '../../company-now';
import { loadTimesheets } from '../timesheets';
import { isFrozen } from '../settled-days';
import { claimBacklogs, type Backlog } from './claim';
import { storeDays } from './store-days';

const isWorthStoring = (day: SettledDay, { today }: CompanyNow) =>
  day.marks.length > 0 || (day.kind !== 'untracked' && day.date <= today);

/** Time alone changes a person's days when one of them ends, and when a new date begins. */
function cursorAfter(days: SettledDay[], timesheet: Timesheet, { today, zone }: CompanyNow) {
  const open = days.filter((day) => day.provisional);
  const tracked = trackedRangeOf(timesheet);
  if (open.length === 0 && (!tracked || tracked.to < today)) return { openFrom: null, dueAt: null };
  const midnight = instantOf(addDays(today, 1), '00:00', zone);
  return {
    openFrom: open[0]?.date ?? today,
    dueAt: new Date(Math.min(midnight, ...open.map((day) => day.endsAt))),
  };
}

/** A day that ended longer ago is no news, so history that is imported or settled again tells nobody. */
const NEWS_MS = 3 * DAY_MS;

const newlyIncomplete = (employeeId: string, days: SettledDay[], { now, zone }: CompanyNow) =>
  days
    .filter(({ incomplete, endsAt }) => incomplete && now - endsAt < NEWS_MS)
    .map((day) => ({ employeeId, date: day.date, missingTime: forgottenTimeOf(day, zone) }));

const idsOf = (people: { employeeId: string }[]) => people.map(({ employeeId }) => employeeId);

/** Drops out-of-date days and checkpoints. Frozen days stay, and their dates are the answer. */
async function dropStale(tx: Transaction, backlogs: Backlog[]) {
  const { rows } = await tx.execute<{ id: string; dates: string[] }>(sql`
    with backlog as (select * from json_to_recordset(${JSON.stringify(backlogs)}::json)
        as given("employeeId" uuid, "staleFrom" date)),
      -- The offset keeps this a range of the key for each person, whatever the planner guesses.
      stale as (select stored.* from backlog cross join lateral (
        select ctid, employee_id, date, ${isFrozen} as frozen from ${settledDays}
        where employee_id = "employeeId" and date >= "staleFrom" offset 0) stored),
      dropped_days as (delete from ${settledDays}
        where ctid = any(array(select ctid from stale where not frozen))),
      dropped_checkpoints as (delete from ${bankCheckpoints} using backlog
        where ${isAnyOf(bankCheckpoints.employeeId, idsOf(backlogs))}
          and employee_id = "employeeId" and date >= "staleFrom")
    select employee_id as id, json_agg(date) as dates from stale where frozen group by 1`);
  return new Map(rows.map(({ id, dates }) => [id, dates]));
}

type Cursor = { employeeId: string } & ReturnType<typeof cursorAfter>;

const moveCursors = (tx: Transaction, { now }: CompanyNow, cursors: Cursor[]) =>
  tx.execute(sql`update ${settlementCursors}
    set open_from = "openFrom", due_at = "dueAt", settled_at = ${isoOf(now)}
    from json_to_recordset(${JSON.stringify(cursors)}::json)
      as given("employeeId" uuid, "openFrom" date, "dueAt" timestamptz)
    where ${isAnyOf(settlementCursors.employeeId, idsOf(cursors))} and employee_id = "employeeId"`);

/** Brings these people's stored days and bank checkpoints up to date. */
export async function settleBatch(
  tx: Transaction,
  company: CompanyNow,
  employeeIds: readonly string[],
) {
  const backlogs = await claimBacklogs(tx, company, employeeIds);
  if (backlogs.length === 0) return;

  // An arrival just before midnight can belong to tomorrow's shift.
  const ranges = backlogs.map((backlog) => ({ ...backlog, to: addDays(company.today, 1) }));
  const timesheets = await loadTimesheets(tx, company, ranges);
  const frozenDates = await dropStale(tx, backlogs);
  const strays: { punchId: string }[] = [];
  const incomplete: ReturnType<typeof newlyIncomplete> = [];
  const cursors: Cursor[] = [];

  // One person at a time, so that PostgreSQL stores their days while the next one's are worked out.
  function* settleEach() {
    for (const range of ranges) {
      const { employeeId } = range;
      const timesheet = timesheets.get(employeeId);
      if (!timesheet) continue;
      const days = settleDays(timesheet, range, company.now).filter((day) =>
        isWorthStoring(day, company),
      );
      const frozen = new Set(frozenDates.get(employeeId));
      const open = days.filter(({ date }) => !frozen.has(date));
      incomplete.push(...newlyIncomplete(employeeId, open, company));
      strays.push(...strayPunchesOf(timesheet, range.from).map(({ id }) => ({ punchId: id })));
      cursors.push({ employeeId, ...cursorAfter(days, timesheet, company) });
      yield { employeeId, days: open };
    }
  }

  await storeDays(tx, company, settleEach());
  await moveCursors(tx, company, cursors);
  await saveCheckpoints(tx, company, backlogs);
  await publish(tx, 'punchStrayed', strays);
  await publish(tx, 'dayLeftIncomplete', incomplete);
}
