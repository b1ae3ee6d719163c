import { Refusal } from '@prumo/core/contracts/refusal';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit/array/groupBy';
import type { Queryable } from '../../data/database';
import { transfers } from '../../models/branches';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import { companyAt } from '../company-now';
import type { Context } from '../context';
import { bankSummaries } from '../hours/bank/balances';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import type { Job } from '../job-queue';
import { inBothBranches } from './actors';
import { carryBankAnew, type Side } from './carry-bank';

const newcomers = alias(employees, 'newcomers');
const destinations = alias(companies, 'destinations');

/** Those of the last year, after which nobody corrects the old branch's days. */
async function findRecentTransfers(db: Queryable, now: number) {
  const today = sql`(${isoOf(now)}::timestamptz at time zone ${companies.timezone})::date`;
  const rows = await db
    .select({
      transfer: transfers,
      employeeName: employees.name,
      origin: companies,
      destination: destinations,
    })
    .from(transfers)
    .innerJoin(employees, eq(employees.id, transfers.fromEmployeeId))
    .innerJoin(companies, eq(companies.id, employees.companyId))
    .innerJoin(newcomers, eq(newcomers.id, transfers.toEmployeeId))
    .innerJoin(destinations, eq(destinations.id, newcomers.companyId))
    .where(and(not(employees.active), sql`${transfers.date} between ${today} - 366 and ${today}`));
  return rows.map(({ transfer, employeeName, origin, destination }) => {
    const { authorId: accountId, authorName: name, authorCpf: cpf, date } = transfer;
    const author = {
      kind: 'member',
      role: 'admin',
      reach: 'company',
      language: 'pt',
      employeeId: null,
      accountId,
      name,
      cpf,
    } as const;
    const sideOf = ({ id, timezone }: typeof origin, employeeId: string): Side => ({
      actor: { ...author, ...companyAt(id, timezone, now) },
      employeeId,
      employeeName,
    });
    return {
      date,
      from: sideOf(origin, transfer.fromEmployeeId),
      to: sideOf(destination, transfer.toEmployeeId),
    };
  });
}

type RecentTransfer = Awaited<ReturnType<typeof findRecentTransfers>>[number];

async function withHoursLeft({ db }: Context, fromOneBranch: RecentTransfer[]) {
  const actor = fromOneBranch[0]?.from.actor;
  if (!actor) return [];
  const ids = fromOneBranch.map(({ from }) => from.employeeId);
  const banks = await bankSummaries(await ensureSettled(db, actor, ids), actor, ids);
  return fromOneBranch.filter(({ from }) => {
    const bank = banks.get(from.employeeId);
    return bank && bank.payableMin + bank.debtMin > 0;
  });
}

const carryRest = (context: Context, { from, to, date }: RecentTransfer) =>
  inBothBranches(context, from.actor, to.actor, async (tx) => {
    const stands = await tx
      .select()
      .from(transfers)
      .where(eq(transfers.toEmployeeId, to.employeeId))
      .for('update');
    if (stands.length > 0) await carryBankAnew(tx, from, to, date);
  }).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    context.log.warn(
      { employeeId: from.employeeId, code: error.code },
      'A time bank could not follow its transfer',
    );
  });

/** Moves the bank of a transfer whose date has come, and whatever a later correction leaves behind. */
export const carryTransferredBanks: Job = {
  name: 'carry-transferred-banks',
  schedule: '*/10 * * * *',
  async run(context) {
    const recent = await findRecentTransfers(context.db, context.clock.now());
    for (const fromOneBranch of Object.values(
      groupBy(recent, ({ from }) => from.actor.companyId),
    )) {
      for (const transfer of await withHoursLeft(context, fromOneBranch))
        await carryRest(context, transfer);
    }
  },
};
