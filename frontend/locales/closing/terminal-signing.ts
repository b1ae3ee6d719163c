import { defineTexts } from '../texts';

export const terminalSigningTexts = defineTexts('terminalSigning', {
  title: { pt: 'Assinar meu espelho', en: 'Sign my mirror' },
  askRegistration: {
    pt: 'Para assinar, digite a matrícula',
    en: 'To sign, type your registration',
  },
  show: { pt: 'Ver espelho', en: 'Show mirror' },
  needsNetwork: {
    pt: 'O terminal está sem conexão. Assinar só é possível quando ela voltar.',
    en: 'The terminal has no connection. Signing is possible once it is back.',
  },
  check: {
    pt: 'Confira suas horas antes de assinar. Sem uso, esta tela fecha em um minuto.',
    en: 'Check your hours before signing. Left alone, this screen closes in a minute.',
  },
  another: {
    pt: 'Espelho assinado. Este outro mês também aguarda a sua assinatura.',
    en: 'Mirror signed. This other month is also waiting for your signature.',
  },
  notNow: { pt: 'Agora não', en: 'Not now' },
  signedTitle: { pt: 'Espelho assinado', en: 'Mirror signed' },
  signed: { pt: 'Sua assinatura foi registrada.', en: 'Your signature has been recorded.' },
  nothingTitle: { pt: 'Nada para assinar', en: 'Nothing to sign' },
  nothing: {
    pt: 'Nenhum mês fechado aguarda a sua assinatura. Para bater o ponto, volte ao relógio.',
    en: 'No closed month is waiting for your signature. To punch, go back to the clock.',
  },
});
