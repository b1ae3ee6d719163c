import type { Language } from '@prumo/core/contracts/language';
import type { Letter } from '../../../plumbing/mail/letter';
import type { Waiting } from './waiting';

/** The most pressing first. */
const linesOf = ({ counts, month }: Waiting) => [
  {
    count: counts.requests,
    path: '/approvals',
    pt: 'Solicitações para analisar',
    en: 'Requests to review',
  },
  {
    count: counts.punches,
    path: '/events',
    pt: 'Marcações para aceitar ou anular',
    en: 'Punches to accept or annul',
  },
  {
    count: counts.days,
    path: '/dashboard',
    pt: 'Dias incompletos, sem solicitação de correção',
    en: 'Incomplete days with no correction asked',
  },
  {
    count: counts.teams,
    path: `/closing?month=${month}`,
    pt: 'Equipes com o último período em aberto',
    en: 'Teams whose last period is still open',
  },
  {
    count: counts.overdueVacations,
    path: '/vacations?view=balances&alert=overdue',
    pt: 'Pessoas com férias vencidas, pagas em dobro',
    en: 'People with overdue vacations, paid double',
  },
  {
    count: counts.dueVacations,
    path: '/vacations?view=balances&alert=due_soon',
    pt: 'Pessoas com férias a vencer',
    en: 'People whose vacation deadline is near',
  },
];

/** Counts only, since mail is not private. There is no letter when nothing waits. */
export function digestLetter(language: Language, company: string, waiting: Waiting): Letter | null {
  const lines = linesOf(waiting).filter(({ count }) => count > 0);
  const [first] = lines;
  if (!first) return null;
  const { label, ...words } = {
    pt: {
      subject: `Pendências de hoje: ${company}`,
      paragraphs: ['Veja o que espera por você no Prumo.'],
      label: 'Abrir o Prumo',
    },
    en: {
      subject: `Waiting for you today: ${company}`,
      paragraphs: ['This is what waits for you in Prumo.'],
      label: 'Open Prumo',
    },
  }[language];
  return {
    ...words,
    facts: lines.map((line) => [line[language], String(line.count)]),
    link: { label, path: first.path },
  };
}
