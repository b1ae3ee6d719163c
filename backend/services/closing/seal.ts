import { randomUUID } from 'node:crypto';
import { EMPTY_BANK } from '@prumo/core/rules/hours/bank/position';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { addDays } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { employerColumns } from '../../data/employer';
import { periodIdOf } from '../../data/period-ids';
import { lastAssignmentIn } from '../../data/period-people';
import { postedBetween } from '../../data/seals/bank-entries';
import { writeSeal } from '../../data/seals/format';
import { compressQuickly, storeSeals } from '../../data/seals/store';
import { periodMembers } from '../../models/closing';
import { companies } from '../../models/company';
import { assignments, employees, positions, teams } from '../../models/employees';
import type { Actor } from '../actor';
import { runningBankSummaries } from '../hours/bank/balances';
import { loadPlanRewrites } from '../hours/plan-rewrites';
import { loadStoredDays } from '../hours/stored-days';
import { sumPay } from '../payroll/pay';
import { isDayOf, type Settled } from '../hours/settled-days';
import type { DatedScope } from './scope';

/** So few people's days are garbage before the collector has to move them. */
const SEALS_AT_ONCE = 20;

function loadParties(tx: Transaction, employeeIds: string[], range: DateRange) {
  const { id, name, cpf, registration, hiredOn } = employees;
  return tx
    .select({
      teamId: teams.id,
      employer: employerColumns,
      person: {
        id,
        name,
        cpf,
        registration,
        hiredOn,
        position: positions.title,
        teamName: teams.name,
      },
      bankEntries: postedBetween(id, range.from, range.to),
    })
    .from(employees)
    .innerJoin(companies, eq(companies.id, employees.companyId))
    .innerJoin(assignments, lastAssignmentIn(range))
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .leftJoin(positions, eq(positions.id, employees.positionId))
    .where(isAnyOf(id, employeeIds));
}

async function draftSeals(
  tx: Settled<Transaction>,
  actor: Actor,
  scope: DatedScope,
  employeeIds: string[],
) {
  const { month, from, to } = scope;
  const before = await runningBankSummaries(tx, employeeIds, addDays(from, -1));
  const after = await runningBankSummaries(tx, employeeIds, to);
  const paid = { employeeIds, range: scope, days: isDayOf(employeeIds, scope) };
  const payOf = await sumPay(tx, paid);
  const rewritesOf = await loadPlanRewrites(tx, employeeIds, scope);

  return (await loadParties(tx, employeeIds, scope)).map(({ teamId, ...parties }) => {
    const { id } = parties.person;
    const summary = {
      month,
      from,
      to,
      closedAt: actor.now,
      closedByName: actor.name,
      bankOpeningMin: before.get(id)?.balanceMin ?? 0,
      bank: after.get(id) ?? summarizeBank(EMPTY_BANK, to),
      pay: payOf(id),
      planRewrites: rewritesOf(id),
      ...parties,
    };
    const owner = { companyId: actor.companyId, employeeId: id, month };
    return { teamId, owner, summary };
  });
}

/** Seals these people's month. Every one of its days must be stored, by `completeDays`. */
export async function sealMonths(
  tx: Settled<Transaction>,
  actor: Actor,
  scope: DatedScope,
  employeeIds: string[],
) {
  await compressQuickly(tx);
  const members: (typeof periodMembers.$inferInsert)[] = [];
  for (const drafts of chunk(await draftSeals(tx, actor, scope, employeeIds), SEALS_AT_ONCE)) {
    const ids = drafts.map(({ owner }) => owner.employeeId);
    const days = await loadStoredDays(tx, ids, scope);
    function* sealEach() {
      for (const { teamId, owner, summary } of drafts) {
        const seal = {
          id: randomUUID(),
          ...owner,
          ...writeSeal(summary, days.get(owner.employeeId) ?? []),
        };
        members.push({
          teamId,
          periodId: periodIdOf(teamId, scope.month),
          sealId: seal.id,
          mirrorHash: seal.hash,
          firstDay: scope.from,
          lastDay: scope.to,
          closedAt: new Date(actor.now),
          closedByName: actor.name,
          ...owner,
        });
        yield seal;
      }
    }
    await storeSeals(tx, sealEach());
  }
  await insertMany(tx, periodMembers, members);
}
