import { defineTexts } from '../texts';

export const timelineTexts = defineTexts('timelines', {
  title: { pt: 'Linha do tempo', en: 'Timeline' },
  today: { pt: 'Hoje, {{date}}', en: 'Today, {{date}}' },
  earlier: { pt: 'Ver anteriores ({{count}})', en: 'Show earlier ({{count}})' },
  change: { pt: 'Mudança', en: 'Change' },
  scheduled: { pt: 'Mudança agendada', en: 'Scheduled change' },
  onwards: { pt: 'A partir de {{date}}', en: 'From {{date}}' },
  by: { pt: 'por {{name}}', en: 'by {{name}}' },
  alreadySo: { pt: '{{value}} (já é assim nessa data)', en: '{{value}} (already so on that date)' },
  fieldsAreTodays: {
    pt: 'Os campos abaixo mostram o que vale hoje.',
    en: 'The fields below show what applies today.',
  },
  inherited: { pt: 'Segue os parâmetros', en: 'Follows the parameters' },

  redate: { pt: 'Mudar a data', en: 'Change the date' },
  redateOf: {
    pt: 'Mudar a data da mudança de {{date}}',
    en: 'Change the date of the change of {{date}}',
  },
  redateTitle: { pt: 'Mudar a data', en: 'Change the date' },
  redateAction: { pt: 'Salvar a data', en: 'Save the date' },
  redateDone: { pt: 'A mudança vale a partir de {{date}}', en: 'The change applies from {{date}}' },
  cancel: { pt: 'Cancelar', en: 'Cancel' },
  cancelOf: { pt: 'Cancelar a mudança de {{date}}', en: 'Cancel the change of {{date}}' },
  cancelTitle: { pt: 'Cancelar esta mudança?', en: 'Cancel this change?' },
  cancelAction: { pt: 'Cancelar a mudança', en: 'Cancel the change' },
  cancelDone: { pt: 'Mudança cancelada', en: 'Change cancelled' },
  keep: { pt: 'Manter', en: 'Keep it' },
  newDate: { pt: 'Nova data', en: 'New date' },
  newDateHint: {
    pt: 'Escolha outra data para ver o efeito antes de salvar.',
    en: 'Choose another date to see the effect before saving.',
  },
  effect: { pt: 'O que passa a valer', en: 'What will apply' },
  noEffect: {
    pt: 'Nada muda em nenhuma data: as outras mudanças já dão o mesmo resultado.',
    en: 'Nothing differs on any date: the other changes give the same result.',
  },
  effectOnHours: { pt: 'Efeito nas horas', en: 'Effect on the hours' },
  reason: { pt: 'Motivo', en: 'Reason' },
});
