import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { ClosingScope, listPeriods, Period } from '@prumo/core/contracts/closing/periods';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { DateRange, Month } from '@prumo/core/time/units';
import { and, eq, or, sql } from 'drizzle-orm';
import { loadPayMonth } from '../../data/closed-periods';
import { isClosedFor, isMembersSignature } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { keyset } from '../../data/paging';
import { periodIdIn, periodIdOf } from '../../data/period-ids';
import { assignmentInPeriod } from '../../data/period-people';
import { subquery } from '../../data/subquery';
import { assignments, employees, teams } from '../../models/employees';
import { periodMembers, periods, signatures } from '../../models/closing';
import type { Actor } from '../actor';
import { reachEmployee, teamInReach } from '../reach';
import { hasFinished } from './closable';
import { isAwaited, presentMember } from './signing/signers';

type PeriodQuery = QueryOf<typeof listPeriods>;

const teamsPeople = (range: DateRange) =>
  sql`${employees} join ${assignments} on ${assignmentInPeriod(range)}
    where ${assignments.teamId} = ${teams.id}`;

const isTeamsMember = (month: Month) =>
  sql`${periodMembers.periodId} = ${periodIdIn(teams.id, month)}`;

function peopleCounts(actor: Actor, month: Month, range: DateRange) {
  const open = sql`select count(*) as total, count(*) filter (where ${hasFinished(actor, range)}) as closable
    from ${teamsPeople(range)} and ${periods.id} is null and not ${isClosedFor(employees.id, range.to)}`;
  const closed = sql`select count(*) as total, count(${signatures.id}) as signed,
      count(${signatures.objection}) as objected, count(*) filter (where ${isAwaited(actor)}) as unsigned
    from ${periodMembers} join ${employees} on ${employees.id} = ${periodMembers.employeeId}
    left join ${signatures} on ${isMembersSignature}
    where ${isTeamsMember(month)}`;
  return subquery<NonNullable<Period['people']>>`select json_build_object(
      'total', closed.total + open.total, 'closed', closed.total, 'closable', closable,
      'signed', signed, 'objected', objected, 'unsigned', unsigned)
    from (${open}) open, (${closed}) closed`;
}

async function pageOfTeams(
  db: Queryable,
  actor: Actor,
  query: PeriodQuery & ClosingScope,
  range: DateRange,
) {
  const personId = query.employeeId ?? actor.employeeId;
  const holdsPerson = sql`(${periodMembers.employeeId} is not null
    or exists (select from ${teamsPeople(range)} and ${employees.id} = ${personId}))`;
  const isLed = subquery<boolean>`${teamInReach(actor, teams.id) ?? sql`true`}`;
  const page = keyset(query, teams.foldedName, teams.id);
  const rows = await db
    .select({
      cursor: page.cursor,
      team: teams,
      closing: periods,
      member: periodMembers,
      signature: signatures,
      people: peopleCounts(actor, query.month, range),
      isLed,
    })
    .from(teams)
    .leftJoin(
      periods,
      and(
        eq(periods.companyId, teams.companyId),
        eq(periods.teamId, teams.id),
        eq(periods.month, query.month),
      ),
    )
    .leftJoin(
      periodMembers,
      sql`${isTeamsMember(query.month)} and ${periodMembers.employeeId} = ${personId}`,
    )
    .leftJoin(signatures, isMembersSignature)
    .where(
      and(
        eq(teams.companyId, actor.companyId),
        query.employeeId ? holdsPerson : or(isLed, holdsPerson),
        query.teamId
          ? eq(teams.id, query.teamId)
          : sql`(${periods.id} is not null or exists (select from ${teamsPeople(range)}))`,
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows);
}

/** Unless it is asked for by id, an open team with nobody in the month is left out. */
export async function findPeriods(db: Queryable, actor: Actor, query: PeriodQuery) {
  if (query.employeeId) await reachEmployee(db, actor, query.employeeId);
  const { month, range } = await loadPayMonth(db, actor, query.month);
  const { items: rows, nextCursor } = await pageOfTeams(db, actor, { ...query, month }, range);
  if (query.teamId && rows.length === 0) throw new Refusal('access_denied');

  const items = rows.map(({ team, closing, member, signature, people, isLed }): Period => {
    const allSigned = people.signed > 0 && people.unsigned === 0;
    return {
      id: periodIdOf(team.id, month),
      companyId: team.companyId,
      teamId: team.id,
      teamName: team.name,
      month,
      ...range,
      status: closing ? (allSigned ? 'signed' : 'closed') : 'open',
      closedBy: closing && closing.closedBy,
      closedByName: closing && closing.closedByName,
      closedAt: closing && closing.closedAt.toISOString(),
      people: isLed ? people : null,
      member: member && presentMember(member, signature),
    };
  });
  return { items, nextCursor };
}

export const readPeriod = async (db: Queryable, actor: Actor, scope: Required<ClosingScope>) =>
  onlyRow((await findPeriods(db, actor, { ...scope, limit: 1 })).items);
