import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { files } from '../../models/files';
import { punches } from '../../models/ledger';
import type { Caller } from '../actor';
import type { Context } from '../context';

/** The ids that are neither a punch nor a file of the caller's company. */
export async function missingAmong({ db }: Context, { companyId }: Caller, ids: string[]) {
  const heldIn = (table: typeof punches | typeof files) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(isAnyOf(table.id, ids), eq(table.companyId, companyId)));
  const held = new Set((await heldIn(punches).unionAll(heldIn(files))).map(({ id }) => id));
  return { missingIds: ids.filter((id) => !held.has(id)) };
}
