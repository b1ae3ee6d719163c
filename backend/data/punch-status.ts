import { annulments, driftAcceptances, punches } from '../models/ledger';
import { subquery } from './subquery';

// Conditions on a row of `punches`.

export const isAnnulled = subquery<boolean>`exists (
  select from ${annulments} where ${annulments.punchId} = ${punches.id})`;

/** A terminal's drifted punch counts at once, since a long outage is ordinary there. */
export const awaitsAcceptance = subquery<boolean>`${punches.source} = 'app'
  and 'clock_drift' = any(${punches.events})
  and not exists (select from ${driftAcceptances} where ${driftAcceptances.punchId} = ${punches.id})`;

/** The punch takes part in its day's hours. */
export const isCounted = subquery<boolean>`not ${isAnnulled} and not ${awaitsAcceptance}`;
