import { defineTexts } from '../texts';

export const approvalTexts = defineTexts('approvals', {
  intro: {
    pt: 'Correções, justificativas e ausências das suas equipes.',
    en: 'Your teams’ corrections, justifications and absences.',
  },
  waiting_one: {
    pt: '{{count}} solicitação aguarda sua análise.',
    en: '{{count}} request is waiting for you.',
  },
  waiting_other: {
    pt: '{{count}} solicitações aguardam sua análise.',
    en: '{{count}} requests are waiting for you.',
  },
  reasons: { pt: 'Motivos', en: 'Reasons' },
  fileForSomeone: { pt: 'Solicitar por alguém', en: 'File for someone' },
  everyone: { pt: 'Todas as pessoas', en: 'Everyone' },
  emptyTitle: { pt: 'Tudo em dia', en: 'All caught up' },
  empty: { pt: 'Nenhuma solicitação aguarda sua análise.', en: 'No requests are waiting for you.' },
  emptyFilter: {
    pt: 'Com este filtro, nenhuma solicitação aguarda sua análise.',
    en: 'No waiting request matches this filter.',
  },
  clearSelection: { pt: 'Limpar a seleção', en: 'Clear the selection' },
  selectAll: { pt: 'Selecionar todas', en: 'Select all' },
  selectFirst: { pt: 'Selecionar as {{count}} primeiras', en: 'Select the first {{count}}' },
  select: { pt: 'Selecionar: {{request}}', en: 'Select: {{request}}' },
  approve: { pt: 'Aprovar', en: 'Approve' },
  reject: { pt: 'Recusar', en: 'Reject' },
  approveCount: { pt: 'Aprovar {{count}}', en: 'Approve {{count}}' },
  rejectCount: { pt: 'Recusar {{count}}', en: 'Reject {{count}}' },
  rejectTitle_one: { pt: 'Recusar a solicitação', en: 'Reject the request' },
  rejectTitle_other: { pt: 'Recusar {{count}} solicitações', en: 'Reject {{count}} requests' },
  rejectText: {
    pt: 'Explique a recusa. O comentário fica na solicitação e vai no aviso por e-mail.',
    en: 'Say why. The comment is e-mailed and kept on the request.',
  },
  comment: { pt: 'Comentário', en: 'Comment' },
  approved_one: { pt: 'Solicitação aprovada', en: 'Request approved' },
  approved_other: { pt: '{{count}} solicitações aprovadas', en: '{{count}} requests approved' },
  rejected_one: { pt: 'Solicitação recusada', en: 'Request rejected' },
  rejected_other: { pt: '{{count}} solicitações recusadas', en: '{{count}} requests rejected' },
  someRefused: {
    pt: '{{done}} de {{total}} concluídas. {{reason}}',
    en: '{{done}} of {{total}} done. {{reason}}',
  },

  after: { pt: 'Se aprovada', en: 'If approved' },
});
