import {
  datesOfFlag,
  dayFlags,
  RECENT_DAYS,
  UNFIXED_DAYS,
  watchedEvents,
  type BankGroup,
  type DayFlag,
  type PresenceGroup,
} from '@prumo/core/contracts/oversight/oversight';
import { EXPIRING_SOON_DAYS } from '@prumo/core/rules/hours/bank/summary';
import { dashboardTexts } from '../../locales/oversight/dashboard';
import { useCurrentDate } from '../time/useCurrentDate';
import { useParams, useScreens } from '../useScreens';
import { useTexts } from '../useTexts';

/** One of the dashboard's numbers. */
export type Topic =
  | PresenceGroup
  | DayFlag
  | BankGroup
  | 'everyone'
  | 'terminals'
  | 'refused'
  | (typeof watchedEvents)[number]
  | 'requests';

export const isAmong = <Name extends string>(names: readonly Name[], name: string): name is Name =>
  names.includes(name as Name);

const SPANS = { recent: RECENT_DAYS, unfixed: UNFIXED_DAYS, soon: EXPIRING_SOON_DAYS };

/** Each number's name, what it counts, and the way to the list behind it. */
export function useTopics() {
  const t = useTexts(dashboardTexts);
  const screens = useScreens();
  const { teamId } = useParams<'Dashboard'>();
  const today = useCurrentDate();

  function open(topic: Topic) {
    if (topic === 'requests') screens.navigate('Approvals', { teamId });
    else if (isAmong(watchedEvents, topic)) screens.navigate('Events', { teamId, event: topic });
    else if (isAmong(dayFlags, topic))
      screens.navigate('Treatment', { teamId, problem: topic, ...datesOfFlag(topic, today) });
    else screens.navigate('DashboardList', { teamId, list: topic });
  }

  return (topic: Topic) => ({
    label: t(topic),
    about: t(`about.${topic}`, SPANS),
    onPress: () => open(topic),
  });
}
