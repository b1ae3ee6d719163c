import { isDeepStrictEqual } from 'node:util';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { SearchQuery } from '@prumo/core/contracts/paging';
import type { payrollLayoutEndpoints } from '@prumo/core/contracts/payroll/layouts';
import { isPresetId, presets } from '@prumo/core/rules/payroll/presets';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied, onlyRow, refuseConflicts } from '../../data/errors';
import { keysetByName } from '../../data/paging';
import { payrollLayouts } from '../../models/payroll';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';

type Endpoints = typeof payrollLayoutEndpoints;

const refuseTakenName = refuseConflicts({ payroll_layouts_name: ['name_taken', 'name'] });

const logEntryOf = ({ id, name }: { id: string; name: string }) =>
  ({ subject: 'payroll_layout', subjectId: id, subjectName: name }) as const;

export async function findLayouts({ db }: Context, actor: Actor, query: SearchQuery) {
  const page = keysetByName(payrollLayouts, actor.companyId, query);
  const rows = await db
    .select({ ...getTableColumns(payrollLayouts), cursor: page.cursor })
    .from(payrollLayouts)
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows);
}

export const readLayout = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(
    await db
      .select()
      .from(payrollLayouts)
      .where(and(eq(payrollLayouts.id, id), eq(payrollLayouts.companyId, actor.companyId))),
  );

export const readPresetOrLayout = async (db: Queryable, actor: Actor, id: string) =>
  isPresetId(id) ? { name: id, definition: presets[id] } : await readLayout(db, actor, id);

export const addLayout = ({ db }: Context, actor: Actor, fields: BodyOf<Endpoints['create']>) =>
  db.transaction(async (tx) => {
    const layout = onlyRow(
      await tx
        .insert(payrollLayouts)
        .values({ ...fields, companyId: actor.companyId })
        .returning()
        .catch(refuseTakenName),
    );
    await logChanges(tx, actor, [{ ...logEntryOf(layout), action: 'created' }]);
    return layout;
  });

export const changeLayout = (
  { db }: Context,
  actor: Actor,
  id: string,
  { definition, ...details }: BodyOf<Endpoints['update']>,
) =>
  db.transaction(async (tx) => {
    const before = await readLayout(tx, actor, id);
    const after = onlyRow(
      await tx
        .update(payrollLayouts)
        .set({ ...details, definition: definition ?? before.definition })
        .where(eq(payrollLayouts.id, id))
        .returning()
        .catch(refuseTakenName),
    );
    const entries = editEntries(logEntryOf(after), fieldChanges(before, details));
    if (entries.length === 0 && !isDeepStrictEqual(before.definition, after.definition)) {
      entries.push({ ...logEntryOf(after), action: 'changed' });
    }
    await logChanges(tx, actor, entries);
    return after;
  });
