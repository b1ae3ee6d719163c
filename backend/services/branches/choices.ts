import { and, eq } from 'drizzle-orm';
import { teams } from '../../models/employees';
import { shifts } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { adminOf } from './actors';

export async function findBranchChoices({ db }: Context, actor: Actor, branchId: string) {
  const { companyId } = await adminOf(db, actor, branchId);
  const activeIn = (table: typeof teams | typeof shifts) =>
    db
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(and(eq(table.companyId, companyId), table.active))
      .orderBy(table.foldedName);
  return { teams: await activeIn(teams), shifts: await activeIn(shifts) };
}
