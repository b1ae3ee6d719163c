import { defineTexts } from '../texts';

export const holidayTexts = defineTexts('holidays', {
  intro: {
    pt: 'Em feriado não há horas previstas, e todo trabalho vira crédito.',
    en: 'No hours are expected on a holiday, so all work is credit.',
  },
  add: { pt: 'Novo feriado', en: 'New holiday' },
  empty: { pt: 'Nenhum feriado em {{year}}', en: 'No holidays in {{year}}' },
  name: { pt: 'Nome do feriado', en: 'Holiday name' },
  date: { pt: 'Data', en: 'Date' },
  weekday: { pt: 'Dia da semana', en: 'Day of the week' },
  year: { pt: 'Ano', en: 'Year' },
  scope: { pt: 'Abrangência', en: 'Scope' },
  scopeHint: {
    pt: 'Feriados estaduais e municipais são locais.',
    en: 'State and city holidays are local.',
  },
  national: { pt: 'Nacional', en: 'National' },
  local: { pt: 'Local', en: 'Local' },

  fill: { pt: 'Incluir os nacionais', en: 'Add national holidays' },
  fillTitle: { pt: 'Feriados nacionais de {{year}}', en: 'National holidays of {{year}}' },
  fillText: {
    pt: 'Entram os que ainda faltam, com a Sexta-feira Santa. Marque os pontos facultativos em que a sua empresa também para.',
    en: 'Those still missing are added, with Good Friday. Tick the optional days on which your company also stops.',
  },
  fillAction: { pt: 'Incluir', en: 'Add' },
  carnival_monday: { pt: 'Segunda-feira de Carnaval', en: 'Carnival Monday' },
  carnival_tuesday: { pt: 'Terça-feira de Carnaval', en: 'Carnival Tuesday' },
  corpus_christi: { pt: 'Corpus Christi', en: 'Corpus Christi' },
  added_zero: { pt: 'Nenhum feriado novo a incluir.', en: 'There was no new holiday to add.' },
  added_one: { pt: '1 feriado incluído.', en: '1 holiday added.' },
  added_other: { pt: '{{count}} feriados incluídos.', en: '{{count}} holidays added.' },
  leftOut: {
    pt: 'Ficaram de fora, por estarem em período fechado: {{names}}.',
    en: 'Left out, because their period is closed: {{names}}.',
  },
});

export const vacationTexts = defineTexts('vacations', {
  intro: {
    pt: 'Quem sai de férias, e quando. Só as aprovadas dispensam o trabalho.',
    en: 'Who is away, and when. Only approved vacations count as time off.',
  },
  add: { pt: 'Marcar férias', en: 'Book a vacation' },
  empty: { pt: 'Ninguém com férias marcadas', en: 'Nobody has a vacation booked' },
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
});
