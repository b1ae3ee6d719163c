import type { updateParameters } from '@prumo/core/contracts/agreements/parameters';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { EARLIEST_DATE, laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { eq, sql } from 'drizzle-orm';
import { closedMonthsOf } from '../../data/closed-periods';
import type { Queryable, Transaction } from '../../data/database';
import { nextChangeAfter, parametersOn } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { agreements, agreementVersions } from '../../models/agreements';
import { companies, parameterVersions } from '../../models/company';
import { lockCompany } from '../../data/company-lock';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges } from '../change-log/write';
import { changeHours, hoursTransaction, type ChangedDays } from '../hours/change-hours';
import { addChange } from '../timelines/add';
import { parameterTimeline } from './timelines';

const versionsOf = (companyId: string) => eq(parameterVersions.companyId, companyId);

export async function readParameters(db: Queryable, companyId: string, asOf: LocalDate) {
  const { dated, ...undated } = onlyRow(
    await db
      .select({
        timezone: companies.timezone,
        closingDay: companies.closingDay,
        retentionMonths: companies.retentionMonths,
        dated: parametersOn(companyId, asOf),
        nextChangeOn: nextChangeAfter(asOf, parameterVersions, versionsOf(companyId)),
      })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );
  return { ...undated, ...dated };
}

/** Monthly overtime bands count by pay month, so another closing day prices open days afresh. */
async function daysCountedByMonth(tx: Transaction, companyId: string): Promise<ChangedDays[]> {
  const hasMonthlyBand = sql`company_id = ${companyId} and value -> 'overtime' @> '[{"per":"month"}]'`;
  const { rowCount } = await tx.execute(sql`
    select from ${parameterVersions} where ${hasMonthlyBand} union all
    select from ${agreementVersions} join ${agreements} on id = agreement_id where ${hasMonthlyBand}`);
  return rowCount ? [{ from: EARLIEST_DATE, closedMonths: 'skip' }] : [];
}

export const changeParameters = (
  context: Context,
  actor: Actor,
  change: BodyOf<typeof updateParameters>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    const company = await lockCompany(tx, actor.companyId);
    const {
      effectiveFrom: from = actor.today,
      closingDay = company.closingDay,
      retentionMonths = company.retentionMonths,
      ...dated
    } = change;
    const undated = { closingDay, retentionMonths };
    const keptMonths = closingDay === company.closingDay ? undefined : closedMonthsOf(company.id);
    await tx
      .update(companies)
      .set({ ...undated, keptMonths })
      .where(eq(companies.id, company.id));
    await addChange(tx, actor, parameterTimeline, company.id, {
      from,
      edit: (parameters) => ({ ...parameters, ...dated }),
    });
    await changeHours(tx, actor, {
      days: keptMonths ? await daysCountedByMonth(tx, company.id) : [],
      log: editEntries({ subject: 'parameters' }, fieldChanges(company, undated)),
    });
    return readParameters(tx, company.id, laterOf(actor.today, from));
  });
