import type { Catalogue } from './catalogue';

export const treatmentMessages = {
  day_changed: {
    status: 409,
    pt: 'As marcações deste dia mudaram. Confira-o de novo.',
    en: 'This day’s punches have changed. Look at it again.',
  },
  day_has_request: {
    status: 409,
    pt: 'Analise antes a solicitação pendente deste dia.',
    en: 'Decide this day’s pending request first.',
  },
  day_needs_punch: {
    pt: 'Falta incluir ou aceitar uma marcação neste dia.',
    en: 'A punch of this day has to be added or accepted first.',
  },
  no_missed_time: {
    pt: 'Este dia não tem atraso nem falta a justificar.',
    en: 'This day has no missed time to cover.',
  },
  cannot_be_asked: {
    pt: 'Esta pessoa não tem acesso ao Prumo. Pergunte pessoalmente.',
    en: 'This person has no access to Prumo. Ask them in person.',
  },
} as const satisfies Catalogue;
