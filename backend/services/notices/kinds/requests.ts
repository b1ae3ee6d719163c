import type { RequestStatus, RequestType } from '@prumo/core/contracts/requests/requests';
import { addDays, dayFirst, rangeText } from '@prumo/core/time/calendar';
import type { DateRange, LocalTime } from '@prumo/core/time/units';
import { sql, type SQL } from 'drizzle-orm';
import { requests } from '../../../models/requests';
import { fact, type NoticeKind } from './kind';

interface Decision extends DateRange {
  requestId: string;
  type: RequestType;
  decision: Exclude<RequestStatus, 'pending'>;
  times: LocalTime[];
  reviewerName: string;
  filedForThem: boolean;
  comment: string | null;
}

export const decisionTones = {
  approved: 'success',
  rejected: 'danger',
  cancelled: 'warning',
} as const;

const wording = {
  pt: {
    types: { correction: 'Correção de ponto', justification: 'Justificativa', absence: 'Ausência' },
    decisions: { approved: 'aprovada', rejected: 'recusada', cancelled: 'cancelada' },
    own: 'Sua solicitação',
    filed: 'A solicitação aberta em seu nome',
    result: (request: string, decision: string, reviewer: string) =>
      `${request} foi ${decision} por ${reviewer}.`,
    shortened: 'Ausência encurtada',
    backOn: (date: string) => `Sua escala volta a valer em ${date}.`,
    link: 'Ver minhas solicitações',
  },
  en: {
    types: { correction: 'Punch correction', justification: 'Justification', absence: 'Absence' },
    decisions: { approved: 'approved', rejected: 'rejected', cancelled: 'cancelled' },
    own: 'Your request',
    filed: 'The request filed for you',
    result: (request: string, decision: string, reviewer: string) =>
      `${request} was ${decision} by ${reviewer}.`,
    shortened: 'Absence shortened',
    backOn: (date: string) => `Your shift applies again from ${date}.`,
    link: 'See my requests',
  },
};

const hasStatus = (status: SQL | RequestStatus) => sql`exists (select from ${requests}
  where ${requests.id} = ${fact('requestId', 'uuid')} and ${requests.status} = ${status})`;

/** The reason and the text stay out: they may be about health, and mail is not private. */
export const requestDecided: NoticeKind<Decision> = {
  topicOf: ({ requestId }) => `request ${requestId}`,
  word(facts, language) {
    const { type, decision, reviewerName, comment } = facts;
    const { types, decisions, own, filed, result, link } = wording[language];
    const request = facts.filedForThem ? filed : own;
    const times = facts.times.join(type === 'correction' ? ', ' : '–');
    return {
      tone: decisionTones[decision],
      title: `${types[type]} ${decisions[decision]}: ${rangeText(facts)}`,
      text: result(times ? `${request} (${times})` : request, decisions[decision], reviewerName),
      comment,
      link: { label: link, path: '/requests' },
    };
  },
  holds: () => hasStatus(fact('decision', 'text')),
};

export const leaveShortened: NoticeKind<DateRange & { requestId: string }> = {
  topicOf: ({ requestId }) => `end of request ${requestId}`,
  holds: () => hasStatus('approved'),
  word(facts, language) {
    const { shortened, backOn, link } = wording[language];
    return {
      tone: 'warning',
      title: `${shortened}: ${rangeText(facts)}`,
      text: backOn(dayFirst(addDays(facts.to, 1))),
      link: { label: link, path: '/requests' },
    };
  },
};
