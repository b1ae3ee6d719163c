import type { reopenPeriod } from '@prumo/core/contracts/closing/periods';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, sql } from 'drizzle-orm';
import { insertMany, isAnyOf } from '../../data/bulk';
import { lockClosing } from '../../data/closed-periods';
import { isMembersSignature } from '../../data/closings';
import type { Transaction } from '../../data/database';
import { teams } from '../../models/employees';
import { periodMembers, periods, signatures, voidedSeals } from '../../models/closing';
import { closedPeriodPunches, punches } from '../../models/ledger';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import type { LoggedChange } from '../change-log/write';
import { publish } from '../events';
import { changeHours } from '../hours/change-hours';
import { forgetFingerprints } from '../hours/stored-days';
import { periodEntry, signatureEntry } from './log-entries';
import { readPeriod } from './read';
import { reachScope, scopeOfPeriod, sealedInScope, selectOpenPeople } from './scope';
import type { DatedScope } from './scope';

/** A later month's bank rests on this one, also for someone who has since changed teams. */
async function assertLatest(tx: Transaction, scope: DatedScope, employeeIds: string[]) {
  const { rows } = await tx.execute<{ from: LocalDate; to: LocalDate; team: string }>(sql`
    select first_day::text as "from", last_day::text as "to", name as team from (
      select team_id, month, first_day, last_day from ${periodMembers}
      where ${isAnyOf(periodMembers.employeeId, employeeIds)}
      union all select team_id, month, from_date, to_date from ${periods}
      where team_id = ${scope.teamId} and ${!scope.employeeIds}) later
    join ${teams} on ${teams.id} = team_id
    where month > ${scope.month} order by month desc limit 1`);
  if (rows[0]) throw new Refusal('later_period_closed', rows[0]);
}

async function voidSeals(tx: Transaction, actor: Actor, scope: DatedScope) {
  const sealed = await tx
    .select({ member: periodMembers, signature: signatures })
    .from(periodMembers)
    .leftJoin(signatures, isMembersSignature)
    .where(sealedInScope(actor, scope));
  await tx.delete(periodMembers).where(sealedInScope(actor, scope));
  const voidedAt = new Date(actor.now);
  await insertMany(
    tx,
    voidedSeals,
    sealed.map(({ member: { sealId } }) => ({ sealId, voidedAt })),
  );
  await publish(
    tx,
    'signatureVoided',
    sealed.flatMap(({ member: { employeeId, sealId, month, firstDay, lastDay }, signature }) =>
      signature ? { employeeId, sealId, month, from: firstDay, to: lastDay } : [],
    ),
  );
  return sealed;
}

const admitLatePunches = (tx: Transaction, periodId: string, employeeIds: string[]) =>
  tx.delete(closedPeriodPunches).where(
    and(
      eq(closedPeriodPunches.periodId, periodId),
      sql`exists (select from ${punches} where ${punches.id} = ${closedPeriodPunches.punchId}
        and ${isAnyOf(punches.employeeId, employeeIds)})`,
    ),
  );

export const reopen = (
  context: Context,
  actor: Actor,
  periodId: string,
  { reason, employeeIds: named }: BodyOf<typeof reopenPeriod>,
) =>
  context.db.transaction(async (unlocked) => {
    const tx = await lockClosing(unlocked, actor.companyId, 'alone');
    const period = await scopeOfPeriod(tx, actor, periodId);
    const { id: teamId, name } = await readTeam(tx, actor, period.teamId);
    const scope = await reachScope(tx, actor, { ...period, employeeIds: named });
    const voided = await voidSeals(tx, actor, scope);
    const { rowCount } = await tx.delete(periods).where(eq(periods.id, periodId));
    if (!rowCount && voided.length === 0) throw new Refusal('period_not_closed');

    // With the team's month open, so is that of anyone who was registered after it closed.
    const open = await selectOpenPeople(tx, actor, { ...scope, employeeIds: undefined });
    const employeeIds = [
      ...new Set([...voided.map(({ member }) => member.employeeId), ...open.map(({ id }) => id)]),
    ];
    await assertLatest(tx, scope, named ?? employeeIds);
    await admitLatePunches(tx, periodId, employeeIds);
    await forgetFingerprints(tx, employeeIds, scope);

    const reopened = named?.map((employeeId) => ({ teamId, employeeId })) ?? [{ teamId, name }];
    const { from, to } = scope;
    await changeHours(tx, actor, {
      days: [{ employeeIds, from, to, closedMonths: 'skip', ownAllowed: true }],
      log: [
        ...reopened.map((whose): LoggedChange => ({
          ...periodEntry(scope, whose),
          action: 'reopened',
          reason,
        })),
        ...voided.flatMap(({ member, signature }): LoggedChange[] =>
          signature ? [{ ...signatureEntry(member, signature), action: 'voided' }] : [],
        ),
      ],
    });
    return readPeriod(tx, actor, period);
  });
