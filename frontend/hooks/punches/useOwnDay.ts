import type { Today } from '@prumo/core/contracts/hours/today';
import { outlookAt } from '@prumo/core/rules/hours/today/outlook';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useMemo } from 'react';
import { OUTBOX_CAPACITY, type ItemState } from '../../services/outbox/items';
import { timesheetWith } from '../../services/punches/own-day';
import { useOutboxItems } from '../sync/useOutboxItems';
import { useNow } from '../time/useNow';

const STANDING: ItemState[] = ['waiting', 'sent'];

export const useLocalPunches = () => useOutboxItems('punch', STANDING, OUTBOX_CAPACITY);

/** Where the day stands this minute, counting the punches that are only on this device. */
export function useOwnDay(today: Today | undefined) {
  const now = useNow(MINUTE_MS);
  const local = useLocalPunches();
  const outlook = useMemo(
    () => today && outlookAt(timesheetWith(today, local, now), now),
    [today, local, now],
  );
  return {
    now,
    outlook,
    unsentIds: local.filter(({ state }) => state === 'waiting').map(({ id }) => id),
  };
}
