import { isDeepStrictEqual } from 'node:util';
import type {
  Company,
  createCompany,
  updateCompany,
} from '@prumo/core/contracts/company/companies';
import { employer } from '@prumo/core/contracts/company/employer';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { defaultParameters } from '@prumo/core/rules/agreements/parameters';
import type { EmployerIds } from '@prumo/core/rules/tax-ids';
import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import { localDateOf } from '@prumo/core/time/zone';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { accounts, memberships } from '../../models/auth';
import { companies, parameterVersions } from '../../models/company';
import { ledgerHeads, type LedgerRecord } from '../../models/ledger';
import type { Actor, SignedIn } from '../actor';
import { holdSignIn, openSession } from '../auth/sessions';
import { isSignUpOpen } from '../auth/sign-up-open';
import type { Context } from '../context';
import { appendRecords } from '../ledger/records';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { readParameters } from '../agreements/parameters';
import { randomReadableCode } from '../secrets';
import { copySetup } from './copy-setup';

const CODE_LENGTH = 7;

const present = (row: typeof companies.$inferSelect): Company => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

const employerRecord = (company: Company): LedgerRecord => ({
  type: 'employer',
  ...employer.parse(company),
});

function assertIdsFit({ cpf, caepf, cno }: EmployerIds) {
  if (caepf && !cpf) throw new Refusal('caepf_without_cpf', { field: 'caepf' });
  if (caepf && cno) throw new Refusal('caepf_and_cno', { field: 'cno' });
}

const refuseTakenId = refuseConflicts({
  companies_cnpj: ['cnpj_taken', 'cnpj'],
  companies_cpf: ['employer_cpf_taken', 'cpf'],
});

export const readCompany = async (db: Queryable, companyId: string) =>
  present(onlyRow(await db.select().from(companies).where(eq(companies.id, companyId))));

export const readCompanyRecord = async (
  db: Queryable,
  { companyId, today }: Pick<Actor, 'companyId' | 'today'>,
) => ({ ...(await readParameters(db, companyId, today)), ...(await readCompany(db, companyId)) });

/**
 * An account without an e-mail belongs to its one company, whose admins can reset its password.
 * With sign-up closed, only admins add companies.
 */
async function assertMayFound(context: Context, accountId: string) {
  const { db } = context;
  const account = onlyRow(await db.select().from(accounts).where(eq(accounts.id, accountId)));
  const asAdmin = and(
    eq(memberships.accountId, accountId),
    eq(memberships.role, 'admin'),
    isNull(memberships.endsAt),
  );
  if (
    !account.email ||
    !((await isSignUpOpen(context)) || (await db.$count(memberships, asAdmin)))
  ) {
    throw new Refusal('access_denied');
  }
}

export async function foundCompany(
  context: Context,
  person: SignedIn,
  { adminCpf: cpf, copyFrom, ...details }: BodyOf<typeof createCompany>,
) {
  await assertMayFound(context, person.accountId);
  assertIdsFit(details);
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const { accountId, ...origin } = await holdSignIn(tx, person);
    const rows = await tx
      .insert(companies)
      .values({ ...details, code: randomReadableCode(CODE_LENGTH), createdAt: new Date(now) })
      .returning()
      .catch(refuseTakenId);
    const company = present(onlyRow(rows));
    const companyId = company.id;
    await tx
      .insert(parameterVersions)
      .values({ companyId, effectiveFrom: EARLIEST_DATE, value: defaultParameters });
    await tx
      .insert(memberships)
      .values({ accountId, companyId, role: 'admin', cpf, chosenAt: new Date(now) });
    if (copyFrom) await copySetup(tx, { accountId, companyId, now }, copyFrom);
    await tx.insert(ledgerHeads).values({ companyId });
    await appendRecords(tx, { companyId, cpf, now }, [employerRecord(company)]);
    const today = localDateOf(now, company.timezone);
    return {
      company: await readCompanyRecord(tx, { companyId, today }),
      ...(await openSession(context, tx, { ...origin, accountId, companyId })),
    };
  });
}

export const changeCompany = (
  { db }: Context,
  actor: Actor,
  change: BodyOf<typeof updateCompany>,
) =>
  db.transaction(async (tx) => {
    const before = await readCompany(tx, actor.companyId);
    const company = { ...before, ...change };
    assertIdsFit(company);
    const entries = editEntries(
      { subject: 'company', subjectId: company.id, subjectName: company.name },
      fieldChanges(before, change),
    );
    if (entries.length > 0) {
      await tx.update(companies).set(change).where(eq(companies.id, company.id));
      await logChanges(tx, actor, entries);
    }
    const record = employerRecord(company);
    if (!isDeepStrictEqual(record, employerRecord(before)))
      await appendRecords(tx, actor, [record]);
    return readCompanyRecord(tx, actor);
  });
