import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listPresence, PresenceGroup } from '@prumo/core/contracts/oversight/oversight';
import { presenceOf, type Presence, type WatchedDay } from '@prumo/core/rules/oversight/presence';
import type { Instant } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, sql } from 'drizzle-orm';
import { workdaysReaching } from '@prumo/core/rules/hours/plan/workday-reach';
import { groupBy } from 'es-toolkit/array/groupBy';
import { selectMany } from '../../data/select-many';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { dayColumns as days, daysIn, isDayAmong, type Settled } from '../hours/settled-days';
import { pageMembers, watchMembers } from '../employees/members';

/** Answers where each of these people, or anyone, stands. */
export async function loadPresence(db: Settled, actor: Actor, ids?: string[]) {
  const { now, today, zone } = actor;
  const nearToday = workdaysReaching({ from: today, to: today });
  const fields = {
    employeeId: days.employeeId,
    date: days.date,
    kind: days.kind,
    times: days.times,
    breakMode: days.breakMode,
    marks: days.marks,
    workedMin: days.workedMin,
    lateMin: days.lateMin,
    latePunchId: days.latePunchId,
    dueMin: sql<number>`${days.expectedMin} - ${days.unpaidMin} - ${days.unexcusedMin} - ${days.bankLeaveMin}`,
    dueTimes: sql<string[]>`${days.explanation} -> 'dueTimes'`,
    extraWork: sql<WatchedDay['extraWork']>`${days.explanation} -> 'extraWork'`,
    toleranceMin: sql<number>`${days.explanation} -> 'toleranceMin'`,
  };
  const isOpen = and(isDayAmong(actor, ids, nearToday), eq(days.provisional, true));
  const rows = await selectMany(db, fields, (select) =>
    select.from(daysIn(db)).where(isOpen).orderBy(days.date),
  );
  const openDays = groupBy(rows, ({ employeeId }) => employeeId);
  return (id: string) => presenceOf(openDays[id] ?? [], now, zone);
}

export const isInGroup = (presence: Presence, group: PresenceGroup) =>
  group === 'late' ? presence.lateMin > 0 : presence.state === group;

const isoOrNull = (instant: Instant | null) => (instant === null ? null : isoOf(instant));

export async function findPresence(
  context: Context,
  actor: Actor,
  { group, ...query }: QueryOf<typeof listPresence>,
) {
  const { db, only, employedIds } = await watchMembers(context.db, actor, query);
  const presenceFor = await loadPresence(db, actor, only);
  const ids = employedIds.filter((id) => !group || isInGroup(presenceFor(id), group));
  const { items, nextCursor } = await pageMembers(db, actor, query, ids);
  return {
    nextCursor,
    items: items.map((member) => {
      const { dueAt, lastPunchAt, ...presence } = presenceFor(member.employeeId);
      return {
        ...member,
        ...presence,
        dueAt: isoOrNull(dueAt),
        lastPunchAt: isoOrNull(lastPunchAt),
      };
    }),
  };
}
