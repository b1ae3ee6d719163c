import type { BreachSummary } from '@prumo/core/contracts/reports/breaches';
import type { TableFileQuery } from '@prumo/core/contracts/reports/reports';
import { BREACHES_TITLE, breachKinds, breachNames } from '@prumo/core/rules/reports/breaches';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { downloadMonthTable } from '../month-table';
import { readBreaches } from './read-breaches';

const TEAM = { pt: 'Equipe', en: 'Team' };

export async function downloadBreaches(context: Context, actor: Actor, query: TableFileQuery) {
  const { language } = actor;
  const { teams, ...summary } = await readBreaches(context, actor, query);
  const count = (name: string, valueIn: (team: BreachSummary['teams'][number]) => number) => ({
    name,
    unit: 'count' as const,
    valueIn,
    total: sumBy(teams, valueIn),
  });
  return downloadMonthTable(context.db, actor, query, {
    ...summary,
    title: BREACHES_TITLE[language],
    rows: teams,
    labels: [{ header: TEAM[language], type: 'text', value: ({ teamName }) => teamName }],
    figures: [
      ...breachKinds.map((kind) =>
        count(breachNames[kind][language], ({ counts }) => counts[kind]),
      ),
      count('Total', ({ total }) => total),
    ],
  });
}
