import { defineTexts } from './texts';

export const mapTexts = defineTexts('map', {
  map: { pt: 'Mapa', en: 'Map' },
  several: { pt: '{{label}} e mais {{others}}', en: '{{label}} and {{others}} more' },
  showAll: { pt: 'Mostrar tudo', en: 'Show all' },
  site: { pt: 'Local de trabalho', en: 'Workplace' },
});
