import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { GapKey, offerCover } from '@prumo/core/contracts/rosters/covers';
import { coverBy, type Gap } from '@prumo/core/rules/rosters/cover';
import { headcountsOf, needOf } from '@prumo/core/rules/rosters/coverage';
import { rowOf } from '@prumo/core/rules/rosters/rows';
import { standingPlan, workOf } from '@prumo/core/rules/schedules/dated-plans';
import { monthOf } from '@prumo/core/time/calendar';
import { and, desc, eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Queryable } from '../../data/database';
import { planRequests } from '../../models/rosters';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { reachEmployee } from '../reach';
import { lockPerson } from '../schedules/people';
import { teamIdOn } from './members';
import { loadMonthFor } from './month';
import { insertRequest, viewOf } from './requests/records';
import { findRoster } from './store';

/** People are asked on the strength of the published plans, so a draft plays no part. */
async function studyGap(db: Queryable, actor: Actor, { date, absentId, ...key }: GapKey) {
  const absent = absentId ? await reachEmployee(db, actor, absentId) : undefined;
  const wantedTeamId = absent ? await teamIdOn(db, absent.id, date) : key.teamId;
  const { id: teamId } = await readTeam(db, actor, wantedTeamId ?? '');
  const record = await findRoster(db, actor, { teamId, month: monthOf(date) });
  const month = await loadMonthFor(db, actor, record);

  const positionId = absent ? absent.positionId : (key.positionId ?? null);
  const need = needOf(month, positionId);
  const rows = month.members
    .filter((member) => needOf(month, member.positionId) === need)
    .map((member) => rowOf(month, { ...member, cells: {} }));
  const counts = headcountsOf(month, { need, rows });
  const day = counts.find((count) => count.date === date);
  const missed = rows.find(({ member }) => member.employeeId === absentId);
  const gap: Gap = {
    date,
    today: actor.today,
    duty: missed ? workOf(standingPlan(missed.timesheet, date)) : null,
    spareDates: counts.flatMap((each) =>
      each.needed && each.planned > each.needed ? each.date : [],
    ),
  };
  const options = rows.flatMap(({ member }) => {
    const { employeeId, name, hasAccount } = member;
    const fits = employeeId !== absentId && (!positionId || member.positionId === positionId);
    const option = fits && coverBy(member, gap);
    return option ? { ...option, employeeId, name, hasAccount } : [];
  });
  return {
    teamId,
    gap: absentId ?? need.positionId ?? teamId,
    places: absent || !day ? 1 : Math.max(1, day.needed - day.planned),
    candidates: sortBy(options, [({ lawful }) => Number(!lawful), 'costMin']),
  };
}

export async function findCovers({ db }: Context, actor: Actor, key: GapKey) {
  const { teamId, gap, candidates } = await studyGap(db, actor, key);
  const offers = await db
    .select()
    .from(planRequests)
    .where(
      and(
        eq(planRequests.companyId, actor.companyId),
        eq(planRequests.date, key.date),
        eq(planRequests.teamId, teamId),
        eq(planRequests.gap, gap),
      ),
    )
    .orderBy(desc(planRequests.createdAt));
  return { teamId, candidates, offers: offers.map((offer) => viewOf(actor, offer)) };
}

export const askToCover = (
  context: Context,
  actor: Actor,
  { employeeId, ...key }: BodyOf<typeof offerCover>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const { name } = await lockPerson(tx, actor, employeeId);
    const { candidates, ...gap } = await studyGap(tx, actor, key);
    const option = candidates.find((candidate) => candidate.employeeId === employeeId);
    if (!option?.lawful || !option.hasAccount) throw new Refusal('cover_unavailable', { name });
    const edits = option.edits.map((edit) => ({ ...edit, employeeName: name }));
    const request = { ...gap, date: key.date, colleagueId: employeeId, edits };
    return viewOf(actor, await insertRequest(tx, actor, { ...request, kind: 'cover' }));
  });
