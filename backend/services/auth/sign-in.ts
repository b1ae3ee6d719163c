import { hash, verify } from '@node-rs/argon2';
import type { login, register, Tokens } from '@prumo/core/contracts/auth/auth';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, desc, eq } from 'drizzle-orm';
import { foundOrDenied, onlyRow, refuseConflicts } from '../../data/errors';
import { accounts, memberships } from '../../models/auth';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import type { SignedIn, ClientInfo } from '../actor';
import type { Context } from '../context';
import { attemptLimit, limitGuesses } from '../attempts';
import { extendLastWorkdays, wasEmployed } from './leavers';
import { hashNewPassword } from './new-password';
import { passSecondFactor } from './second-factor/codes';
import { holdAccount, holdSignIn, lastChosenCompany, openSession, signIn } from './sessions';
import { isSignUpOpen } from './sign-up-open';

const signUps = attemptLimit('sign-up', 1000, 1);

export async function signUp(
  context: Context,
  client: ClientInfo,
  { password, ...person }: BodyOf<typeof register>,
): Promise<Tokens> {
  if (!(await isSignUpOpen(context))) throw new Refusal('sign_up_closed');
  await signUps.count(context, client.address);
  const account = onlyRow(
    await context.db
      .insert(accounts)
      .values({
        ...person,
        passwordHash: await hashNewPassword(password),
        language: client.language,
        createdAt: new Date(context.clock.now()),
      })
      .returning()
      .catch(refuseConflicts({ accounts_email: ['email_taken', 'email'] })),
  );
  return signIn(context, context.db, client, { accountId: account.id });
}

type Credentials = BodyOf<typeof login>;

interface Candidate {
  accountId: string;
  email: string | null;
  passwordHash: string;
  companyId?: string;
}

/** Of someone who was hired twice, the present employment comes first. */
function findCandidates(
  { db }: Context,
  { email, companyCode = '', cpf = '' }: Credentials,
): Promise<Candidate[]> {
  const account = {
    accountId: accounts.id,
    email: accounts.email,
    passwordHash: accounts.passwordHash,
  };
  if (email) return db.select(account).from(accounts).where(eq(accounts.email, email));
  return db
    .select({ ...account, companyId: companies.id })
    .from(companies)
    .innerJoin(employees, and(eq(employees.companyId, companies.id), eq(employees.cpf, cpf)))
    .innerJoin(memberships, eq(memberships.employeeId, employees.id))
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .where(eq(companies.code, companyCode))
    .orderBy(desc(memberships.endsAt));
}

export async function logIn(context: Context, client: ClientInfo, credentials: Credentials) {
  const { email, companyCode, cpf, password, code } = credentials;
  const [candidate] = await findCandidates(context, credentials);
  // An admin can change a CPF, and must not gain fresh guesses at an account by it.
  const account = email ?? candidate?.email ?? `${companyCode} ${cpf}`;
  // Guesses count against one password, so setting a new one lifts the lock on every device.
  const target = `${account} ${candidate?.passwordHash}`;

  return limitGuesses(context, client, target, async () => {
    // Hashing for an unknown account too keeps the answer's timing from telling who has one.
    if (!candidate) await hash(password);
    if (!candidate || !(await verify(candidate.passwordHash, password))) {
      throw new Refusal('invalid_credentials');
    }
    const { accountId } = candidate;
    await extendLastWorkdays(context, accountId);
    return context.db.transaction(async (tx) => {
      const { passwordHash } = await holdAccount(tx, accountId);
      if (passwordHash !== candidate.passwordHash) throw new Refusal('invalid_credentials');
      await passSecondFactor(context, tx, accountId, code);
      // Someone who was transferred may still type their old branch's code.
      const companyId =
        (await lastChosenCompany(context, tx, accountId, candidate.companyId)) ??
        (await lastChosenCompany(context, tx, accountId));
      if (!companyId && (await wasEmployed(tx, accountId))) throw new Refusal('employment_ended');
      return signIn(context, tx, client, { accountId, companyId });
    });
  });
}

export const enterCompany = (context: Context, person: SignedIn, companyId: string) =>
  context.db.transaction(async (tx) => {
    const { accountId, ...origin } = await holdSignIn(tx, person);
    foundOrDenied(
      await tx
        .update(memberships)
        .set({ chosenAt: new Date(context.clock.now()) })
        .where(and(eq(memberships.accountId, accountId), eq(memberships.companyId, companyId)))
        .returning(),
    );
    return openSession(context, tx, { ...origin, accountId, companyId });
  });
