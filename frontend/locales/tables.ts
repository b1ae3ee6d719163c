import { defineTexts } from './texts';

export const tableTexts = defineTexts('tables', {
  name: { pt: 'Nome', en: 'Name' },
  people: { pt: 'Pessoas', en: 'People' },
  sort: { pt: 'Ordenar por', en: 'Sort by' },
  sortBy: { pt: 'Ordenar por {{column}}', en: 'Sort by {{column}}' },
  ascending: { pt: '{{column}}, em ordem crescente', en: '{{column}}, ascending' },
  descending: { pt: '{{column}}, em ordem decrescente', en: '{{column}}, descending' },
});
