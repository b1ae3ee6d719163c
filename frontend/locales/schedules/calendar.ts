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
