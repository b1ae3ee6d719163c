import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { BankGroup, listBanks } from '@prumo/core/contracts/oversight/oversight';
import type { BankSummary } from '@prumo/core/rules/hours/bank/summary';
import type { Minutes } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { bankSummaries } from '../hours/bank/balances';
import { pageMembers, watchMembers } from '../employees/members';

const figureOf: Record<BankGroup, (bank: BankSummary) => Minutes> = {
  credit: (bank) => bank.balanceMin,
  debt: (bank) => -bank.balanceMin,
  expiring: (bank) => bank.expiringSoonMin,
  due: (bank) => bank.dueMin,
};

const sharesOf = (banks: Map<string, BankSummary>, group: BankGroup) =>
  [...banks]
    .map(([id, bank]) => ({ id, bank, minutes: figureOf[group](bank) }))
    .filter(({ minutes }) => minutes > 0);

export function totalOf(banks: Map<string, BankSummary>, group: BankGroup) {
  const shares = sharesOf(banks, group);
  return { people: shares.length, minutes: sumBy(shares, ({ minutes }) => minutes) };
}

export async function findBanks(context: Context, actor: Actor, query: QueryOf<typeof listBanks>) {
  const { db, ids } = await watchMembers(context.db, actor, query);
  const shares = sharesOf(await bankSummaries(db, actor, ids), query.group);
  const byId = new Map(shares.map((share) => [share.id, share]));
  const minutesById = Object.fromEntries(shares.map(({ id, minutes }) => [id, minutes]));
  const figure = sql`(${JSON.stringify(minutesById)}::jsonb ->> ${employees.id}::text)::int`;
  const { items, nextCursor } = await pageMembers(db, actor, query, [...byId.keys()], figure);
  return {
    nextCursor,
    items: items.flatMap((member) => {
      const share = byId.get(member.employeeId);
      return share ? { ...member, ...share } : [];
    }),
  };
}
