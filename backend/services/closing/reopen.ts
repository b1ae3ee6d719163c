import { Refusal } from '@prumo/core/contracts/refusal';
import { and, desc, eq, gt, or, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { lockClosing } from '../../data/closed-periods';
import { isMembersSignature } from '../../data/closings';
import type { Transaction } from '../../data/database';
import { teams } from '../../models/employees';
import { periodMembers, periods, signatures } from '../../models/closing';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import type { Context } from '../context';
import type { LoggedChange } from '../change-log/write';
import { changeHours } from '../hours/change-hours';
import { readPeriod } from './read';
import { scopeOfPeriod, selectOpenPeople } from './scope';
import { findClosedPeriod, signatureEntry, type ClosedPeriod } from './sign';

/** A later month's bank rests on this one, also for someone who has since changed teams. */
async function assertLatest(tx: Transaction, period: ClosedPeriod, employeeIds: string[]) {
  const holdsOneOfThem = sql`exists (select from ${periodMembers}
    where ${periodMembers.periodId} = ${periods.id} and ${isAnyOf(periodMembers.employeeId, employeeIds)})`;
  const [later] = await tx
    .select({ from: periods.from, to: periods.to, team: teams.name })
    .from(periods)
    .innerJoin(teams, eq(teams.id, periods.teamId))
    .where(
      and(
        eq(periods.companyId, period.companyId),
        gt(periods.month, period.month),
        or(eq(periods.teamId, period.teamId), holdsOneOfThem),
      ),
    )
    .orderBy(desc(periods.month))
    .limit(1);
  if (later) throw new Refusal('later_period_closed', later);
}

export const reopen = (context: Context, actor: Actor, periodId: string, reason: string) =>
  context.db.transaction(async (tx) => {
    const scope = await scopeOfPeriod(tx, actor, periodId);
    const team = await readTeam(tx, actor, scope.teamId);
    const locked = await lockClosing(tx, actor.companyId, 'alone');
    const period = await findClosedPeriod(tx, periodId);
    const members = await tx
      .select({ id: periodMembers.employeeId, signature: signatures })
      .from(periodMembers)
      .leftJoin(signatures, isMembersSignature)
      .where(eq(periodMembers.periodId, periodId));
    await tx.delete(periods).where(eq(periods.id, periodId));
    const withLatecomers = [...members, ...(await selectOpenPeople(tx, actor, period))];
    const employeeIds = [...new Set(withLatecomers.map(({ id }) => id))];
    await assertLatest(tx, period, employeeIds);

    const { from, to } = period;
    const voided = members.flatMap(({ signature }): LoggedChange[] =>
      signature ? [{ ...signatureEntry(period, signature), action: 'voided', reason }] : [],
    );
    await changeHours(locked, actor, {
      days: [{ employeeIds, from, to, closedMonths: 'skip', ownAllowed: true }],
      log: [
        {
          subject: 'period',
          action: 'reopened',
          subjectId: periodId,
          subjectName: team.name,
          from,
          to,
          reason,
        },
        ...voided,
      ],
    });
    return readPeriod(tx, actor, scope);
  });
