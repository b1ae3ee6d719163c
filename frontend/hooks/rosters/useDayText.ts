import type { Roster, RosterDay, RosterGroup } from '@prumo/core/contracts/rosters/rosters';
import { rosterTexts } from '../../locales/rosters/roster';
import { usePlanText } from '../schedules/usePlanText';
import { useTexts } from '../useTexts';

export function useDayText() {
  const t = useTexts(rosterTexts);
  const planText = usePlanText();
  return ({ kind, plan }: Pick<RosterDay, 'kind' | 'plan'>) =>
    kind === 'work' || kind === 'rest' || kind === 'free' || (kind === 'holiday' && plan.onCall)
      ? planText(plan)
      : t(`kind.${kind}`);
}

export function useGroupTitle({ groups }: Roster) {
  const t = useTexts(rosterTexts);
  return ({ title }: RosterGroup) => title ?? t(groups.length > 1 ? 'others' : 'wholeTeam');
}
