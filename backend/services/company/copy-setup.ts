import { randomUUID } from 'node:crypto';
import type { SetupCopy } from '@prumo/core/contracts/company/companies';
import type { AgreementRules } from '@prumo/core/rules/agreements/parameters';
import { valueOn, type Version } from '@prumo/core/rules/versions';
import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import type { Instant, LocalDate } from '@prumo/core/time/units';
import { isoOf, localDateOf } from '@prumo/core/time/zone';
import { and, eq } from 'drizzle-orm';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { versionsOf } from '../../data/dated';
import { foundOrDenied } from '../../data/errors';
import { subquery } from '../../data/subquery';
import { agreements, agreementVersions } from '../../models/agreements';
import { memberships } from '../../models/auth';
import { companies, parameterVersions } from '../../models/company';
import { positions } from '../../models/employees';
import { payrollLayouts, payrollSettings } from '../../models/payroll';
import { reasons } from '../../models/reasons';
import { holidays } from '../../models/schedules/calendar';
import { shifts, shiftVersions } from '../../models/schedules/shifts';
import { agreementTimeline, parameterTimeline } from '../agreements/timelines';
import { membershipHoldsAt } from '../auth/identity';
import { shiftTimeline } from '../schedules/shift-timeline';
import { copyTimelines } from '../timelines/copy';

interface CopyContext {
  tx: Transaction;
  source: typeof companies.$inferSelect;
  /** The new branch. */
  companyId: string;
  today: LocalDate;
}

/** A branch has no past: it starts with what holds today, and keeps what is scheduled. */
const fromToday = <Value>(versions: Version<Value>[], today: LocalDate): Version<Value>[] => [
  { effectiveFrom: EARLIEST_DATE, value: valueOn(versions, today) },
  ...versions.filter(({ effectiveFrom }) => effectiveFrom > today),
];

async function copyParameters({ tx, source, companyId, today }: CopyContext) {
  const { closingDay, retentionMonths, medicalDocumentsForAdmins } = source;
  await tx
    .update(companies)
    .set({ closingDay, retentionMonths, medicalDocumentsForAdmins })
    .where(eq(companies.id, companyId));
  const versions = await tx
    .select()
    .from(parameterVersions)
    .where(eq(parameterVersions.companyId, source.id))
    .orderBy(parameterVersions.effectiveFrom);
  await copyTimelines(tx, companyId, parameterTimeline, [
    { id: companyId, versions: fromToday(versions, today) },
  ]);
}

/** Under the same ids, so that a transferred person's leave finds its reason there. */
async function copyReasons({ tx, source, companyId }: CopyContext, withPayrollCodes: boolean) {
  const originals = await tx.select().from(reasons).where(eq(reasons.companyId, source.id));
  await insertMany(
    tx,
    reasons,
    originals.map(({ foldedName, payrollCode, ...reason }) => ({
      ...reason,
      companyId,
      payrollCode: withPayrollCodes ? payrollCode : null,
    })),
  );
}

async function copyPositions({ tx, source, companyId }: CopyContext) {
  const originals = await tx
    .select()
    .from(positions)
    .where(and(eq(positions.companyId, source.id), positions.active));
  await insertMany(
    tx,
    positions,
    originals.map(({ title }) => ({ companyId, title })),
  );
}

/** Without their sites, which would put every punch at the new address off site. */
async function copyShifts({ tx, source, companyId, today }: CopyContext) {
  const originals = await tx
    .select()
    .from(shifts)
    .where(and(eq(shifts.companyId, source.id), shifts.active));
  const versions = await tx
    .select()
    .from(shiftVersions)
    .where(
      isAnyOf(
        shiftVersions.shiftId,
        originals.map(({ id }) => id),
      ),
    )
    .orderBy(shiftVersions.effectiveFrom);
  const copies = originals.map(({ id, name }) => ({
    shift: { id: randomUUID(), companyId, name },
    history: versions.filter(({ shiftId }) => shiftId === id),
  }));
  await insertMany(
    tx,
    shifts,
    copies.map(({ shift }) => shift),
  );
  await copyTimelines(
    tx,
    companyId,
    shiftTimeline,
    copies.map(({ shift, history }) => ({
      id: shift.id,
      versions: fromToday(history, today).map(({ effectiveFrom, value }) => ({
        effectiveFrom,
        value: { ...value, siteIds: [] },
      })),
    })),
  );
}

async function copyHolidays({ tx, source, companyId }: CopyContext) {
  const originals = await tx
    .select()
    .from(holidays)
    .where(and(eq(holidays.companyId, source.id), holidays.active));
  await insertMany(
    tx,
    holidays,
    originals.map(({ date, name, scope }) => ({ companyId, date, name, scope })),
  );
}

async function copyAgreements({ tx, source, companyId, today }: CopyContext) {
  const originals = await tx
    .select({
      name: agreements.name,
      history: subquery<Version<AgreementRules>[]>`select ${versionsOf('value')}
        from ${agreementVersions} where ${agreementVersions.agreementId} = ${agreements.id}`,
    })
    .from(agreements)
    .where(and(eq(agreements.companyId, source.id), agreements.active));
  const copies = originals.map(({ name, history }) => ({
    id: randomUUID(),
    companyId,
    name,
    versions: fromToday(history, today),
  }));
  await insertMany(tx, agreements, copies);
  await copyTimelines(tx, companyId, agreementTimeline, copies);
}

/** Without the company's code, which would send the branch's hours to the other's payroll. */
async function copyPayroll({ tx, source, companyId }: CopyContext) {
  const layouts = await tx
    .select()
    .from(payrollLayouts)
    .where(eq(payrollLayouts.companyId, source.id));
  const newIds = new Map<string | undefined, string>(layouts.map(({ id }) => [id, randomUUID()]));
  await insertMany(
    tx,
    payrollLayouts,
    layouts.map(({ id, name, definition, active }) => ({
      id: newIds.get(id),
      companyId,
      name,
      definition,
      active,
    })),
  );
  const stored = await tx
    .select()
    .from(payrollSettings)
    .where(eq(payrollSettings.companyId, source.id));
  await insertMany(
    tx,
    payrollSettings,
    stored.map(({ value: { companyCode, layout, ...value } }) => ({
      companyId,
      value: { ...value, layout: newIds.get(layout) ?? layout },
    })),
  );
}

/** Fills a new branch from a company that its founder administers. */
export async function copySetup(
  tx: Transaction,
  { accountId, companyId, now }: { accountId: string; companyId: string; now: Instant },
  copy: SetupCopy,
) {
  const { source } = foundOrDenied(
    await tx
      .select({ source: companies })
      .from(memberships)
      .innerJoin(companies, eq(companies.id, memberships.companyId))
      .where(
        and(
          eq(companies.id, copy.companyId),
          eq(memberships.accountId, accountId),
          eq(memberships.role, 'admin'),
          membershipHoldsAt(isoOf(now)),
        ),
      ),
  );
  const copying = { tx, source, companyId, today: localDateOf(now, source.timezone) };
  if (copy.parameters) await copyParameters(copying);
  if (copy.parameters) await copyReasons(copying, copy.payroll);
  if (copy.positions) await copyPositions(copying);
  if (copy.shifts) await copyShifts(copying);
  if (copy.holidays) await copyHolidays(copying);
  if (copy.agreements) await copyAgreements(copying);
  if (copy.payroll) await copyPayroll(copying);
}
