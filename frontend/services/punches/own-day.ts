import type { Today } from '@prumo/core/contracts/hours/today';
import { withChanges } from '@prumo/core/rules/hours/settle-days';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { defaultParameters } from '@prumo/core/rules/agreements/parameters';
import type { PunchCircumstances } from '@prumo/core/rules/punches/admission';
import { areDuplicates } from '@prumo/core/rules/punches/timing';
import { workdayRulesAt } from '@prumo/core/rules/punches/workday-rules';
import { DAY_MS, type Instant } from '@prumo/core/time/units';
import { useServerState } from '../api/server-state';
import type { OutboxItem } from '../outbox/items';

/** The server lists only recent punches, so an older one that is missing may have been annulled. */
const TOLD_OF_FOR_MS = 2 * DAY_MS;

/** The server's timesheet, with this device's punches that it did not know of yet. */
export function timesheetWith(today: Today, local: OutboxItem<'punch'>[], now: Instant): Timesheet {
  const known = new Set(today.punches.map(({ id }) => id));
  const addPunches = local
    .filter((item) => !known.has(item.id) && item.state !== 'refused')
    .filter(({ answer, at }) => !answer || (answer.counted && at > now - TOLD_OF_FOR_MS))
    .map(({ id, at }) => ({ id, at }));
  return withChanges(today.timesheet, { addPunches });
}

/**
 * What the server will judge a personal punch by. A device that has never heard the company's rules
 * goes by the defaults, since a punch that is refused later can still be corrected.
 */
export function circumstancesAt(today: Today | undefined, at: Instant): PunchCircumstances {
  const personal = { source: 'app', receivedAt: at } as const;
  if (!today) {
    const parameters = defaultParameters;
    return { ...personal, hasNeighbour: false, employmentEndsAt: null, sites: [], parameters };
  }
  const { timesheet, punches } = today;
  return {
    ...personal,
    hasNeighbour: punches.some(
      (punch) => punch.status === 'valid' && areDuplicates(Date.parse(punch.at), at),
    ),
    ...workdayRulesAt(timesheet, at),
    fenceIsNewer: useServerState.getState().isNewer,
  };
}
