import type { ImportOptions, ImportReport } from '@prumo/core/contracts/employees/import';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../../data/database';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { hoursTransaction } from '../../hours/change-hours';
import { applyPlan } from './apply';
import { readSheetLayout } from './file/layout';
import { readStaffRows } from './file/rows';
import { loadDirectory } from './plan/directory';
import { planImport } from './plan/plan';
import { describePlan } from './report';

/** A file that is sent twice at once then finds its people already there. */
async function lockImports(tx: Transaction, companyId: string) {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`import ${companyId}`}, 0))`,
  );
}

export async function importStaffSheet(
  context: Context,
  actor: Actor,
  content: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  const { dryRun, invite, effectiveFrom = actor.today } = options;
  const layout = await readSheetLayout(content, options, actor.language);
  const { sheets, sheet, columns, obstacle } = layout;
  if (obstacle && !dryRun) throw obstacle;
  const rows = obstacle ? [] : await readStaffRows(layout, options, actor.today);

  const { plan, invited } = await hoursTransaction(context, actor, async (tx) => {
    if (!dryRun) await lockImports(tx, actor.companyId);
    const directory = await loadDirectory(tx, actor, effectiveFrom);
    const importing = { context, actor, directory, effectiveFrom };
    const plan = await planImport(rows, importing);
    return { plan, invited: dryRun ? 0 : await applyPlan(tx, importing, plan, invite) };
  });
  return {
    ...(await describePlan(plan, actor.language)),
    dryRun,
    invited,
    sheets,
    sheet,
    columns,
    obstacle: obstacle?.bodyIn(actor.language).message ?? null,
  };
}
