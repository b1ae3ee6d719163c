import { RECEIPT_CHECK_PATH, type Receipt } from '@prumo/core/contracts/receipts/receipts';
import { fixedOffsetAt, localDateOf, localTimeWithSecondsOf } from '@prumo/core/time/zone';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { employerColumns } from '../../data/employer';
import { subquery } from '../../data/subquery';
import { companies } from '../../models/company';
import { annulments, ledgerRecords, punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import type { Context } from '../context';
import type { Recipient } from '../../plumbing/mail/letter';
import { employeeRecipient } from '../../plumbing/mail/recipients';
import { activeSigner } from '../../plumbing/signing/active-signer';
import { checkCodeOf } from './check-code';

/** A receipt reads the same years later, even after a name or an address has changed. */
const lastRecordBeforePunch = <Content>(employeeIdTest: SQL) =>
  subquery<Content | null>`select content from ${ledgerRecords}
    where ${ledgerRecords.companyId} = ${punches.companyId} and ${ledgerRecords.nsr} < ${punches.nsr}
      and content->>'employeeId' ${employeeIdTest} and content->>'type' <> 'service'
    order by content->>'employeeId' desc, ${ledgerRecords.nsr} desc limit 1`;

/** A condition on `punches`: one of its receipts, before a restore or since, bore this hash. */
export const wasPrintedWith = (fiscalHash: string) =>
  sql`(${punches.fiscalHash} = ${fiscalHash} or (${punches.lostReceipts} is not null
    and ${punches.lostReceipts} @> ${JSON.stringify([{ fiscalHash }])}::jsonb))`;

export interface LoadedReceipt extends Receipt {
  employeeId: string;
  recipient: Recipient | null;
  annulledAt: string | null;
  /** The QR codes and hashes of every receipt that was ever issued for the punch. */
  checkCodes: string[];
}

export const selectReceipts = (db: Queryable, which: SQL | undefined) =>
  db
    .select({
      punchId: punches.id,
      employeeId: punches.employeeId,
      nsr: sql<number>`${punches.nsr}`,
      at: punches.at,
      method: punches.method,
      fiscalHash: sql<string>`${punches.fiscalHash}`,
      annulledAt: annulments.createdAt,
      lostReceipts: punches.lostReceipts,
      zone: companies.timezone,
      employerThen: lastRecordBeforePunch<Receipt['employer']>(sql`is null`),
      employerNow: employerColumns,
      employeeThen: lastRecordBeforePunch<Receipt['employee']>(sql`= ${punches.employeeId}::text`),
      employeeNow: { name: employees.name, cpf: employees.cpf },
      recipient: employeeRecipient,
    })
    .from(punches)
    .innerJoin(companies, eq(companies.id, punches.companyId))
    .innerJoin(employees, eq(employees.id, punches.employeeId))
    .leftJoin(annulments, eq(annulments.punchId, punches.id))
    .where(and(which, isNotNull(punches.nsr)))
    .orderBy(punches.nsr);

export const receiptsOf = (context: Context, rows: Awaited<ReturnType<typeof selectReceipts>>) =>
  rows.map((row): LoadedReceipt => {
    const { zone, employerThen, employerNow, employeeThen, employeeNow, lostReceipts, ...punch } =
      row;
    const lost = lostReceipts ?? [];
    const checkCode = checkCodeOf(context, punch);
    const at = punch.at.getTime();
    return {
      employer: employerThen ?? employerNow,
      employee: employeeThen ?? employeeNow,
      ...punch,
      at: punch.at.toISOString(),
      date: localDateOf(at, zone),
      time: localTimeWithSecondsOf(at, zone),
      utcOffset: fixedOffsetAt(at, zone),
      annulledAt: punch.annulledAt && punch.annulledAt.toISOString(),
      inpiNumber: context.settings.INPI_NUMBER ?? null,
      signed: activeSigner(context) !== undefined,
      checkUrl: `${context.settings.PUBLIC_URL}/${RECEIPT_CHECK_PATH}/${checkCode}`,
      checkCodes: [
        checkCode,
        punch.fiscalHash,
        ...lost.flatMap((earlier) => [
          checkCodeOf(context, { ...punch, ...earlier }),
          earlier.fiscalHash,
        ]),
      ],
      lostNsrs: lost.map(({ nsr }) => nsr).filter((nsr) => nsr !== punch.nsr),
    };
  });

/** The receipts of the punches that match, by NSR. Corrections and clocks' punches have none. */
export const loadReceipts = async (context: Context, which: SQL | undefined) =>
  receiptsOf(context, await selectReceipts(context.db, which));
