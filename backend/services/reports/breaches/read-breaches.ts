import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Breach, BreachSummary, listBreaches } from '@prumo/core/contracts/reports/breaches';
import type { ReportQuery } from '@prumo/core/contracts/reports/reports';
import { recordOf } from '@prumo/core/record-of';
import { breachKinds } from '@prumo/core/rules/reports/breaches';
import { countBy } from 'es-toolkit/array/countBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { loadPayMonth } from '../../../data/closed-periods';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { findLeftOut, isProvisional, loadCoverage } from '../coverage';
import { findBreaches } from './find-breaches';

/** Earlier leavers are in it, since their bank may still be owed. */
async function coverMonth({ db }: Context, actor: Actor, { month, teamId }: ReportQuery) {
  const { range } = await loadPayMonth(db, actor, month);
  return loadCoverage(db, actor, range, { teamId, withLeavers: true });
}

function countsOf(breaches: Breach[]) {
  const counts = countBy(breaches, ({ kind }) => kind);
  return recordOf(breachKinds, (kind) => counts[kind] ?? 0);
}

export async function readBreaches(
  context: Context,
  actor: Actor,
  query: ReportQuery,
): Promise<BreachSummary> {
  const coverage = await coverMonth(context, actor, query);
  const { db, range, people } = coverage;
  const [breaches, provisional, leftOut] = await Promise.all([
    findBreaches(coverage, actor),
    isProvisional(db, coverage),
    findLeftOut(coverage, actor, query.teamId),
  ]);
  const byTeam = groupBy(breaches, ({ teamId }) => teamId);
  const staff = people.filter(({ terminatedOn }) => (terminatedOn ?? range.from) >= range.from);
  const teams = uniqBy([...staff, ...breaches], ({ teamId }) => teamId).map(
    ({ teamId, teamName }) => {
      const own = byTeam[teamId] ?? [];
      return { teamId, teamName, total: own.length, counts: countsOf(own) };
    },
  );
  return {
    month: query.month,
    ...range,
    provisional,
    leftOut,
    totals: countsOf(breaches),
    teams: teams.sort((a, b) => b.total - a.total || a.teamName.localeCompare(b.teamName)),
  };
}

export async function pageBreaches(
  context: Context,
  actor: Actor,
  { month, teamId, kind, limit, cursor = '0' }: QueryOf<typeof listBreaches>,
) {
  if (!/^\d+$/.test(cursor)) throw new Refusal('malformed_request', { field: 'cursor' });
  // The team only narrows the caller's own people, who may then have been in someone else's.
  const coverage = await coverMonth(context, actor, { month });
  const people = coverage.people.filter((person) => !teamId || person.teamId === teamId);
  const employeeIds = people.map(({ employeeId }) => employeeId);
  const found = await findBreaches({ ...coverage, people, employeeIds }, actor, kind);
  const end = Number(cursor) + limit;
  return {
    items: sortBy(found, ['date']).slice(Number(cursor), end),
    nextCursor: end < found.length ? String(end) : null,
  };
}
