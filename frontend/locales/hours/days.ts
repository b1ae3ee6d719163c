import { defineTexts } from '../texts';

/** The names of a day's figures, states and warnings, wherever a day is shown. */
export const dayTexts = defineTexts('days', {
  worked: { pt: 'Trabalhado', en: 'Worked' },
  expected: { pt: 'Previsto', en: 'Expected' },
  balance: { pt: 'Saldo', en: 'Balance' },
  overtime: { pt: 'Extras', en: 'Overtime' },
  deficit: { pt: 'Faltantes', en: 'Deficit' },
  night: { pt: 'Noturnas', en: 'Night' },
  bank: { pt: 'Banco', en: 'Bank' },
  bankMin: { pt: 'Banco de horas', en: 'Time bank' },
  payrollOvertime50Min: { pt: 'Horas extras a 50%', en: 'Overtime at 50%' },
  payrollOvertime100Min: { pt: 'Horas extras a 100%', en: 'Overtime at 100%' },
  payrollDeficitMin: { pt: 'Horas a descontar', en: 'Hours to deduct' },
  payrollAbsenceMin: { pt: 'Faltas a descontar', en: 'Absences to deduct' },

  'mark.in': { pt: 'Entrada', en: 'In' },
  'mark.out': { pt: 'Saída', en: 'Out' },
  'note.manual': { pt: 'Incluída por ajuste', en: 'Added by correction' },
  'note.preassigned': { pt: 'Pré-assinalada', en: 'Pre-assigned' },
  'note.unsent': { pt: 'Aguardando envio', en: 'Waiting to be sent' },
  'note.disregarded': { pt: 'Desconsiderada', en: 'Disregarded' },

  'kind.rest': { pt: 'Folga', en: 'Day off' },
  'kind.holiday': { pt: 'Feriado', en: 'Holiday' },
  'kind.vacation': { pt: 'Férias', en: 'Vacation' },
  'kind.no_shift': { pt: 'Sem escala', en: 'No shift' },
  'kind.untracked': { pt: 'Fora do controle de ponto', en: 'Not tracked' },
  absent: { pt: 'Falta', en: 'Absent' },
  incomplete: { pt: 'Incompleto', en: 'Incomplete' },
  provisional: { pt: 'Provisório', en: 'Provisional' },
  late: { pt: 'Atraso de {{minutes}} min', en: '{{minutes}} min late' },
  excused: { pt: 'Abono de {{time}}', en: '{{time}} excused' },
  bankLeave: { pt: 'Folga do banco', en: 'Banked time off' },
  unpaid: { pt: 'Sem remuneração', en: 'Unpaid leave' },
  planChanged: { pt: 'Dia alterado', en: 'Plan changed' },

  'warning.overtime': { pt: 'Excesso de extras', en: 'Too much overtime' },
  'warning.short_break': { pt: 'Intervalo curto', en: 'Short break' },
  'warning.short_rest': { pt: 'Descanso curto', en: 'Short rest' },
  'warning.few_rest_days': { pt: 'Poucas folgas', en: 'Too few days off' },
  'warning.days_in_a_row': { pt: 'Sem folga', en: 'No day off' },
  'warning.long_week': { pt: 'Semana longa', en: 'Long week' },
  'broke.overtime': {
    pt: '{{actual}} de horas extras; o limite neste dia é {{limit}}.',
    en: '{{actual}} of overtime; the limit on this day is {{limit}}.',
  },
  'broke.short_break': {
    pt: 'Intervalo de {{actual}}; o mínimo para esta jornada é {{limit}}.',
    en: 'A break of {{actual}}; a day this long needs {{limit}}.',
  },
  'broke.short_rest': {
    pt: '{{actual}} de descanso desde a jornada anterior; o mínimo é {{limit}}.',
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
  'broke.long_week': {
    pt: 'Semana planejada com {{actual}}; o limite é {{limit}}.',
    en: 'A planned week of {{actual}}; the limit is {{limit}}.',
  },
});
