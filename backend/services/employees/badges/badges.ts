import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { MOST_BADGES_PER_FILE, type printBadges } from '@prumo/core/contracts/employees/badges';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import type { Queryable } from '../../../data/database';
import { assignmentOn } from '../../../data/dated';
import { stillEmployedOn } from '../../../data/headcount';
import { companies } from '../../../models/company';
import { assignments, employees, positions, teams } from '../../../models/employees';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import type { Download } from '../../../plumbing/download';
import { logChanges } from '../../change-log/write';
import { renderPdf } from '../../../plumbing/pdf/render';
import { reachEmployee } from '../../reach';
import { randomToken } from '../../secrets';
import { notingWithdrawals } from './withdrawals';
import type { drawBadges } from './draw-badges';

type Selection = BodyOf<typeof printBadges>;

const filenames = { pt: 'crachas.pdf', en: 'badges.pdf' };

export const replaceQrToken = (context: Context, actor: Actor, id: string) =>
  context.db.transaction(async (tx) => {
    const { name } = await reachEmployee(tx, actor, id);
    await notingWithdrawals(context, tx, actor, [id], () =>
      tx.update(employees).set({ qrToken: randomToken() }).where(eq(employees.id, id)),
    );
    await logChanges(tx, actor, [
      { subject: 'badge', action: 'issued', subjectId: id, subjectName: name, employeeId: id },
    ]);
  });

async function assertAllOurs(
  db: Queryable,
  { companyId }: Actor,
  table: typeof employees | typeof teams,
  ids: string[],
) {
  const found = await db.$count(table, and(eq(table.companyId, companyId), isAnyOf(table.id, ids)));
  if (found < new Set(ids).size) throw new Refusal('access_denied');
}

export async function badgeSheet(
  { db }: Context,
  actor: Actor,
  { employeeIds, teamId }: Selection,
): Promise<Download> {
  if (employeeIds) await assertAllOurs(db, actor, employees, employeeIds);
  if (teamId) await assertAllOurs(db, actor, teams, [teamId]);

  const { name, registration, qrToken } = employees;
  const badges = await db
    .select({ name, registration, qrToken, position: positions.title, companyName: companies.name })
    .from(employees)
    .innerJoin(companies, eq(companies.id, employees.companyId))
    .innerJoin(assignments, assignmentOn(employees.id, actor.today))
    .leftJoin(positions, eq(positions.id, employees.positionId))
    .where(
      and(
        eq(employees.companyId, actor.companyId),
        stillEmployedOn(actor.today),
        employeeIds && isAnyOf(employees.id, employeeIds),
        teamId ? eq(assignments.teamId, teamId) : undefined,
      ),
    )
    .orderBy(employees.foldedName)
    .limit(MOST_BADGES_PER_FILE + 1);

  if (!badges[0]) throw new Refusal('no_badges');
  if (badges.length > MOST_BADGES_PER_FILE) {
    throw new Refusal('too_many_badges', { limit: MOST_BADGES_PER_FILE });
  }
  const { language } = actor;
  return {
    filename: filenames[language],
    contentType: 'application/pdf',
    content: await renderPdf<typeof drawBadges>('badges', {
      companyName: badges[0].companyName,
      language,
      badges,
    }),
  };
}
