import { defineTexts } from '../texts';

export const vacationWarningTexts = defineTexts('vacationWarnings', {
  title: { pt: 'Alertas legais', en: 'Legal warnings' },
  none: {
    pt: 'Nenhum alerta sobre fracionamento, início, aviso ou prazo.',
    en: 'No warning on the split, start, notice or deadline.',
  },
  unchecked: {
    pt: 'Não foi possível conferir estas datas agora.',
    en: 'These dates could not be checked just now.',
  },
  past_deadline_one: {
    pt: '1 dia passa do prazo de {{date}}, e é pago em dobro.',
    en: '1 day falls after the deadline of {{date}}, and is paid double.',
  },
  past_deadline_other: {
    pt: '{{count}} dias passam do prazo de {{date}}, e são pagos em dobro.',
    en: '{{count}} days fall after the deadline of {{date}}, and are paid double.',
  },
  not_earned_one: {
    pt: '1 dia é antecipado de um período que só se completa em {{date}}.',
    en: '1 day is advanced from a year that ends only on {{date}}.',
  },
  not_earned_other: {
    pt: '{{count}} dias são antecipados de um período que só se completa em {{date}}.',
    en: '{{count}} days are advanced from a year that ends only on {{date}}.',
  },
  short_part: {
    pt: 'Cada parte das férias de um período deve ter ao menos 5 dias, e esta tem {{count}}.',
    en: 'Each part of a year’s vacation must have at least 5 days, and this one has {{count}}.',
  },
  too_many_parts: {
    pt: 'As férias do período ficariam em mais de três partes.',
    en: 'The year’s vacation would be split into more than three parts.',
  },
  no_long_part: {
    pt: 'Uma das partes deve ter ao menos 14 dias, e assim nenhuma teria.',
    en: 'One part must have at least 14 days, and this way none would.',
  },
  short_remainder_one: {
    pt: 'Sobraria 1 dia, e a menor parte permitida é de 5.',
    en: '1 day would be left, and the shortest part allowed is 5.',
  },
  short_remainder_other: {
    pt: 'Sobrariam {{count}} dias, e a menor parte permitida é de 5.',
    en: '{{count}} days would be left, and the shortest part allowed is 5.',
  },
  sells_too_much: {
    pt: 'Só um terço do período pode ser vendido: {{count}} dias.',
    en: 'Only a third of the year’s days may be sold: {{count}}.',
  },
  starts_on_day_off: {
    pt: 'O primeiro dia, {{date}}, já é folga ou feriado.',
    en: 'The first day, {{date}}, is already a day off or a holiday.',
  },
  before_holiday: {
    pt: 'As férias não podem começar nos dois dias antes de um feriado ({{date}}).',
    en: 'A vacation cannot start in the two days before a holiday ({{date}}).',
  },
  before_rest_day: {
    pt: 'As férias não podem começar nos dois dias antes do descanso semanal ({{date}}).',
    en: 'A vacation cannot start in the two days before the weekly rest ({{date}}).',
  },
  short_notice: {
    pt: 'O aviso de férias pede 30 dias de antecedência, e este teria {{count}}.',
    en: 'A vacation needs 30 days of notice, and this one would have {{count}}.',
  },
  alsoAway: {
    pt: 'Também de férias nesses dias: {{names}}',
    en: 'Also on vacation then: {{names}}',
  },
});
