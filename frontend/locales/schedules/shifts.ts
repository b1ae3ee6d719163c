import { defineTexts } from '../texts';

export const shiftTexts = defineTexts('shifts', {
  intro: {
    pt: 'Os dias, os horários e o local de trabalho de cada grupo de pessoas.',
    en: 'The days, times and place of work of each group of people.',
  },
  add: { pt: 'Nova escala', en: 'New shift' },
  empty: { pt: 'Nenhuma escala ainda', en: 'No shifts yet' },
  name: { pt: 'Nome da escala', en: 'Shift name' },
  hoursOnlyDay: {
    pt: '{{time}} por dia, sem horário fixo',
    en: '{{time}} a day, at no fixed times',
  },
  'column.times': { pt: 'Horário', en: 'Times' },
  'column.week': { pt: 'Jornada', en: 'Working week' },
  perWeek: { pt: '{{time}} por semana', en: '{{time}} a week' },
  dayRange: { pt: '{{first}} a {{last}}', en: '{{first}} to {{last}}' },
  radius: { pt: 'Raio de {{metres}} m', en: '{{metres}} m radius' },
  changesOn: { pt: 'Muda em {{date}}', en: 'Changes on {{date}}' },
  beyondLimits: { pt: 'Fora do limite legal', en: 'Beyond the legal limit' },

  presets: { pt: 'Comece por um modelo', en: 'Start from a preset' },
  'preset.eightHours': { pt: '5x2 · 8h00', en: '5x2 · 8h00' },
  'preset.fullWeek': { pt: '5x2 · 8h24', en: '5x2 · 8h24' },
  'preset.twelveByDay': { pt: '12x36 diurna', en: '12x36 by day' },
  'preset.twelveByNight': { pt: '12x36 noturna', en: '12x36 by night' },

  times: { pt: 'Dias e horários', en: 'Days and times' },
  repeats: { pt: 'Repetição', en: 'Repeats' },
  weekly: { pt: 'Por semana', en: 'Weekly' },
  cyclic: { pt: 'Em ciclo', en: 'In a cycle' },
  start: { pt: 'Entrada', en: 'Start' },
  breakStart: { pt: 'Intervalo', en: 'Break' },
  breakEnd: { pt: 'Retorno', en: 'Return' },
  end: { pt: 'Saída', en: 'End' },
  timesHint: {
    pt: 'Sem intervalo, deixe os dois campos do meio em branco. Um horário anterior à entrada cai no dia seguinte.',
    en: 'With no break, leave the two middle fields empty. A time before the start falls on the next day.',
  },
  dayOff: { pt: 'Folga', en: 'Day off' },
  copyDay: { pt: 'Repetir nos outros dias', en: 'Copy to the other days' },
  workDays: { pt: 'Dias de trabalho', en: 'Days of work' },
  restDays: { pt: 'Dias de folga', en: 'Days off' },
  startsOn: { pt: 'Primeiro dia de trabalho', en: 'First day of work' },
  startsOnHint: {
    pt: 'Para turmas que se revezam, crie uma escala para cada, mudando esta data.',
    en: 'For crews that take turns, make a shift for each, with another date here.',
  },
  holidaysAreOrdinary: { pt: 'Feriado é dia normal', en: 'Holidays are ordinary days' },
  holidaysAreOrdinaryHint: {
    pt: 'O ciclo segue nos feriados, sem gerar crédito. É a regra da 12x36.',
    en: 'The cycle carries on through holidays, and earns no credit. That is the rule for 12x36.',
  },

  breakMode: { pt: 'Marcação do intervalo', en: 'Punching the break' },
  'breakMode.fixed': { pt: 'Fixo', en: 'Fixed' },
  'breakMode.flexible': { pt: 'Flexível', en: 'Flexible' },
  'breakMode.preassigned': { pt: 'Pré-assinalado', en: 'Pre-assigned' },
  'breakHint.fixed': {
    pt: 'A saída e o retorno são comparados aos horários da escala.',
    en: 'Going out and coming back are compared with the shift’s times.',
  },
  'breakHint.flexible': {
    pt: 'Pode ser feito a qualquer hora; só a duração é comparada.',
    en: 'It can be taken at any time; only its length is compared.',
  },
  'breakHint.preassigned': {
    pt: 'A pessoa marca só a entrada e a saída; o intervalo já consta no espelho.',
    en: 'The person punches only in and out; the break is already in the mirror.',
  },

  preview: { pt: 'As próximas duas semanas', en: 'The next two weeks' },
  previewPending: {
    pt: 'Complete os dias e os horários para ver a prévia.',
    en: 'Complete the days and times to see the preview.',
  },
  restDay: { pt: 'Folga', en: 'Off' },
  weekTotal: { pt: 'Total da semana', en: 'The week’s total' },
  weekAverage: { pt: 'Média semanal', en: 'Weekly average' },
  ofLimit: { pt: '{{planned}} de {{limit}}', en: '{{planned}} of {{limit}}' },
  limitHint: {
    pt: 'Comparado ao limite legal em {{date}}, com a hora noturna reduzida.',
    en: 'Against the legal limit on {{date}}, with night hours converted.',
  },
  overLimit: {
    pt: 'São {{excess}} acima do limite legal, que precisam ser compensadas ou pagas. Você ainda pode salvar.',
    en: 'That is {{excess}} over the legal limit, to be made up or paid. You can still save.',
  },
  tooFewRestDays: {
    pt: 'A lei pede no máximo 6 dias seguidos de trabalho e este mínimo de folgas por semana: {{days}}. Você ainda pode salvar.',
    en: 'The law allows at most 6 days of work in a row, and asks for this many days off a week: {{days}}. You can still save.',
  },

  sites: { pt: '{{sites}} locais', en: '{{sites}} sites' },

  effective: { pt: 'Vigência', en: 'Taking effect' },
  effectiveFrom: { pt: 'Vale a partir de', en: 'Applies from' },
  effectiveHint: {
    pt: 'Os dias anteriores a esta data ficam como estão.',
    en: 'Days before this date stay as they are.',
  },
  hoursOnly: { pt: 'Sem horário fixo', en: 'No fixed times' },
  hoursOnlyHint: {
    pt: 'Só as horas do dia contam, e não há atraso.',
    en: 'Only the day’s hours count, and nobody is late.',
  },
  dailyMin: { pt: 'Horas por dia', en: 'Hours a day' },
  workingDays: { pt: 'Dias de trabalho', en: 'Working days' },
});
