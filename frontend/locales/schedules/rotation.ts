import { defineTexts } from '../texts';

export const rotationTexts = defineTexts('rotation', {
  rotates: { pt: 'Folgas em revezamento', en: 'Rotating days off' },
  rotatesHint: {
    pt: 'Como um domingo sim, outro não.',
    en: 'Such as every second Sunday.',
  },
  rotatingHint: {
    pt: 'Informe acima o horário de todos os dias em que pode haver trabalho.',
    en: 'Give times above to every day that can be worked.',
  },
  daysOffIn: { pt: 'Folgas da semana {{week}}', en: 'Days off in week {{week}}' },
  addWeek: { pt: 'Mais uma semana', en: 'Add a week' },
  removeWeek: { pt: 'Remover a última', en: 'Remove the last' },
  startsOn: { pt: 'Uma data da semana 1', en: 'A date in week 1' },
  startsOnHint: {
    pt: 'No cadastro de cada pessoa, você escolhe em que semana ela começa.',
    en: 'Each person’s record says at which week they start.',
  },
  weeks: { pt: 'Revezamento de {{count}} semanas', en: '{{count}}-week rotation' },
  startingWeek: { pt: 'Começa o revezamento na', en: 'Starts the rotation at' },
  week: { pt: 'Semana {{week}}', en: 'Week {{week}}' },
  offThisWeek: { pt: 'Folgas nesta semana: {{days}}', en: 'Off this week: {{days}}' },
});
