import type { Catalogue } from './catalogue';

export const closingMessages = {
  period_not_over: {
    status: 409,
    pt: 'O período só pode ser fechado depois que a jornada de {to:date} terminar para todos.',
    en: 'The period can be closed once the workday of {to:date} is over for everyone.',
  },
  period_already_closed: {
    status: 409,
    pt: 'Não há período aberto para fechar neste mês.',
    en: 'There is no open period to close in this month.',
  },
  period_not_closed: {
    status: 409,
    pt: 'Este período está aberto.',
    en: 'This period is open.',
  },
  pending_requests: {
    status: 409,
    pt: 'Analise as solicitações pendentes ({count}) antes de fechar.',
    en: 'Review the pending requests ({count}) before closing.',
  },
  exceptions_not_acknowledged: {
    status: 409,
    pt: 'Confira as pendências do período ({count}) e confirme que está ciente.',
    en: 'Review the period’s exceptions ({count}) and acknowledge them.',
  },
  own_incomplete_day: {
    status: 403,
    pt: 'Você tem um dia incompleto em {date:date}, e ninguém aceita o próprio. Peça a correção, ou deixe o seu mês para outro gestor ou administrador fechar.',
    en: 'You have an incomplete day on {date:date}, and nobody accepts their own. Ask for a correction, or leave your month for another manager or admin to close.',
  },
  later_period_closed: {
    status: 409,
    pt: 'Reabra primeiro o período de {from:date} a {to:date} da equipe {team}.',
    en: 'First reopen the period from {from:date} to {to:date} of the team {team}.',
  },
  mirror_changed: {
    status: 409,
    pt: 'O espelho mudou desde que você o abriu. Confira-o de novo antes de assinar.',
    en: 'The mirror has changed since you opened it. Read it again before signing.',
  },
  scan_required: {
    status: 422,
    pt: 'Anexe a foto ou o PDF do espelho assinado.',
    en: 'Attach a photo or PDF of the signed mirror.',
  },
  wrong_pin: { status: 422, pt: 'O PIN não confere.', en: 'The PIN is wrong.' },
  already_signed: {
    status: 409,
    pt: 'Este fechamento já foi assinado, e a assinatura não pode ser alterada.',
    en: 'This closing has already been signed, and a signature cannot be changed.',
  },
} satisfies Catalogue;
