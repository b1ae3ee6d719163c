import type { AccessPolicy } from '@prumo/core/contracts/company/access-policy';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { accounts } from '../../models/auth';
import { companies } from '../../models/company';
import type { Actor } from '../actor';
import { hasSecondFactor } from '../auth/acting-role';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import type { Context } from '../context';

const { medicalDocumentsForAdmins, adminsNeedSecondFactor } = companies;

export const readAccessPolicy = async (db: Queryable, { companyId }: Actor) =>
  onlyRow(
    await db
      .select({ medicalDocumentsForAdmins, adminsNeedSecondFactor })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );

/** So that whoever sets the rule can still lift it. */
async function assertOwnSecondFactor(db: Queryable, { accountId }: Actor) {
  if (!(await db.$count(accounts, and(eq(accounts.id, accountId), hasSecondFactor(accountId)))))
    throw new Refusal('own_second_factor_first');
}

export const changeAccessPolicy = ({ db }: Context, actor: Actor, change: Partial<AccessPolicy>) =>
  db.transaction(async (tx) => {
    const before = await readAccessPolicy(tx, actor);
    if (change.adminsNeedSecondFactor) await assertOwnSecondFactor(tx, actor);
    const entries = editEntries(
      { subject: 'company', subjectId: actor.companyId },
      fieldChanges(before, change),
    );
    if (entries.length > 0) {
      await tx.update(companies).set(change).where(eq(companies.id, actor.companyId));
      await logChanges(tx, actor, entries);
    }
    return { ...before, ...change };
  });
