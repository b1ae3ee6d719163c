import type { BuiltInReason } from '@prumo/core/rules/requests/reasons';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { asked, builtOnce } from '../../data/built-once';
import { idArray, isAnyOf } from '../../data/bulk';
import { fallsOnAskedDates, instantsOf } from '../../data/local-days';
import { awaitsAcceptance, isAnnulled } from '../../data/punch-status';
import { subquery } from '../../data/subquery';
import { punches } from '../../models/ledger';
import { punchMoves } from '../../models/punch-moves';
import { requests } from '../../models/requests';
import type { CompanyNow } from '../company-now';
import type { Settled } from './settled-days';
import { settledDateOfPunch } from './day-of-punch';

const addedFor = subquery<BuiltInReason | null>`select ${requests.reasonCode} from ${requests}
  where ${requests.id} = ${punches.requestId}`;

/** Null too for a punch that a manager annulled with no request. */
const annulledFor = subquery<BuiltInReason | null>`select ${requests.reasonCode} from ${requests}
  where ${requests.employeeId} = ${punches.employeeId} and ${requests.status} = 'approved'
    and ${punches.id} = any(${requests.annulPunchIds})
  order by ${requests.reviewedAt} limit 1`;

const isMoved = sql<boolean>`${punches.id} in ${subquery`
  select ${punchMoves.punchId} from ${punchMoves} where ${isAnyOf(punchMoves.employeeId, asked.employeeIds)}`}`;

/** Spares nearly every punch the look-up of its day. */
const isUnaccounted = sql`${punches.id} not in (select unnest(${idArray(sql.placeholder('countedIds'))}))`;

const selectTreatedPunches = builtOnce((db: Settled) =>
  db
    .select({
      id: punches.id,
      employeeId: punches.employeeId,
      at: punches.at,
      source: sql<
        'manual' | 'recorder'
      >`case ${punches.source} when 'manual' then 'manual' else 'recorder' end`,
      isAnnulled,
      awaitsAcceptance,
      moved: isMoved,
      addedFor,
      annulledFor,
    })
    .from(punches)
    .where(
      and(
        isAnyOf(punches.employeeId, asked.employeeIds),
        fallsOnAskedDates(punches.at),
        or(
          eq(punches.source, 'manual'),
          isMoved,
          and(isUnaccounted, isNull(settledDateOfPunch(db))),
        ),
      ),
    ),
);

/** The few punches of which a settled day does not tell all: manual and moved ones, and those it leaves out. */
export const loadTreatedPunches = (
  db: Settled,
  { zone }: CompanyNow,
  employeeIds: string[],
  range: DateRange,
  countedIds: string[],
) =>
  selectTreatedPunches(db, { employeeIds, countedIds, ...instantsOf(datesReachedBy(range), zone) });

export type TreatedPunch = Awaited<ReturnType<typeof loadTreatedPunches>>[number];
