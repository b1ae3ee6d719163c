import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { PersonStanding, settleBanks } from '@prumo/core/contracts/hours/bank-settlements';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { BankPosition } from '@prumo/core/rules/hours/bank/position';
import { isSettledBy, settledOf } from '@prumo/core/rules/hours/bank/settlement';
import { splitPayout } from '@prumo/core/rules/hours/bank/summary';
import { partition } from 'es-toolkit/array/partition';
import { assertOpen } from '../../../../data/closed-periods';
import type { Actor } from '../../../actor';
import type { Context } from '../../../context';
import { hoursTransaction } from '../../change-hours';
import { lockHours } from '../../settlement/claim';
import { ensureSettled } from '../../settlement/ensure-settled';
import { bankPositions } from '../balances';
import { daysOfEntry, postBankEntries, type NewBankEntry } from '../post-entries';
import { findBankHolders } from './holders';
import { settledTotalsOf } from './posted';
import { loadStandings, withObstacles } from './standings';

type Order = BodyOf<typeof settleBanks>;

function entriesOf(standing: PersonStanding, position: BankPosition, order: Order) {
  const { paidMin, clearedMin } = settledOf(standing, order);
  const owner = { employeeId: standing.employeeId, employeeName: standing.name };
  const entries = [
    { ...owner, origin: 'payout', minutes: -paidMin, rates: splitPayout(position, paidMin) ?? [] },
    {
      ...owner,
      origin: order.debts === 'deduct' ? 'deduction' : 'forgiveness',
      minutes: clearedMin,
    },
  ] satisfies Partial<NewBankEntry>[];
  return entries.filter(({ minutes }) => minutes !== 0);
}

function refuseObstacles(standings: PersonStanding[]) {
  for (const { obstacle, name } of standings) {
    if (obstacle === 'own_hours' || obstacle === 'settled_later')
      throw new Refusal(obstacle, { name });
  }
}

/** It works from what the banks still hold, so a repeat finds nothing to pay. */
export const settleMonth = (context: Context, actor: Actor, order: Order) =>
  hoursTransaction(context, actor, async (opened) => {
    const holders = await findBankHolders(opened, actor, order);
    const { date, ids } = holders;
    // So that two payouts cannot both use the same credit.
    await lockHours(opened, actor, ids);
    const tx = await ensureSettled(opened, actor, ids, date);

    const banks = await loadStandings(tx, actor, holders);
    const toSettle = banks.filter((bank) => isSettledBy(bank, order));
    const standings = await withObstacles(tx, actor, toSettle, date);
    const [ready, skipped] = partition(standings, ({ obstacle }) => obstacle === null);
    if (order.employeeIds) refuseObstacles(skipped);
    if (order.employeeIds || ready.length === 0) {
      const days = skipped.map((each) => ({ ...daysOfEntry({ ...each, date }), field: 'month' }));
      await assertOpen(tx, actor.companyId, days);
    }

    const shared = { settlementId: randomUUID(), date, reason: order.reason };
    const byId = new Map(ready.map((standing) => [standing.employeeId, standing]));
    const entries: NewBankEntry[] = [];
    for await (const [id, position] of bankPositions(tx, [...byId.keys()], date)) {
      const standing = byId.get(id);
      if (!standing) continue;
      entries.push(
        ...entriesOf(standing, position, order).map((entry) => ({ ...entry, ...shared })),
      );
    }
    await postBankEntries(tx, actor, entries);
    return {
      ...settledTotalsOf(entries),
      id: entries.length > 0 ? shared.settlementId : null,
      skipped,
    };
  });
