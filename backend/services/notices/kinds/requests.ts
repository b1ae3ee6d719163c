import type { RequestStatus, RequestType } from '@prumo/core/contracts/requests/requests';
import { rangeText } from '@prumo/core/time/calendar';
import type { DateRange, LocalTime } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { requests } from '../../../models/requests';
import { fact, type NoticeKind } from './kind';

interface Decision extends DateRange {
  requestId: string;
  type: RequestType;
  decision: Exclude<RequestStatus, 'pending'>;
  times: LocalTime[];
  reviewerName: string;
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
    result: (times: string, decision: string, reviewer: string) =>
      `Sua solicitação${times} foi ${decision} por ${reviewer}.`,
    link: 'Ver minhas solicitações',
  },
  en: {
    types: { correction: 'Punch correction', justification: 'Justification', absence: 'Absence' },
    decisions: { approved: 'approved', rejected: 'rejected', cancelled: 'cancelled' },
    result: (times: string, decision: string, reviewer: string) =>
      `Your request${times} was ${decision} by ${reviewer}.`,
    link: 'See my requests',
  },
};

/** The reason and the text stay out: they may be about health, and mail is not private. */
export const requestDecided: NoticeKind<Decision> = {
  topicOf: ({ requestId }) => `request ${requestId}`,
  word(facts, language) {
    const { type, decision, reviewerName, comment } = facts;
    const { types, decisions, result, link } = wording[language];
    const times = facts.times.join(type === 'correction' ? ', ' : '–');
    return {
      tone: decisionTones[decision],
      title: `${types[type]} ${decisions[decision]}: ${rangeText(facts)}`,
      text: result(times && ` (${times})`, decisions[decision], reviewerName),
      comment,
      link: { label: link, path: '/requests' },
    };
  },
  holds:
    () => sql`exists (select from ${requests} where ${requests.id} = ${fact('requestId', 'uuid')}
    and ${requests.status} = ${fact('decision', 'text')})`,
};
