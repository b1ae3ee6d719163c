import { sql } from 'drizzle-orm';
import { employees } from '../../models/employees';
import { withdrawnBadges } from '../../models/terminals';

/**
 * For `arrival` and its row of `employees`: the terminal went by a badge or PIN that had already
 * been withdrawn, or took somebody else's registration for a short form of this person's.
 */
export const hasOutdatedIdentification = sql`(
  arrival."badgeHash" is not null and exists (select from ${withdrawnBadges}
    where ${withdrawnBadges.employeeId} = ${employees.id}
      and ${withdrawnBadges.hash} = arrival."badgeHash" and ${withdrawnBadges.withdrawnAt} <= arrival.at)
  or arrival."typedRegistration" is not null and exists (select from ${employees} other
    where other.company_id = ${employees.companyId} and other.registration = arrival."typedRegistration"
      and other.id <> ${employees.id} and other.active and other.hired_on <= arrival.date))`;
