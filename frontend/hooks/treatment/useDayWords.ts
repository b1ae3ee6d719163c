import type { DayToTreat } from '@prumo/core/contracts/treatment/treatment';
import { formatDuty } from '@prumo/core/rules/schedules/shift-text';
import { punchProblems, type Problem } from '@prumo/core/rules/treatment/problems';
import type { Suggestion } from '@prumo/core/rules/treatment/suggestion';
import type { Tone } from '../../constants/theme';
import { dayTexts } from '../../locales/hours/days';
import { punchEventTexts } from '../../locales/punches/punch-events';
import { treatmentTexts } from '../../locales/treatment/treatment';
import { isAmong } from '../oversight/useTopics';
import { useFormat } from '../useFormat';
import { useTexts } from '../useTexts';

const GRAVE: Problem[] = ['absence', 'mocked_position', 'off_site'];

export const toneOfProblems = (problems: Problem[]): Tone =>
  problems.some((problem) => GRAVE.includes(problem)) ? 'danger' : 'warning';

/** A day to treat in words, for the grid and the cards alike. */
export function useDayWords() {
  const t = useTexts(treatmentTexts);
  const tDay = useTexts(dayTexts);
  const tEvent = useTexts(punchEventTexts);
  const format = useFormat();

  const problem = (name: Problem) =>
    isAmong(punchProblems, name) ? tEvent(name) : t(`problem.${name}`);

  function fix(tense: 'do' | 'done', day: DayToTreat, suggestion: Suggestion) {
    switch (suggestion.kind) {
      case 'add': {
        const { times } = suggestion;
        return t(`${tense}.add`, { times: times.join(' '), count: times.length });
      }
      case 'annul':
        return t(`${tense}.annul`, { time: suggestion.time });
      case 'move':
        return t(`${tense}.move`, { time: suggestion.time, to: format.dayAndMonth(suggestion.to) });
      case 'check':
        if (tense === 'done' || day.uncoveredMin === 0) return t(`${tense}.check`);
        return t(day.debitsBank ? 'do.keepDebit' : 'do.keepDeduction');
    }
  }

  return {
    problem,
    fix,
    plan: ({ times, plannedMin }: DayToTreat) =>
      formatDuty({ times, dailyMin: plannedMin }) ?? t('noPlan'),
    problems: ({ problems, warnings }: DayToTreat) =>
      problems.flatMap((name) =>
        (name === 'warning'
          ? warnings.map(({ code }) => tDay(`warning.${code}`))
          : [problem(name)]
        ).map((label) => ({ label, tone: toneOfProblems([name]) })),
      ),
    asked: ({ askedAt }: DayToTreat) =>
      askedAt && t('askedOn', { date: format.dayAndMonth(format.dateOf(askedAt)) }),
  };
}
