import { defineTexts } from '../texts';

export const breachTexts = defineTexts('breaches', {
  byTeam: { pt: 'Por equipe', en: 'By team' },
  monthBefore: { pt: 'Mês anterior: {{figure}}', en: 'Month before: {{figure}}' },
  cases_one: { pt: '{{count}} caso', en: '{{count}} case' },
  cases_other: { pt: '{{count}} casos', en: '{{count}} cases' },
  clean: { pt: 'Nenhum caso', en: 'No cases' },
  none: { pt: 'Nenhuma infração neste mês', en: 'No breaches in this month' },
  noneOfKind: { pt: 'Nenhum caso neste mês', en: 'No cases in this month' },
  noneHint: {
    pt: 'Só contam os dias já encerrados. Para ver mais, escolha outro mês ou outra equipe.',
    en: 'Only days that are over count. To see more, choose another month or team.',
  },
  countsWhenOver: { pt: 'Só contam os dias já encerrados.', en: 'Only days that are over count.' },
  bank: {
    pt: '{{hours}} a pagar em {{date}}: crédito vencido, acima do teto ou de quem já saiu.',
    en: '{{hours}} owed on {{date}}: credit that expired, is over the cap or belongs to a leaver.',
  },
  vacation_one: {
    pt: '{{count}} dia a pagar em dobro. O prazo terminou em {{date}}.',
    en: '{{count}} day to be paid double. The deadline was {{date}}.',
  },
  vacation_other: {
    pt: '{{count}} dias a pagar em dobro. O prazo terminou em {{date}}.',
    en: '{{count}} days to be paid double. The deadline was {{date}}.',
  },
});
