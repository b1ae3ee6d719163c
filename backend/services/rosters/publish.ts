import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { publishRoster, RosterKey } from '@prumo/core/contracts/rosters/rosters';
import { comesIn, isChanged, rowOf, type RowDay } from '@prumo/core/rules/rosters/rows';
import type { RosterMember } from '@prumo/core/rules/rosters/roster';
import { asDatedPlan, followsShift } from '@prumo/core/rules/schedules/dated-plans';
import type { Queryable } from '../../data/database';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { writePlans, type PlanWrite } from '../schedules/write-plans';
import { loadMonthFor } from './month';
import { readRoster } from './read';
import { grantDaysOff } from './requests/records';
import { lockDrawnPeople, openDraft, reviseRoster, storeCells, type RosterRecord } from './store';

const REASON = { pt: 'Escala do mês', en: 'Monthly roster' };

type MembersDay = RowDay & { member: RosterMember; employeeId: string };

async function loadDays(db: Queryable, actor: Actor, record: RosterRecord): Promise<MembersDay[]> {
  const month = await loadMonthFor(db, actor, record);
  return month.members.flatMap((member) =>
    rowOf(month, member).days.map((day) => ({ member, employeeId: member.employeeId, ...day })),
  );
}

/** A day that is back at what the shift plans needs no dated plan. */
const writeOf = (
  { member, employeeId, date, plan }: MembersDay,
  rosterTeamId: string,
  reason: string,
): PlanWrite =>
  followsShift(member.timesheet, date, plan)
    ? { employeeId, date, reason, plan: null }
    : { employeeId, date, reason, rosterTeamId, plan: asDatedPlan(member.timesheet, date, plan) };

function assertNoneOvertaken(days: MembersDay[]) {
  const day = days.find(({ overtaken }) => overtaken);
  if (!day) return;
  const { member, date } = day;
  const author = member.cells[date]?.authorName ?? '';
  throw new Refusal('roster_cell_overtaken', { name: member.name, date, author });
}

const isGranted = (day: MembersDay) =>
  !day.lock && !comesIn(day) && day.member.askedOff.includes(day.date);

export const publishDraft = (
  context: Context,
  actor: Actor,
  key: RosterKey,
  { version }: BodyOf<typeof publishRoster>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const record = await openDraft(tx, actor, key);
    if (version !== undefined && version !== record.version) throw new Refusal('roster_changed');
    await lockDrawnPeople(tx, key);
    const days = await loadDays(tx, actor, record);
    assertNoneOvertaken(days);

    const writes = days
      .filter(isChanged)
      .map((day) => writeOf(day, key.teamId, REASON[actor.language]));
    await writePlans(tx, actor, 'roster', writes);
    await storeCells(
      tx,
      days
        .filter((day) => isChanged(day) || isGranted(day))
        .map((day) => ({
          teamId: key.teamId,
          employeeId: day.employeeId,
          date: day.date,
          plan: day.plan,
          base: day.plan,
          pinned: day.pinned || isGranted(day),
          authorName: actor.name,
        })),
    );
    await grantDaysOff(tx, days.filter(isGranted));
    await reviseRoster(tx, key, { publishedAt: new Date(actor.now) });
    return readRoster(tx, actor, key);
  });
