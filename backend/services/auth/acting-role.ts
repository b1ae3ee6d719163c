import type { MemberRole } from '@prumo/core/rules/access';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { teamsLentTo } from '../../data/deputies';
import { memberships, secondFactors } from '../../models/auth';
import { companies } from '../../models/company';

export const hasSecondFactor = (accountId: string | SQLWrapper) =>
  sql`exists (select from ${secondFactors}
    where ${secondFactors.accountId} = ${accountId} and ${secondFactors.confirmedAt} is not null)`;

// These two are for a query that joins a membership to its company.

export const needsSecondFactor = sql<boolean>`(${memberships.role} = 'admin'
  and ${companies.adminsNeedSecondFactor} and not ${hasSecondFactor(memberships.accountId)})`;

/** A deputy acts as a manager. An admin who owes a second factor can still punch, as an employee. */
export function actingRoleAt(isoInstant: string | SQLWrapper) {
  const today = sql`(${isoInstant}::timestamptz at time zone ${companies.timezone})`;
  return sql<MemberRole>`case when ${needsSecondFactor} then 'employee'
    when ${memberships.role} = 'employee' and exists (${teamsLentTo(memberships.employeeId, today)})
      then 'manager'
    else ${memberships.role} end`;
}
