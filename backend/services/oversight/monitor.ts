import type { TeamPageQuery } from '@prumo/core/contracts/oversight/oversight';
import { sql } from 'drizzle-orm';
import { idArray } from '../../data/bulk';
import { isCounted } from '../../data/punch-status';
import { punches } from '../../models/ledger';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { presentPunch, selectPunches } from '../hours/punch-view';
import { pageMembers, watchMembers } from '../employees/members';
import { loadPresence } from './presence';

const isLastPunchOf = (ids: string[]) => sql`${punches.id} = any(array(
  select (select ${punches.id} from ${punches}
    where ${punches.employeeId} = person and ${isCounted} order by ${punches.at} desc limit 1)
  from unnest(${idArray(ids)}) person))`;

export async function findLastPunches(context: Context, actor: Actor, query: TeamPageQuery) {
  const { db, employedIds } = await watchMembers(context.db, actor, query);
  const { items, nextCursor } = await pageMembers(db, actor, query, employedIds);
  const ids = items.map(({ employeeId }) => employeeId);
  const [presenceFor, rows] = await Promise.all([
    loadPresence(db, actor, ids),
    selectPunches(db).where(isLastPunchOf(ids)),
  ]);
  const lastPunches = new Map(
    rows.map((row) => [row.punch.employeeId, presentPunch(context, row)]),
  );
  return {
    nextCursor,
    items: items.map((member) => ({
      ...member,
      state: presenceFor(member.employeeId).state,
      punch: lastPunches.get(member.employeeId) ?? null,
    })),
  };
}
