import type { activate } from '@prumo/core/contracts/activation/activation';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, desc, eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { accounts, memberships } from '../../models/auth';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import type { ClientInfo } from '../actor';
import { limitGuesses } from '../attempts';
import { hashNewPassword } from '../auth/new-password';
import { redeemCode } from '../auth/one-time-codes';
import { takeOverAccount } from '../auth/passwords';
import { signIn } from '../auth/sessions';
import type { Context } from '../context';
import { accessEndsAt } from '../auth/membership';
import { companyAt } from '../company-now';
import { mayActivate, sealCode } from './codes';

type Activation = BodyOf<typeof activate>;

/** One refusal for every mismatch, so that it does not tell who works where. */
async function redeem(context: Context, tx: Transaction, { companyCode, cpf, code }: Activation) {
  const mismatch = new Refusal('invalid_activation');
  const [company] = await tx.select().from(companies).where(eq(companies.code, companyCode));
  if (!company) throw mismatch;
  const now = context.clock.now();
  const moment = companyAt(company.id, company.timezone, now);
  const [employee] = await tx
    .select()
    .from(employees)
    .where(
      and(eq(employees.companyId, company.id), eq(employees.cpf, cpf), mayActivate(moment.today)),
    )
    .orderBy(desc(employees.active))
    .for('no key update');
  if (!employee) throw mismatch;
  await redeemCode(context, tx, ['activation'], sealCode(context, employee.id, code)).catch(
    (error: unknown) => {
      throw error instanceof Refusal ? mismatch : error;
    },
  );
  return { employee, moment };
}

export const activateAccount = (context: Context, client: ClientInfo, activation: Activation) =>
  // Counted apart from sign-in, where someone who forgot their password has used up their tries.
  limitGuesses(context, client, `activate ${activation.companyCode} ${activation.cpf}`, () =>
    context.db.transaction(async (tx) => {
      const { employee, moment } = await redeem(context, tx, activation);
      const { id: employeeId, companyId, name, role, cpf } = employee;
      const passwordHash = await hashNewPassword(activation.password);
      const [known] = await tx
        .select()
        .from(memberships)
        .where(eq(memberships.employeeId, employeeId));
      if (known) {
        await takeOverAccount(tx, known.accountId, passwordHash);
        return signIn(context, tx, client, { accountId: known.accountId, companyId });
      }

      const now = new Date(moment.now);
      const { id: accountId } = onlyRow(
        await tx
          .insert(accounts)
          .values({ name, passwordHash, language: client.language, createdAt: now })
          .returning(),
      );
      const endsAt = accessEndsAt(employee, moment.zone);
      await tx
        .insert(memberships)
        .values({ accountId, companyId, employeeId, role, cpf, endsAt, chosenAt: now });
      return signIn(context, tx, client, { accountId, companyId });
    }),
  );
