import { warningNames } from '@prumo/core/rules/hours/warning-names';
import { defineTexts } from '../texts';

/** The names of a day's figures, states and warnings, wherever a day is shown. */
export const dayTexts = defineTexts('days', {
  worked: { pt: 'Trabalhado', en: 'Worked' },
  expected: { pt: 'Previsto', en: 'Expected' },
  balance: { pt: 'Saldo', en: 'Balance' },
  overtime: { pt: 'Extras', en: 'Overtime' },
  deficit: { pt: 'Atrasos e faltas', en: 'Deficit' },
  night: { pt: 'Noturnas', en: 'Night' },
  bank: { pt: 'Banco', en: 'Bank' },
  bankMin: { pt: 'Banco de horas', en: 'Time bank' },
  atRate: { pt: '{{time}} a {{rate}}', en: '{{time}} at {{rate}}' },

  'mark.in': { pt: 'Entrada', en: 'In' },
  'mark.out': { pt: 'Saída', en: 'Out' },
  'note.manual': { pt: 'Incluída por correção', en: 'Added by correction' },
  'note.preassigned': { pt: 'Pré-assinalada', en: 'Pre-assigned' },
  'note.unsent': { pt: 'Aguardando envio', en: 'Waiting to be sent' },
  'note.disregarded': { pt: 'Desconsiderada', en: 'Disregarded' },

  'kind.rest': { pt: 'Folga', en: 'Day off' },
  'kind.free': { pt: 'Dia livre', en: 'Free day' },
  'kind.holiday': { pt: 'Feriado', en: 'Holiday' },
  'kind.vacation': { pt: 'Férias', en: 'Vacation' },
  'kind.no_shift': { pt: 'Sem escala', en: 'No shift' },
  'kind.untracked': { pt: 'Fora do controle de ponto', en: 'Not tracked' },
  absent: { pt: 'Falta', en: 'Absent' },
  incomplete: { pt: 'Incompleto', en: 'Incomplete' },
  inverted: { pt: 'Parece invertido', en: 'Looks inverted' },
  provisional: { pt: 'Provisório', en: 'Provisional' },
  late: { pt: 'Atraso de {{minutes}} min', en: '{{minutes}} min late' },
  excused: { pt: 'Abono de {{time}}', en: '{{time}} excused' },
  bankLeave: { pt: 'Folga do banco', en: 'Banked time off' },
  unpaid: { pt: 'Sem remuneração', en: 'Unpaid leave' },
  unexcused: { pt: 'Injustificada', en: 'Unexcused' },
  onCall: { pt: 'Sobreaviso de {{time}}', en: '{{time}} on call' },
  extraWork: { pt: 'Trabalho extra', en: 'Extra work' },
  planChanged: { pt: 'Jornada alterada', en: 'Plan changed' },

  'warning.overtime': warningNames.overtime,
  'warning.short_break': warningNames.short_break,
  'warning.short_rest': warningNames.short_rest,
  'warning.few_rest_days': warningNames.few_rest_days,
  'warning.days_in_a_row': warningNames.days_in_a_row,
  'warning.long_week': warningNames.long_week,
  'warning.barred_overtime': warningNames.barred_overtime,
  'warning.long_break': warningNames.long_break,
  'warning.unbroken_work': warningNames.unbroken_work,
  'warning.short_weekly_rest': warningNames.short_weekly_rest,
  'warning.sundays_in_a_row': warningNames.sundays_in_a_row,
  'warning.minor_at_night': warningNames.minor_at_night,
  'broke.overtime': {
    pt: '{{actual}} de horas extras; o limite neste dia é {{limit}}.',
    en: '{{actual}} of overtime; the limit on this day is {{limit}}.',
  },
  'broke.short_break': {
    pt: 'Intervalo de {{actual}}; o mínimo para esta jornada é {{limit}}.',
    en: 'A break of {{actual}}; a day this long needs {{limit}}.',
  },
  'broke.short_rest': {
    pt: 'Interjornada de {{actual}}; o mínimo é {{limit}}.',
    en: '{{actual}} of rest since the previous workday; the minimum is {{limit}}.',
  },
  'broke.few_rest_days': {
    pt: 'Folgas possíveis nesta semana: {{actual}}. A lei pede {{limit}}.',
    en: 'Days off possible this week: {{actual}}. The law asks for {{limit}}.',
  },
  'broke.days_in_a_row': {
    pt: 'Mais de {{limit}} dias seguidos de trabalho.',
    en: 'More than {{limit}} days worked in a row.',
  },
  'broke.barred_overtime': {
    pt: '{{actual}} de horas extras, que a lei proíbe ao aprendiz e restringe no tempo parcial.',
    en: '{{actual}} of overtime, which the law bars for apprentices and restricts for part-timers.',
  },
  'broke.long_break': {
    pt: 'Intervalo de {{actual}}; o máximo é {{limit}}.',
    en: 'A break of {{actual}}; the most allowed is {{limit}}.',
  },
  'broke.unbroken_work': {
    pt: '{{actual}} de trabalho sem pausa; o limite é {{limit}}.',
    en: '{{actual}} of work without a pause; the limit is {{limit}}.',
  },
  'broke.short_weekly_rest': {
    pt: '{{actual}} de descanso em torno da folga semanal; o mínimo é {{limit}}.',
    en: '{{actual}} of rest around the weekly day off; the minimum is {{limit}}.',
  },
  'broke.sundays_in_a_row': {
    pt: 'Este domingo deveria ser de folga: é devido um a cada {{actual}} semanas.',
    en: 'This Sunday should have been off: one is due every {{actual}} weeks.',
  },
  'broke.minor_at_night': {
    pt: '{{actual}} de trabalho noturno, proibido antes dos 18 anos.',
    en: '{{actual}} of night work, which is barred under the age of 18.',
  },
  'broke.long_week': {
    pt: 'Semana planejada com {{actual}}; o limite é {{limit}}.',
    en: 'A planned week of {{actual}}; the limit is {{limit}}.',
  },
});
