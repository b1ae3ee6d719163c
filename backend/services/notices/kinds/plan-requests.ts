import type { PlanRequest } from '@prumo/core/contracts/rosters/requests';
import { dayFirst } from '@prumo/core/time/calendar';
import type { NoticeKind, Wording } from './kind';

type RequestNews = Pick<PlanRequest, 'id' | 'kind' | 'status' | 'date' | 'askerName' | 'comment'>;

const wording = {
  pt: {
    day_off: 'Folga de',
    swap: 'Troca de',
    cover: 'Cobertura de',
    offered: ['você aceita?', '{name} fez esta solicitação a você. Veja o que muda e responda.'],
    pending: ['falta o gestor aprovar', 'Até lá, vale o horário atual.'],
    approved: ['confirmada', 'Sua escala já foi atualizada.'],
    rejected: ['recusada pelo gestor', 'Seu horário continua o mesmo.'],
    declined: ['não foi aceita', 'Você pode pedir a outra pessoa.'],
    cancelled: ['solicitação encerrada', 'Seu horário continua o mesmo.'],
    covered: 'A solicitação foi aceita, e a escala já foi atualizada.',
    link: 'Ver a escala',
  },
  en: {
    day_off: 'Day off on',
    swap: 'Swap on',
    cover: 'Cover on',
    offered: ['will you?', '{name} has asked this of you. See what changes, and answer.'],
    pending: ['waiting for the manager', 'Until then, your present plan holds.'],
    approved: ['confirmed', 'Your schedule is up to date.'],
    rejected: ['rejected by the manager', 'Your plan stays as it is.'],
    declined: ['declined', 'You can ask someone else.'],
    cancelled: ['request closed', 'Your plan stays as it is.'],
    covered: 'It was accepted, and the roster is up to date.',
    link: 'See the schedule',
  },
} as const;

const tones: Partial<Record<RequestNews['status'], Wording['tone']>> = {
  offered: 'warning',
  approved: 'success',
  rejected: 'danger',
  declined: 'danger',
};

/** `rosterPath` is for the manager who asked for a cover. */
export const planRequestMoved: NoticeKind<RequestNews & { rosterPath?: string }> = {
  topicOf: ({ id }) => `plan request ${id}`,
  word({ kind, status, date, askerName, comment, rosterPath }, language) {
    const words = wording[language];
    const [outcome, text] = words[status];
    return {
      tone: tones[status] ?? 'primary',
      title: `${words[kind]} ${dayFirst(date)}: ${outcome}`,
      text:
        rosterPath && status === 'approved'
          ? words.covered
          : text.replace('{name}', () => askerName),
      comment,
      link: { label: words.link, path: rosterPath ?? '/my-schedule' },
    };
  },
};
