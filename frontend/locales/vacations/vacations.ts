import { defineTexts } from '../texts';

export const vacationTexts = defineTexts('vacations', {
  intro: {
    pt: 'Quem sai de férias, e quando. Só as aprovadas dispensam o trabalho.',
    en: 'Who is away, and when. Only approved vacations count as time off.',
  },
  add: { pt: 'Programar férias', en: 'Book a vacation' },
  empty: { pt: 'Ninguém com férias programadas', en: 'Nobody has a vacation booked' },
  noneOver: { pt: 'Nenhum período de férias encerrado', en: 'No past vacations' },
  search: { pt: 'Buscar por colaborador', en: 'Search by employee' },
  coming: { pt: 'Atuais e futuras', en: 'Current and upcoming' },
  over: { pt: 'Encerradas', en: 'Past' },
  underWay: { pt: 'Em curso', en: 'Under way' },
  range: { pt: '{{start}} a {{end}}', en: '{{start}} to {{end}}' },
  length: { pt: 'Dias corridos', en: 'Calendar days' },
  days_one: { pt: '1 dia', en: '1 day' },
  days_other: { pt: '{{count}} dias corridos', en: '{{count}} calendar days' },
  start: { pt: 'Primeiro dia', en: 'First day' },
  end: { pt: 'Último dia', en: 'Last day' },
  planned: { pt: 'Planejadas', en: 'Planned' },
  approved: { pt: 'Aprovadas', en: 'Approved' },
  'hint.planned': {
    pt: 'Reserva as datas, sem mexer nas horas.',
    en: 'Holds the dates, and changes no hours.',
  },
  'hint.approved': {
    pt: 'Nenhuma hora é prevista nesses dias.',
    en: 'No time is expected on these days.',
  },
  deactivateTitle: { pt: 'Desativar estas férias?', en: 'Deactivate this vacation?' },
  deactivateText: {
    pt: 'Os dias voltam a seguir a escala da pessoa, inclusive os que já passaram.',
    en: 'Its days go back to the person’s shift, including those that have passed.',
  },

  requested: { pt: 'Em análise', en: 'Requested' },
  rejected: { pt: 'Recusadas', en: 'Rejected' },
  cancelled: { pt: 'Canceladas', en: 'Cancelled' },
  soldDays: { pt: 'Dias de abono pecuniário', en: 'Days to sell' },
  soldDaysHint: {
    pt: 'Opcional. Até {{most}} dias podem ser vendidos, além dos dias de descanso.',
    en: 'Optional. Up to {{most}} days, on top of those taken, can be paid in cash.',
  },
  sold_one: { pt: '1 dia vendido', en: '1 day sold' },
  sold_other: { pt: '{{count}} dias vendidos', en: '{{count}} days sold' },
  ask: { pt: 'Solicitar férias', en: 'Ask for a vacation' },
  requestIntro: {
    pt: 'Escolha as datas. Elas só valem depois que o seu gestor aprovar.',
    en: 'Choose the dates. They stand only once your manager approves.',
  },
  send: { pt: 'Enviar solicitação', en: 'Send request' },
  sent: { pt: 'Solicitação de férias enviada', en: 'Vacation request sent' },
  moreRequests: { pt: 'Mais solicitações de férias', en: 'More vacation requests' },
  requestsAndPeriods: { pt: 'Solicitações e férias', en: 'Requests and vacations' },
  nonePersonal: {
    pt: 'Ainda não há férias solicitadas nem programadas.',
    en: 'No vacation has been asked for or booked yet.',
  },

  view: { pt: 'Exibição', en: 'View' },
  'view.periods': { pt: 'Períodos', en: 'Periods' },
  'view.calendar': { pt: 'Calendário', en: 'Calendar' },
  'view.balances': { pt: 'Saldos', en: 'Balances' },
  'away.vacation': { pt: 'Férias', en: 'Vacation' },
  'away.requested': { pt: 'Em análise', en: 'Requested' },
  'away.planned': { pt: 'Planejadas', en: 'Planned' },
  'away.leave': { pt: 'Ausência', en: 'Leave' },
  nobodyAway: { pt: 'Ninguém ausente neste mês', en: 'Nobody is away this month' },
  nobodyAwayHint: {
    pt: 'Férias programadas ou solicitadas e ausências aprovadas aparecem aqui.',
    en: 'Vacations, vacation requests and approved absences show up here.',
  },
});
