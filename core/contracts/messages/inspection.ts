import type { Catalogue } from './catalogue';

export const inspectionMessages = {
  inspection_range_too_long: {
    pt: 'Escolha um período de até 6 anos.',
    en: 'Choose a period of up to 6 years.',
  },
  nobody_in_range: {
    pt: 'Ninguém desta seleção tem dias registrados nesse período.',
    en: 'Nobody in this selection has recorded days in that period.',
  },
} satisfies Catalogue;
