import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { askForPlan } from '@prumo/core/contracts/rosters/requests';
import type { RosterMember } from '@prumo/core/rules/rosters/roster';
import { lockOn } from '@prumo/core/rules/rosters/rows';
import { DAY_OFF, plannedWorkOn, usualDutyOn } from '@prumo/core/rules/schedules/dated-plans';
import { editsOf, swapEdits } from '@prumo/core/rules/schedules/plan-edits';
import { earlierOf, laterOf, monthOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import type { Queryable } from '../../../data/database';
import { foundOrDenied } from '../../../data/errors';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { hoursTransaction } from '../../hours/change-hours';
import { assertAllChange } from '../../schedules/change-plans';
import { assertEmployedOn, lockPerson } from '../../schedules/people';
import { openPlanning } from '../../schedules/planning';
import { loadMembers, teamIdOn } from '../members';
import { publishedMonthsOf } from '../store';
import { insertRequest, viewOf } from './records';

type Asked = BodyOf<typeof askForPlan>;

function assertChangeable(member: RosterMember, { date, otherDate }: Asked, today: LocalDate) {
  for (const [field, day] of Object.entries({ date, otherDate: otherDate ?? date })) {
    const lock = lockOn(member, day, today);
    if (lock === 'past') throw new Refusal('plan_request_past', { field });
    if (lock === 'no_shift') throw new Refusal('plan_request_needs_shift', { field });
    if (lock) throw new Refusal('roster_cell_locked', { field, name: member.name, date: day });
  }
}

async function dayOffEdits(db: Queryable, teamId: string, member: RosterMember, asked: Asked) {
  const { date, otherDate } = asked;
  const work = plannedWorkOn(member.timesheet, date);
  // Until a rostered month is published, any of its days may still become a workday.
  const { keepsRosters, published } = await publishedMonthsOf(db, teamId);
  const isWish = keepsRosters && !published.includes(monthOf(date)) && !otherDate;
  if (!work && !isWish) throw new Refusal('not_a_workday', { field: 'date' });
  if (otherDate && plannedWorkOn(member.timesheet, otherDate)) {
    throw new Refusal('not_a_day_off', { field: 'otherDate' });
  }
  return editsOf(member, [
    { date, plan: DAY_OFF },
    ...(otherDate ? [{ date: otherDate, plan: usualDutyOn(member.timesheet, otherDate) }] : []),
  ]);
}

export const askForChange = (context: Context, actor: Actor, asked: Asked) =>
  hoursTransaction(context, actor, async (tx) => {
    const { kind, date } = asked;
    const { employeeId: askerId } = actor;
    if (!askerId) throw new Refusal('plan_request_needs_shift');
    assertEmployedOn(await lockPerson(tx, actor, askerId), date, 'date');
    const colleagueId = kind === 'swap' ? asked.colleagueId : null;
    if (colleagueId === askerId) throw new Refusal('swap_with_self', { field: 'colleagueId' });

    const dates = [...new Set([date, asked.otherDate ?? date])];
    const teamId = await teamIdOn(tx, askerId, date);
    const range = { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
    const members = await loadMembers(tx, actor, teamId, range);
    const memberOf = (id: string) => foundOrDenied(members.filter((one) => one.employeeId === id));
    const parties = [askerId, ...(colleagueId ? [colleagueId] : [])].map(memberOf);
    for (const party of parties) assertChangeable(party, asked, actor.today);

    const edits = colleagueId
      ? swapEdits(memberOf(askerId), memberOf(colleagueId), dates)
      : await dayOffEdits(tx, teamId, memberOf(askerId), asked);
    if (colleagueId) assertAllChange(edits, date);
    const people = parties.map(({ employeeId, name }) => ({ id: employeeId, name }));
    const checked = (await openPlanning(tx, actor, people, dates)).check(edits);
    const request = { teamId, kind, date, askerId, colleagueId, edits: checked.edits };
    return {
      ...viewOf(actor, await insertRequest(tx, actor, request)),
      // A colleague's warnings can tell of their age or sex.
      warnings: checked.warnings.filter(({ employeeId }) => employeeId === askerId),
    };
  });
