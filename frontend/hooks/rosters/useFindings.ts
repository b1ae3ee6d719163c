import type { Roster } from '@prumo/core/contracts/rosters/rosters';
import { groupBy } from 'es-toolkit/array/groupBy';
import type { Tone } from '../../constants/theme';
import { rosterTexts } from '../../locales/rosters/roster';
import { useWarningText } from '../hours/useWarningText';
import { usePlanText } from '../schedules/usePlanText';
import { useFormat } from '../useFormat';
import { useTexts } from '../useTexts';
import { useGroupTitle } from './useDayText';

export interface Finding {
  tone: Tone;
  title: string;
  lines: string[];
}

/** What is wrong with a roster, in plain words. Days short for one reason share a line. */
export function useFindings(roster: Roster): Finding[] {
  const t = useTexts(rosterTexts);
  const { dayAndMonth } = useFormat();
  const [warningText, planText, titleOf] = [useWarningText(), usePlanText(), useGroupTitle(roster)];

  const shortages = roster.groups.flatMap((group) => {
    const days = group.days.flatMap(({ date, shortage }) =>
      shortage ? { date, ...shortage } : [],
    );
    const byReason = groupBy(days, ({ cause, have, want }) =>
      cause === 'days_off' && roster.outcome === 'best'
        ? t('cause.best')
        : t(`cause.${cause}`, { have, want }),
    );
    return Object.entries(byReason).map(
      ([reason, some]) =>
        `${titleOf(group)} · ${some.map(({ date }) => dayAndMonth(date)).join(', ')}: ${reason}`,
    );
  });
  const broken = roster.people.flatMap(({ name, warnings }) =>
    warnings.map((warning) => `${name}, ${dayAndMonth(warning.date)}: ${warningText(warning)}`),
  );
  const overtaken = roster.people.flatMap(({ name, days }) =>
    days.flatMap(({ date, published, ...day }) =>
      day.overtaken && published
        ? t('overtaken', { name, date: dayAndMonth(date), plan: planText(published) })
        : [],
    ),
  );
  const findings: Finding[] = [
    { tone: 'danger', title: t('short', { count: roster.shortfall }), lines: shortages },
    { tone: 'warning', title: t('broken', { count: broken.length }), lines: broken },
    { tone: 'primary', title: t('overtakenTitle'), lines: overtaken },
  ];
  return findings.filter(({ lines }) => lines.length > 0);
}
