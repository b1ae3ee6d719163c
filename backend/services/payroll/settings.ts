import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type {
  changePayrollSettings,
  CompanyPayrollSettings,
} from '@prumo/core/contracts/payroll/payroll';
import { Refusal } from '@prumo/core/contracts/refusal';
import { recordOf } from '@prumo/core/record-of';
import { payItemsAt } from '@prumo/core/rules/payroll/pay-items';
import { presetIds } from '@prumo/core/rules/payroll/presets';
import {
  countsCodedAsHours,
  defaultPayrollSettings,
  settingOf,
} from '@prumo/core/rules/payroll/settings';
import { eq, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit/object/mapValues';
import { lockCompany } from '../../data/company-lock';
import type { Queryable } from '../../data/database';
import { payrollSettings } from '../../models/payroll';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { readPresetOrLayout } from './layouts';
import { findPercentsInUse } from './rates-in-use';

export async function readPayrollSettings(
  db: Queryable,
  actor: Actor,
): Promise<CompanyPayrollSettings> {
  const [stored] = await db
    .select()
    .from(payrollSettings)
    .where(eq(payrollSettings.companyId, actor.companyId));
  const settings = { ...defaultPayrollSettings, layout: presetIds[0], ...stored?.value };
  const inUse = payItemsAt(await findPercentsInUse(db, actor.companyId));
  const items = { ...recordOf(inUse, (item) => settingOf(settings, item)), ...settings.items };
  return { ...settings, items };
}

/** The usual layout is left out, since choosing one changes no figure or code. */
const asLogged = ({ items, layout, ...others }: CompanyPayrollSettings) => ({
  ...others,
  ...mapValues(items, (item) => item?.sent && item.code),
});

export const savePayrollSettings = (
  { db }: Context,
  actor: Actor,
  change: BodyOf<typeof changePayrollSettings>,
) =>
  db.transaction(async (tx) => {
    if (change.layout) await readPresetOrLayout(tx, actor, change.layout);
    await lockCompany(tx, actor.companyId);
    const before = await readPayrollSettings(tx, actor);
    const items = { ...before.items, ...change.items };
    const [mixed] = countsCodedAsHours({ items });
    if (mixed) throw new Refusal('payroll_code_mixes_units', { field: `items.${mixed}.code` });
    await tx
      .insert(payrollSettings)
      .values({ companyId: actor.companyId, value: { ...change, items } })
      .onConflictDoUpdate({
        target: payrollSettings.companyId,
        set: { value: sql`${payrollSettings.value} || excluded.value` },
      });
    const after = await readPayrollSettings(tx, actor);
    const changes = fieldChanges(asLogged(before), asLogged(after));
    await logChanges(tx, actor, editEntries({ subject: 'payroll_codes' }, changes));
    return after;
  });
