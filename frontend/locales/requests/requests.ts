import { defineTexts } from '../texts';

export const requestTexts = defineTexts('requests', {
  intro: {
    pt: 'Acompanhe suas correções, justificativas e ausências.',
    en: 'Follow your corrections, justifications and absences.',
  },
  new: { pt: 'Nova solicitação', en: 'New request' },
  emptyTitle: { pt: 'Nenhuma solicitação', en: 'No requests' },
  empty: {
    pt: 'Esqueceu de bater o ponto ou precisa se ausentar? Peça por aqui, sem papel.',
    en: 'Forgot a punch, or need time away? Ask here, with no paper.',
  },
  allStatuses: { pt: 'Todas as situações', en: 'Any status' },

  'type.correction': { pt: 'Correção', en: 'Correction' },
  'type.justification': { pt: 'Justificativa', en: 'Justification' },
  'type.absence': { pt: 'Ausência', en: 'Absence' },
  'status.pending': { pt: 'Pendente', en: 'Pending' },
  'status.approved': { pt: 'Aprovada', en: 'Approved' },
  'status.rejected': { pt: 'Recusada', en: 'Rejected' },
  'status.cancelled': { pt: 'Cancelada', en: 'Cancelled' },
  'status.queued': { pt: 'Aguardando envio', en: 'Waiting to send' },
  'status.refused': { pt: 'Não enviada', en: 'Not sent' },

  adds: { pt: 'Incluir {{times}}', en: 'Add {{times}}' },
  annuls: { pt: 'Anular {{times}}', en: 'Annul {{times}}' },
  annulsCount_one: { pt: 'Anular {{count}} marcação', en: 'Annul {{count}} punch' },
  annulsCount_other: { pt: 'Anular {{count}} marcações', en: 'Annul {{count}} punches' },
  wholeDays_one: { pt: 'Dia inteiro', en: 'Whole day' },
  wholeDays_other: { pt: '{{count}} dias inteiros', en: '{{count}} whole days' },
  between: { pt: 'Das {{start}} às {{end}}', en: 'From {{start}} to {{end}}' },
  untilShiftEnds: {
    pt: 'Das {{start}} ao fim da jornada',
    en: 'From {{start}} until the shift ends',
  },
  filed: { pt: 'Enviada em {{at}}', en: 'Filed on {{at}}' },
  filedBy: { pt: 'Aberta por {{name}} em {{at}}', en: 'Filed by {{name}} on {{at}}' },
  reviewedBy: { pt: '{{status}} por {{name}} em {{at}}', en: '{{status}} by {{name}} on {{at}}' },
  commentOf: { pt: 'Comentário de {{name}}', en: 'Comment from {{name}}' },

  document: { pt: 'Documento', en: 'Document' },
  viewDocument: { pt: 'Ver documento', en: 'View document' },
  documentMissing: { pt: 'O documento ainda não chegou', en: 'The document has not arrived yet' },
  openFullSize: { pt: 'Abrir em tamanho real', en: 'Open full size' },
  openPdf: { pt: 'Abrir o PDF', en: 'Open the PDF' },
  documentIsPrivate: {
    pt: 'Só o colaborador, seus gestores e os administradores podem abrir este documento.',
    en: 'Only the employee, their managers and the admins can open this document.',
  },

  cancel: { pt: 'Cancelar solicitação', en: 'Cancel request' },
  cancelTitle: { pt: 'Cancelar esta solicitação?', en: 'Cancel this request?' },
  cancelText: {
    pt: 'Ela sai da fila de aprovação e continua no histórico.',
    en: 'It leaves the approval queue and stays in the history.',
  },
  keep: { pt: 'Manter', en: 'Keep it' },
  cancelled: { pt: 'Solicitação cancelada', en: 'Request cancelled' },
  editAndResend: { pt: 'Editar e reenviar', en: 'Edit and resend' },
  discardTitle: { pt: 'Descartar esta solicitação?', en: 'Discard this request?' },
  discardText: {
    pt: 'Ela não foi enviada, e o texto será apagado deste aparelho.',
    en: 'It was not sent, and its text will be erased from this device.',
  },
  endEarly: { pt: 'Encerrar antes', en: 'End early' },
  endTitle: { pt: 'Encerrar a ausência antes', en: 'End the leave early' },
  endText: {
    pt: 'A ausência de {{name}} vai até {{date}}. Depois do novo último dia, volta a valer a escala.',
    en: 'The leave of {{name}} runs until {{date}}. After its new last day, their shift applies again.',
  },
  newLastDay: { pt: 'Novo último dia', en: 'New last day' },
  endConfirm: { pt: 'Encerrar', en: 'End leave' },
  ended: { pt: 'Último dia alterado para {{date}}', en: 'Last day changed to {{date}}' },
  revoke: { pt: 'Desfazer aprovação', en: 'Take back approval' },
  revokeText: {
    pt: 'As horas voltam a ser calculadas sem esta solicitação, e o colaborador é avisado.',
    en: 'The hours are worked out again without this request, and the employee is told.',
  },
  revoked: { pt: 'Aprovação desfeita', en: 'Approval taken back' },

  ofDay: { pt: 'Solicitações', en: 'Requests' },
  noneOfDay: { pt: 'Nenhuma solicitação para este dia.', en: 'No requests for this day.' },
  dayClosed: {
    pt: 'Este dia está em um período fechado e não aceita solicitações.',
    en: 'This day is in a closed period and takes no requests.',
  },
  fixDay: { pt: 'Corrigir as marcações', en: 'Correct the punches' },
  likelyMissing: {
    pt: 'Parece faltar a marcação das {{times}}.',
    en: 'The {{times}} punch seems to be missing.',
  },
  oddPunches: {
    pt: 'Falta ou sobra uma marcação neste dia.',
    en: 'This day has one punch too few or too many.',
  },
});
