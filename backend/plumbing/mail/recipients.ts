import { eq, sql } from 'drizzle-orm';
import { asked, builtOnce } from '../../data/built-once';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { accounts, memberships } from '../../models/auth';
import { employees } from '../../models/employees';
import type { Recipient } from './letter';

/** An employee's. The account's comes first, so an admin cannot divert somebody's receipts. */
export const mailAddress = sql<string | null>`coalesce((select ${accounts.email}
  from ${memberships} join ${accounts} on ${accounts.id} = ${memberships.accountId}
  where ${memberships.employeeId} = ${employees.id}), ${employees.email})`;

const selectRecipients = builtOnce((db) =>
  db
    .select({
      id: employees.id,
      name: employees.name,
      email: mailAddress,
      language: accounts.language,
    })
    .from(employees)
    .leftJoin(memberships, eq(memberships.employeeId, employees.id))
    .leftJoin(accounts, eq(accounts.id, memberships.accountId))
    .where(isAnyOf(employees.id, asked.employeeIds)),
);

/** By employee id, for those who have an e-mail. */
export async function findRecipients(db: Queryable, employeeIds: string[]) {
  const rows = await selectRecipients(db, { employeeIds });
  const recipients = new Map<string, Recipient>();
  for (const { id, name, email, language } of rows) {
    if (email) recipients.set(id, { name, email, language: language ?? 'pt' });
  }
  return recipients;
}

/** Nobody, for an account that signs in by CPF. */
export async function findAccountRecipient(
  db: Queryable,
  accountId: string,
): Promise<Recipient | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account?.email) return undefined;
  return { name: account.name, email: account.email, language: account.language };
}
