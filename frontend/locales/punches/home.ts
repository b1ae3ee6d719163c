import { defineTexts } from '../texts';

export const homeTexts = defineTexts('home', {
  greeting: { pt: 'Olá, {{name}}', en: 'Hello, {{name}}' },
  punch: { pt: 'Bater ponto', en: 'Punch' },
  'state.off': { pt: 'Fora do expediente', en: 'Off duty' },
  'state.not_started': { pt: 'Jornada não iniciada', en: 'Not started yet' },
  'state.working': { pt: 'Trabalhando', en: 'Working' },
  'state.on_break': { pt: 'Em intervalo', en: 'On a break' },
  'state.finished': { pt: 'Jornada encerrada', en: 'Done for the day' },
  nextPunch: { pt: 'Próxima marcação', en: 'Next punch' },
  nothingPlanned: { pt: 'Sem horário previsto', en: 'No time planned' },
  'next.start': { pt: 'Entrada', en: 'Clock in' },
  'next.break_start': { pt: 'Intervalo', en: 'Break' },
  'next.break_end': { pt: 'Volta do intervalo', en: 'Back from the break' },
  'next.end': { pt: 'Saída', en: 'Clock out' },
  atTime: { pt: '{{what}} às {{time}}', en: '{{what}} at {{time}}' },

  todaysPunches: { pt: 'Marcações de hoje', en: 'Today’s punches' },
  punchesOf: { pt: 'Marcações de {{date}}', en: 'Punches of {{date}}' },
  noPunches: { pt: 'Nenhuma marcação ainda.', en: 'No punches yet.' },
  awaitsAcceptance: {
    pt: 'A marcação de {{when}} aguarda o aceite de um gestor.',
    en: 'The punch of {{when}} is waiting for a manager to accept it.',
  },
  dayBalance: { pt: 'Saldo do dia', en: 'Day balance' },
  soFar: { pt: 'até agora', en: 'so far' },
  ofExpected: { pt: 'de {{expected}} previstas', en: 'of {{expected}} expected' },
  leaveAt: { pt: 'Quando posso sair', en: 'When I can leave' },
  leaveAtHint: { pt: 'com o dia zerado', en: 'with the day balanced' },
  expiringSoon: { pt: '{{hours}} vencem em 30 dias', en: '{{hours}} expire within 30 days' },
  noDayYet: {
    pt: 'O seu dia aparece aqui assim que o servidor responder. Você já pode bater o ponto.',
    en: 'Your day appears here once the server answers. You can already punch.',
  },
  stalePlan: {
    pt: 'Este aparelho está há muito tempo sem conexão, e a sua escala pode ter mudado.',
    en: 'This device has been offline for a long time, and your schedule may have changed.',
  },

  'limit.overtime': {
    pt: 'Às {{time}} você atinge o limite de horas do dia.',
    en: 'At {{time}} you reach the day’s limit of hours.',
  },
  'limit.overtime.passed': {
    pt: 'Você passou do limite de horas do dia às {{time}}.',
    en: 'You passed the day’s limit of hours at {{time}}.',
  },
  'limit.short_break': {
    pt: 'Às {{time}} você completa seis horas sem intervalo.',
    en: 'At {{time}} you reach six hours without a break.',
  },
  'limit.short_break.passed': {
    pt: 'Você completou seis horas sem intervalo às {{time}}.',
    en: 'You reached six hours without a break at {{time}}.',
  },
  'limit.short_rest': {
    pt: 'Saia até as {{time}} para ter 11 horas de descanso antes da próxima jornada.',
    en: 'Leave by {{time}} to get 11 hours of rest before your next shift.',
  },
  'limit.short_rest.passed': {
    pt: 'Desde as {{time}} faltam menos de 11 horas para a sua próxima jornada.',
    en: 'Since {{time}}, your next shift is less than 11 hours away.',
  },

  refusedHint: {
    pt: 'Veja o motivo e solicite a correção.',
    en: 'See why, and request a correction.',
  },
  forgot: {
    pt: 'Faltou marcar {{time}} em {{date}}',
    en: 'You forgot {{time}} on {{date}}',
  },
  forgotHint: {
    pt: 'A correção está pronta para enviar.',
    en: 'The correction is ready to send.',
  },
  incompleteDay: { pt: 'Falta uma marcação em {{date}}', en: 'A punch is missing on {{date}}' },
  incompleteDayHint: {
    pt: 'Corrija o dia para que as horas contem.',
    en: 'Correct the day so that its hours count.',
  },
  monthToSign: { pt: '{{month}} foi fechado', en: '{{month}} is closed' },
  monthToSignHint: {
    pt: 'Confira o espelho de ponto e assine.',
    en: 'Check your mirror and sign it.',
  },
  toReview_one: { pt: '{{count}} solicitação para analisar', en: '{{count}} request to review' },
  toReview_other: {
    pt: '{{count}} solicitações para analisar',
    en: '{{count}} requests to review',
  },
  toReviewHint: {
    pt: 'A sua equipe aguarda uma resposta.',
    en: 'Your team is waiting for an answer.',
  },
});
