import { defineTexts } from '../texts';

export const receiptCheckTexts = defineTexts('receiptCheck', {
  title: { pt: 'Conferência de comprovante', en: 'Receipt check' },
  confirmedTitle: { pt: 'Marcação confirmada', en: 'Punch confirmed' },
  confirmed: {
    pt: 'Ela consta nos registros do empregador. Compare os dados abaixo com os do comprovante.',
    en: 'It stands in the employer’s ledger. Compare the details below with the receipt.',
  },
  annulledTitle: { pt: 'Anulada em {{date}}', en: 'Annulled on {{date}}' },
  annulled: {
    pt: 'Ela continua registrada, mas não conta nas horas. O motivo está no espelho de ponto.',
    en: 'It stays on record, but does not count in the hours. The reason is on the mirror.',
  },
  renumbered: {
    pt: 'O servidor foi restaurado de um backup, e esta marcação foi gravada de novo com a mesma data e hora. O NSR dela passou de {{lost}} para {{nsr}}.',
    en: 'The server was restored from a backup, and this punch was recorded again with the same date and time. Its NSR changed from {{lost}} to {{nsr}}.',
  },
  unconfirmedTitle: { pt: 'Marcação não confirmada', en: 'Punch not confirmed' },
  unconfirmed: {
    pt: 'Nenhum registro corresponde a este código. Digite-o ou leia o QR code de novo e, se o aviso continuar, guarde o comprovante e procure o empregador.',
    en: 'No record matches this code. Type it or scan the QR code again and, if this message stays, keep the receipt and contact the employer.',
  },
  date: { pt: '{{date}} (UTC{{utcOffset}})', en: '{{date}} (UTC{{utcOffset}})' },
  employee: { pt: 'Trabalhador', en: 'Employee' },
  employer: { pt: 'Empregador', en: 'Employer' },
  openApp: { pt: 'Abrir o Prumo', en: 'Open Prumo' },
  code: { pt: 'Código hash (SHA-256)', en: 'Hash (SHA-256)' },
  codeHint: {
    pt: 'Os 64 caracteres impressos no comprovante. Espaços e maiúsculas não importam.',
    en: 'The 64 characters that are printed on the receipt. Spaces and capitals do not matter.',
  },
  check: { pt: 'Conferir', en: 'Check' },
  another: { pt: 'Conferir outro', en: 'Check another' },
});
