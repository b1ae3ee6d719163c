import { defineTexts } from '../texts';

export const unsettledTexts = defineTexts('unsettled-banks', {
  title_one: {
    pt: '1 pessoa tem banco de horas a acertar',
    en: '1 person has a time bank to settle',
  },
  title_other: {
    pt: '{{count}} pessoas têm banco de horas a acertar',
    en: '{{count}} people have a time bank to settle',
  },
  names_zero: { pt: '{{names}}.', en: '{{names}}.' },
  names_one: { pt: '{{names}} e mais 1.', en: '{{names}} and 1 more.' },
  names_other: { pt: '{{names}} e mais {{count}}.', en: '{{names}} and {{count}} more.' },
  settleFirst: {
    pt: 'Para entrar na folha deste mês, acerte antes de fechar.',
    en: 'To have it in this month’s payroll, settle it before closing.',
  },
  askAdmin: {
    pt: 'Para entrar na folha deste mês, peça o acerto a um administrador antes de fechar.',
    en: 'To have it in this month’s payroll, ask an admin to settle it before closing.',
  },
  settleLater: {
    pt: 'O mês fechou sem esse acerto, que só pode entrar na folha de um mês aberto.',
    en: 'The month was closed without it, so it can only go into an open month’s payroll.',
  },
  settle: { pt: 'Acertar o banco', en: 'Settle the bank' },
  showAll: { pt: 'Ver todos os nomes', en: 'Show all names' },
  failed: {
    pt: 'Não foi possível conferir se há banco de horas a acertar.',
    en: 'The time banks could not be checked for anything to settle.',
  },
});
