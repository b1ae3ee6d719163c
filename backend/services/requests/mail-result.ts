import type { Language } from '@prumo/core/contracts/language';
import type { RequestStatus } from '@prumo/core/contracts/requests/requests';
import { rangeText } from '@prumo/core/time/calendar';
import { eq } from 'drizzle-orm';
import { requests } from '../../models/requests';
import { sendLetter, type Letter } from '../../plumbing/mail/letter';
import { findRecipients } from '../../plumbing/mail/recipients';
import { listener } from '../events';
import type { StoredRequest } from './view';

type Decision = Exclude<RequestStatus, 'pending'>;

const wording = {
  pt: {
    types: { correction: 'Correção de ponto', justification: 'Justificativa', absence: 'Ausência' },
    decisions: { approved: 'aprovada', rejected: 'recusada', cancelled: 'cancelada' },
    result: (decision: string, reviewer: string) =>
      `Sua solicitação foi ${decision} por ${reviewer}.`,
    labels: { date: 'Data', times: 'Horários', comment: 'Comentário' },
    link: 'Ver minhas solicitações',
  },
  en: {
    types: { correction: 'Punch correction', justification: 'Justification', absence: 'Absence' },
    decisions: { approved: 'approved', rejected: 'rejected', cancelled: 'cancelled' },
    result: (decision: string, reviewer: string) => `Your request was ${decision} by ${reviewer}.`,
    labels: { date: 'Date', times: 'Times', comment: 'Comment' },
    link: 'See my requests',
  },
};

/** The reason and the text stay out: they may be about health, and mail is not private. */
function resultLetter(language: Language, request: StoredRequest, decision: Decision): Letter {
  const { types, decisions, result, labels, link } = wording[language];
  const dates = rangeText({ from: request.date, to: request.endDate });
  const facts: Letter['facts'] = [
    [labels.date, dates],
    [labels.times, request.times.join(request.type === 'correction' ? ', ' : ' – ')],
    [labels.comment, request.comment ?? ''],
  ];
  return {
    subject: `${types[request.type]} ${decisions[decision]}: ${dates}`,
    paragraphs: [result(decisions[decision], request.reviewerName ?? '')],
    facts: facts.filter(([, value]) => value),
    link: { label: link, path: '/requests' },
  };
}

export const mailRequestResult = listener(
  'mail-request-result',
  async (context, { requestId, decision }) => {
    const [request] = await context.db.select().from(requests).where(eq(requests.id, requestId));
    // An approval that was taken back meanwhile has a mail of its own.
    if (request?.status !== decision) return;
    for (const recipient of (await findRecipients(context.db, [request.employeeId])).values()) {
      await sendLetter(context, recipient, resultLetter(recipient.language, request, decision));
    }
  },
);
