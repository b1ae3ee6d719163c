import type { Catalogue } from './catalogue';

export const repeatMessages = {
  still_working: {
    status: 409,
    pt: 'O envio anterior ainda está em andamento. Aguarde um pouco e tente de novo.',
    en: 'The earlier try is still under way. Wait a little and try again.',
  },
  outcome_unknown: {
    status: 409,
    pt: 'O envio anterior foi interrompido. Confira se ele foi salvo antes de enviar de novo.',
    en: 'The earlier try was interrupted. Check whether it was saved before sending it again.',
  },
  key_reused: {
    status: 409,
    pt: 'Esta Idempotency-Key pertence a outra chamada, ou foi retirada.',
    en: 'This Idempotency-Key belongs to another call, or was withdrawn.',
  },
  earlier_try_stands: {
    status: 409,
    pt: 'O envio anterior chegou e foi salvo como aparece aqui, sem o que você mudou depois. Confirme de novo para continuar.',
    en: 'Your earlier try did arrive. It was saved as shown here, without your later changes. Confirm again to go on.',
  },
  changed_meanwhile: {
    status: 409,
    pt: 'Nada foi salvo: outra pessoa alterou estes dados enquanto você editava. Confira a alteração dela aqui e salve de novo.',
    en: 'Nothing was saved: someone else changed this while you were editing. Check their change here and save again.',
  },
  changed_by_someone: { pt: 'Alterado por outra pessoa.', en: 'Changed by someone else.' },
} satisfies Catalogue;
