import { defineTexts } from '../texts';

export const receiptTexts = defineTexts('receipt', {
  recorded: { pt: 'Ponto registrado', en: 'Punch recorded' },
  refused: { pt: 'Ponto recusado', en: 'Punch refused' },
  synced: { pt: 'Sincronizado', en: 'Synced' },
  onDevice: { pt: 'Salvo neste aparelho', en: 'Saved on this device' },
  lostNsr: { pt: 'NSR antes da restauração', en: 'NSR before the restore' },
  pendingNsr: { pt: 'NSR pendente', en: 'pending NSR' },
  nsr: { pt: 'NSR {{nsr}}', en: 'NSR {{nsr}}' },
  provisional: { pt: 'Comprovante provisório', en: 'Provisional receipt' },
  pendingHint: {
    pt: 'O horário já está guardado. O número chega sozinho quando houver conexão; abra o Prumo com internet em até 24 horas.',
    en: 'The time is already kept. The number arrives by itself once there is a connection; open Prumo online within 24 hours.',
  },
  awaitsAcceptance: {
    pt: 'Esta marcação só entra nas suas horas depois que um gestor a aceitar, porque o horário não pôde ser conferido.',
    en: 'This punch counts only once a manager accepts it, because its time could not be verified.',
  },
  detailsLater: {
    pt: 'O comprovante completo aparece quando houver conexão.',
    en: 'The full receipt appears once there is a connection.',
  },

  employee: { pt: 'Trabalhador', en: 'Employee' },
  cpf: { pt: 'CPF', en: 'CPF' },
  employer: { pt: 'Empregador', en: 'Employer' },
  workplace: { pt: 'Local', en: 'Workplace' },
  method: { pt: 'Forma', en: 'Method' },
  inpi: { pt: 'Registro no INPI', en: 'INPI registration' },
  unregistered: { pt: 'Não registrado', en: 'Not registered' },
  signature: { pt: 'PDF', en: 'PDF' },
  signed: { pt: 'Assinado digitalmente', en: 'Digitally signed' },
  unsigned: { pt: 'Sem assinatura digital', en: 'Not digitally signed' },
  hash: { pt: 'Código hash (SHA-256)', en: 'SHA-256 hash' },
  checkCode: { pt: 'QR code para conferir este comprovante', en: 'QR code to check this receipt' },

  share: { pt: 'Compartilhar PDF', en: 'Share PDF' },
  download: { pt: 'Baixar PDF', en: 'Download PDF' },
  print: { pt: 'Imprimir', en: 'Print' },
  mail: { pt: 'Enviar por e-mail', en: 'Send by e-mail' },
  mailed: {
    pt: 'Comprovante a caminho de {{email}}',
    en: 'The receipt is on its way to {{email}}',
  },
  fromClock: { pt: 'Marcação feita no relógio', en: 'Punched on a hardware clock' },
});
