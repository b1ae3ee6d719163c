import type { positionEndpoints } from '@prumo/core/contracts/company/positions';
import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied, onlyRow, refuseConflicts } from '../../data/errors';
import { stillEmployedOn } from '../../data/headcount';
import { keysetByName, NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { employees, positions } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';

const refuseTakenTitle = refuseConflicts({ positions_name: ['name_taken', 'title'] });

const headcountOn = (today: LocalDate) => subquery<number>`select count(*)::int from ${employees}
  where ${employees.positionId} = ${positions.id} and ${stillEmployedOn(today)}`;

const selectPositions = (db: Queryable, { today }: Actor, cursor = NO_CURSOR) =>
  db
    .select({ ...getTableColumns(positions), headcount: headcountOn(today), cursor })
    .from(positions);

export async function findPositions(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof positionEndpoints.list>,
) {
  const page = keysetByName(positions, actor.companyId, query, {
    headcount: headcountOn(actor.today),
  });
  return page.pageOf(
    await selectPositions(db, actor, page.cursor)
      .where(page.where)
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export const readPosition = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(
    await selectPositions(db, actor).where(
      and(eq(positions.id, id), eq(positions.companyId, actor.companyId)),
    ),
  );

export const addPosition = ({ db }: Context, actor: Actor, { title }: { title: string }) =>
  db.transaction(async (tx) => {
    const { id } = onlyRow(
      await tx
        .insert(positions)
        .values({ companyId: actor.companyId, title })
        .returning()
        .catch(refuseTakenTitle),
    );
    await logChanges(tx, actor, [
      { subject: 'position', action: 'created', subjectId: id, subjectName: title },
    ]);
    return readPosition(tx, actor, id);
  });

export const changePosition = (
  { db }: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof positionEndpoints.update>,
) =>
  db.transaction(async (tx) => {
    const before = await readPosition(tx, actor, id);
    if (change.active === false && before.headcount > 0) {
      throw new Refusal('position_in_use', { count: before.headcount });
    }
    const { title, active } = { ...before, ...change };
    await tx
      .update(positions)
      .set({ title, active })
      .where(eq(positions.id, id))
      .catch(refuseTakenTitle);
    const entry = { subject: 'position', subjectId: id, subjectName: title } as const;
    await logChanges(tx, actor, editEntries(entry, fieldChanges(before, change)));
    return { ...before, title, active };
  });
