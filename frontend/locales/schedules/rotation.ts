import { defineTexts } from '../texts';

export const rotationTexts = defineTexts('rotation', {
  rotates: { pt: 'Folgas em revezamento', en: 'Rotating days off' },
  rotatesHint: {
    pt: 'Para folgas que mudam a cada semana, como um domingo sim, outro não. Dê horário acima a todo dia em que se pode trabalhar.',
    en: 'For days off that change each week, such as every second Sunday. Give times above to every day that can be worked.',
  },
  daysOffIn: { pt: 'Folgas da semana {{week}}', en: 'Days off in week {{week}}' },
  addWeek: { pt: 'Mais uma semana', en: 'Add a week' },
  removeWeek: { pt: 'Tirar a última', en: 'Remove the last' },
  startsOn: { pt: 'Um dia da semana 1', en: 'A date in week 1' },
  startsOnHint: {
    pt: 'No cadastro de cada pessoa, você escolhe em que semana ela começa.',
    en: 'Each person’s record says at which week they start.',
  },
  weeks: { pt: 'Revezamento de {{count}} semanas', en: '{{count}}-week rotation' },
  startingWeek: { pt: 'Começa o revezamento na', en: 'Starts the rotation at' },
  week: { pt: 'Semana {{week}}', en: 'Week {{week}}' },
  offThisWeek: { pt: 'Folgas nesta semana: {{days}}', en: 'Off this week: {{days}}' },
});
