import {
  bankGroups,
  presenceGroups,
  type Dashboard,
  type DayFlag,
} from '@prumo/core/contracts/oversight/oversight';
import { recordOf } from '@prumo/core/record-of';
import { isoOf } from '@prumo/core/time/zone';
import { refusedPunches, terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { bankSummaries } from '../hours/bank/balances';
import { countPendingRequests } from '../requests/read';
import { daysIn } from '../hours/settled-days';
import { totalOf } from './banks';
import { countRecentEvents } from './events';
import { isFlagged } from './flagged-days';
import { watchMembers } from '../employees/members';
import { isInGroup, loadPresence } from './presence';
import { wasRefusedLately } from './refused-punches';
import { isSilent } from './silent-terminals';
import { loadTrend } from './trend';

/** Every query is keyed by the members' ids, so its cost follows the team's size, not the company's. */
export async function readDashboard(
  context: Context,
  actor: Actor,
  teamId?: string,
): Promise<Dashboard> {
  const { db, ids, only, employedIds } = await watchMembers(context.db, actor, { teamId });
  const [presenceFor, banks, events, trend] = await Promise.all([
    loadPresence(db, actor, only),
    bankSummaries(db, actor, ids),
    countRecentEvents(db, actor, only),
    loadTrend(db, actor, only),
  ]);
  const countDays = (flag: DayFlag) => db.$count(daysIn(db), isFlagged(db, actor, only, flag));
  const [pendingRequests, incomplete, absence, warning, silentTerminals, refused] =
    await Promise.all([
      countPendingRequests(db, actor, teamId),
      countDays('incomplete'),
      countDays('absence'),
      countDays('warning'),
      db.$count(terminals, isSilent(actor)),
      db.$count(refusedPunches, wasRefusedLately(actor, ids)),
    ]);
  const everyone = employedIds.map(presenceFor);
  return {
    asOf: isoOf(actor.now),
    today: actor.today,
    headcount: everyone.length,
    presence: recordOf(
      presenceGroups,
      (group) => everyone.filter((one) => isInGroup(one, group)).length,
    ),
    pendingRequests,
    days: { incomplete, absence, warning },
    trend,
    events,
    silentTerminals,
    refusedPunches: refused,
    bank: recordOf(bankGroups, (group) => totalOf(banks, group)),
  };
}
