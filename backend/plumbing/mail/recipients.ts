import { eq, sql, type Column } from 'drizzle-orm';
import { asked, builtOnce } from '../../data/built-once';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { refusedMailTo } from '../../data/refused-addresses';
import { subquery } from '../../data/subquery';
import { accounts, memberships } from '../../models/auth';
import { employees } from '../../models/employees';
import type { Recipient } from './letter';

const ofTheirAccount = (column: Column) => subquery`select ${column}
  from ${memberships} join ${accounts} on ${accounts.id} = ${memberships.accountId}
  where ${memberships.employeeId} = ${employees.id}`;

/** An employee's. The account's comes first, so an admin cannot divert somebody's receipts. */
export const mailAddress = sql<
  string | null
>`coalesce(${ofTheirAccount(accounts.email)}, ${employees.email})`;

/** For a row of `employees`. Null for someone without an e-mail. */
export const employeeRecipient = subquery<Recipient | null>`select json_build_object(
    'name', ${employees.name}, 'email', theirs.address,
    'language', coalesce(${ofTheirAccount(accounts.language)}, 'pt'),
    'wasRefused', ${refusedMailTo(sql`theirs.address`)} is not null)
  from ${mailAddress} as theirs(address) where theirs.address is not null`;

const selectRecipients = builtOnce((db) =>
  db
    .select({ id: employees.id, recipient: employeeRecipient })
    .from(employees)
    .where(isAnyOf(employees.id, asked.employeeIds)),
);

/** By employee id, for those who have an e-mail. */
export async function findRecipients(db: Queryable, employeeIds: string[]) {
  const rows = await selectRecipients(db, { employeeIds });
  return new Map(rows.flatMap(({ id, recipient }) => (recipient ? [[id, recipient]] : [])));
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
