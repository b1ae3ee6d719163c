import type { OwnSchedule } from '@prumo/core/contracts/rosters/own-schedule';
import { dayKindOn, lockOn } from '@prumo/core/rules/rosters/rows';
import * as plans from '@prumo/core/rules/schedules/dated-plans';
import { addMonths, calendarMonth, datesIn, mondayOf, monthOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, desc, gte } from 'drizzle-orm';
import { planRequests } from '../../models/rosters';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { loadSchedules } from '../schedules/planning';
import { loadMembers, teamIdOn } from './members';
import { involves, viewOf } from './requests/records';
import { publishedMonthsOf } from './store';

const MOST_REQUESTS_SHOWN = 50;

export async function readOwnSchedule({ db }: Context, actor: Actor): Promise<OwnSchedule> {
  const { employeeId, today } = actor;
  if (!employeeId) return { days: [], awaitedMonths: [], requests: [] };
  const next = addMonths(monthOf(today), 1);
  const range = { from: mondayOf(today), to: calendarMonth(next).to };
  const timesheet = (await loadSchedules(db, actor, [employeeId], range))(employeeId);
  const teamId = await teamIdOn(db, employeeId, range.to);
  const { keepsRosters, published } = await publishedMonthsOf(db, teamId);
  const requests = await db
    .select()
    .from(planRequests)
    .where(and(involves(employeeId), gte(planRequests.date, today)))
    .orderBy(desc(planRequests.createdAt))
    .limit(MOST_REQUESTS_SHOWN);
  return {
    days: datesIn(range).map((date) => ({
      date,
      kind: dayKindOn(timesheet, date),
      plan: plans.standingPlan(timesheet, date),
      holidayName: timesheet.holidays[date] ?? null,
    })),
    awaitedMonths: keepsRosters && !published.includes(next) ? [next] : [],
    requests: requests.map((request) => viewOf(actor, request)),
  };
}

/** It tells no more than the roster on the wall does: who is away is left out, with no reason. */
export async function findSwapPartners({ db }: Context, actor: Actor, date: LocalDate) {
  if (!actor.employeeId) return { colleagues: [] };
  const teamId = await teamIdOn(db, actor.employeeId, date);
  const free = (await loadMembers(db, actor, teamId, { from: date, to: date }))
    .filter((member) => member.hasAccount && !lockOn(member, date, actor.today))
    .map(({ employeeId: id, name, timesheet }) => ({
      id,
      name,
      work: plans.plannedWorkOn(timesheet, date),
    }));
  const own = free.find(({ id }) => id === actor.employeeId);
  return {
    colleagues: free.filter(
      ({ work }) => own && !plans.isSamePlan(work ?? plans.DAY_OFF, own.work ?? plans.DAY_OFF),
    ),
  };
}
