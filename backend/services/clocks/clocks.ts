import type { clockEndpoints } from '@prumo/core/contracts/clocks/clocks';
import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied, onlyRow, refuseConflicts } from '../../data/errors';
import { keysetByName } from '../../data/paging';
import { clocks } from '../../models/clocks';
import type { Actor } from '../actor';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import type { Context } from '../context';

const refuseTakenSerial = refuseConflicts({ clocks_serial: ['serial_taken', 'serial'] });

const present = <Row extends { readUntil: Date | null }>({ readUntil, ...clock }: Row) => ({
  ...clock,
  readUntil: readUntil && readUntil.toISOString(),
});

export const aboutClock = ({ id, name }: { id: string; name: string }) =>
  ({ subject: 'clock', subjectId: id, subjectName: name }) as const;

export async function findClocks(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof clockEndpoints.list>,
) {
  const page = keysetByName(clocks, actor.companyId, query);
  const rows = await db
    .select({ ...getTableColumns(clocks), cursor: page.cursor })
    .from(clocks)
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows.map(present));
}

export async function readClock(db: Queryable, { companyId }: Actor, id: string) {
  const isTheClock = and(eq(clocks.id, id), eq(clocks.companyId, companyId));
  return present(foundOrDenied(await db.select().from(clocks).where(isTheClock)));
}

export const addClock = (
  { db }: Context,
  actor: Actor,
  fields: BodyOf<typeof clockEndpoints.create>,
) =>
  db.transaction(async (tx) => {
    const clock = onlyRow(
      await tx
        .insert(clocks)
        .values({ ...fields, companyId: actor.companyId })
        .returning()
        .catch(refuseTakenSerial),
    );
    await logChanges(tx, actor, [{ ...aboutClock(clock), action: 'created' }]);
    return present(clock);
  });

export const changeClock = (
  { db }: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof clockEndpoints.update>,
) =>
  db.transaction(async (tx) => {
    const before = await readClock(tx, actor, id);
    const after = { ...before, ...change };
    const { name, serial, kind, active } = after;
    await tx
      .update(clocks)
      .set({ name, serial, kind, active })
      .where(eq(clocks.id, id))
      .catch(refuseTakenSerial);
    const { kind: clockKind, ...others } = fieldChanges(before, change);
    const changes = { ...others, ...(clockKind && { clockKind }) };
    await logChanges(tx, actor, editEntries(aboutClock(after), changes));
    return after;
  });
