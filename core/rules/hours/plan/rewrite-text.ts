import { groupBy } from 'es-toolkit/array/groupBy';
import type { PlanRewrite, PlanRoute } from '../../../contracts/hours/plan-rewrites';
import type { Language } from '../../../contracts/language';
import type { PlanSummary } from './rewrites';

const routeNames: Record<PlanRoute, Record<Language, string>> = {
  day: { pt: 'Alteração do dia', en: 'One-day change' },
  swap: { pt: 'Troca', en: 'Swap' },
  restore: { pt: 'Volta à escala', en: 'Back to the shift' },
  roster: { pt: 'Escala do mês publicada', en: 'Roster published' },
  move: { pt: 'Mudança retroativa de escala', en: 'Back-dated move to another shift' },
  shift: { pt: 'Edição retroativa da escala', en: 'Back-dated edit of the shift' },
};

const words = {
  off: { pt: 'folga', en: 'day off' },
  noShift: { pt: 'sem escala', en: 'no shift' },
  onCall: { pt: 'sobreaviso', en: 'on call' },
};

function planText({ duty, hasShift, onCall }: PlanSummary, language: Language) {
  const work = duty ?? words[hasShift ? 'off' : 'noShift'][language];
  return onCall ? `${work} (${words.onCall[language]} ${onCall})` : work;
}

/** For the mirror on screen and on paper. Days that one change rewrote alike are told together. */
export function describeRewrites(rewrites: readonly PlanRewrite[], language: Language) {
  const told = rewrites.map(({ before, after, route, reason, ...rest }) => ({
    ...rest,
    before: planText(before, language),
    after: planText(after, language),
    why: [routeNames[route][language], reason?.replace(/\s+/g, ' ')].filter(Boolean).join(': '),
  }));
  const alike = groupBy(told, ({ at, authorName, before, after, why }) =>
    [at, authorName, before, after, why].join('\n'),
  );
  return Object.values(alike).flatMap((days) =>
    days.slice(0, 1).map((first) => ({ ...first, dates: days.map(({ date }) => date) })),
  );
}
