import { DUPLICATE_GUARD_MS } from '@prumo/core/rules/punches/timing';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { isAnnulled } from '../../data/punch-status';
import { punches } from '../../models/ledger';

const GUARD = sql.raw(`interval '${DUPLICATE_GUARD_MS} milliseconds'`);

/** A person's punches that would make one at `at` a duplicate. */
export const isNeighbourOf = (employeeId: string | SQLWrapper, at: string | SQLWrapper) =>
  sql`${punches.employeeId} = ${employeeId}
    and ${punches.at} > ${at}::timestamptz - ${GUARD} and ${punches.at} < ${at}::timestamptz + ${GUARD}
    and not ${isAnnulled}`;
