import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type {
  changePayrollSettings,
  CompanyPayrollSettings,
} from '@prumo/core/contracts/payroll/payroll';
import { byPayItem } from '@prumo/core/rules/payroll/pay-items';
import { presetIds } from '@prumo/core/rules/payroll/presets';
import { defaultPayrollSettings } from '@prumo/core/rules/payroll/settings';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { payrollSettings } from '../../models/payroll';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { readPresetOrLayout } from './layouts';

export async function readPayrollSettings(
  db: Queryable,
  actor: Actor,
): Promise<CompanyPayrollSettings> {
  const [stored] = await db
    .select()
    .from(payrollSettings)
    .where(eq(payrollSettings.companyId, actor.companyId));
  return { ...defaultPayrollSettings, layout: presetIds[0], ...stored?.value };
}

/** The usual layout is left out, since choosing one changes no figure or code. */
const asLogged = ({ items, layout, ...others }: CompanyPayrollSettings) => ({
  ...others,
  ...byPayItem((item) => items[item].sent && items[item].code),
});

export const savePayrollSettings = (
  { db }: Context,
  actor: Actor,
  change: BodyOf<typeof changePayrollSettings>,
) =>
  db.transaction(async (tx) => {
    if (change.layout) await readPresetOrLayout(tx, actor, change.layout);
    const before = await readPayrollSettings(tx, actor);
    await tx
      .insert(payrollSettings)
      .values({ companyId: actor.companyId, value: change })
      .onConflictDoUpdate({
        target: payrollSettings.companyId,
        set: { value: sql`${payrollSettings.value} || excluded.value` },
      });
    const after = await readPayrollSettings(tx, actor);
    const changes = fieldChanges(asLogged(before), asLogged(after));
    await logChanges(tx, actor, editEntries({ subject: 'payroll_codes' }, changes));
    return after;
  });
