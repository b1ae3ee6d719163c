import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { movePunch } from '@prumo/core/contracts/requests/punch-reviews';
import { punchesMovedWith } from '@prumo/core/rules/hours/plan/workdays';
import { daysBetween, earlierOf, laterOf } from '@prumo/core/time/calendar';
import { localDateOf } from '@prumo/core/time/zone';
import { insertMany } from '../../data/bulk';
import { punchMoves } from '../../models/punch-moves';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { changeHours, hoursTransaction, type HoursTransaction } from '../hours/change-hours';
import { readPunch } from '../punches/read';
import { assertEmployedOn } from '../schedules/people';
import { reachEmployee } from '../reach';
import { punchEntry } from './log-entries';
import { reachPunch, verdictOn } from './punch-reviews';

type Move = BodyOf<typeof movePunch>;

/** Moving a punch to the workday that it is in changes nothing, so the call can be repeated. */
export async function moveIn(
  tx: HoursTransaction,
  actor: Actor,
  id: string,
  { date, reason }: Move,
) {
  const { employeeId, at, workday, timesheet, ...punch } = await reachPunch(tx, actor, id);
  if (punch.isAnnulled || punch.awaitsAcceptance) throw new Refusal('punch_does_not_count');
  if (date === workday) return;
  if (
    [workday, localDateOf(at, actor.zone)].some((near) => Math.abs(daysBetween(near, date)) > 1)
  ) {
    throw new Refusal('workday_not_adjacent', { field: 'date' });
  }
  assertEmployedOn(await reachEmployee(tx, actor, employeeId), date, 'date');

  const moved = punchesMovedWith(timesheet, at, date).map((each) => ({
    ...each,
    employeeId,
    workday: date,
  }));
  await insertMany(
    tx,
    punchMoves,
    moved.map((each) => ({ ...verdictOn(actor, each), employeeId, workday: date, reason })),
  );
  const bothDays = { from: earlierOf(workday, date), to: laterOf(workday, date) };
  await changeHours(tx, actor, {
    days: [
      { employeeIds: [employeeId], ...bothDays, closedMonths: 'refuse_joining', field: 'date' },
    ],
    log: moved.map((each) => ({
      ...punchEntry(actor, each),
      ...bothDays,
      action: 'moved',
      changes: { workday: { from: workday, to: date } },
      reason,
    })),
  });
}

export async function moveToWorkday(context: Context, actor: Actor, id: string, move: Move) {
  await hoursTransaction(context, actor, (tx) => moveIn(tx, actor, id, move));
  return readPunch(context, actor, id);
}
