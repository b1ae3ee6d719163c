import { defineTexts } from '../texts';

export const parameterTexts = defineTexts('parameters', {
  intro: {
    pt: 'As regras de cálculo e de marcação que valem para toda a empresa.',
    en: 'Company-wide rules for hours and punches.',
  },
  months: { pt: 'meses', en: 'months' },

  datedHint: {
    pt: 'Para todas as regras acima. Os dias anteriores ficam como estão.',
    en: 'For all the rules above. Earlier days stay as they are.',
  },

  keeping: { pt: 'Fechamento e guarda', en: 'Closing and retention' },
  closingDay: { pt: 'Dia do fechamento', en: 'Closing day' },
  'hint.closingDay': {
    pt: 'Em branco, vale o mês civil. Com o dia 20, março vai de 21/02 a 20/03.',
    en: 'If left blank, periods are calendar months. With 20, March runs from 21/02 to 20/03.',
  },
  retentionMonths: { pt: 'Guardar fotos e localizações por', en: 'Keep photos and locations for' },
  'hint.retentionMonths': {
    pt: 'Em branco, nada é apagado. As marcações ficam para sempre.',
    en: 'If left blank, nothing is erased. The punches themselves are kept for good.',
  },
  erasure_one: {
    pt: 'Fotos e localizações com mais de 1 mês serão apagadas definitivamente.',
    en: 'Photos and locations over 1 month old will be erased, and cannot be recovered.',
  },
  erasure_other: {
    pt: 'Fotos e localizações com mais de {{count}} meses serão apagadas definitivamente.',
    en: 'Photos and locations over {{count}} months old will be erased, and cannot be recovered.',
  },
});
