import { defineTexts } from '../texts';

export const payrollLeaveTexts = defineTexts('payrollLeaves', {
  legend: { pt: 'Afastamentos', en: 'Leaves' },
  count_one: { pt: '{{count}} afastamento no mês', en: '{{count}} leave in the month' },
  count_other: { pt: '{{count}} afastamentos no mês', en: '{{count}} leaves in the month' },
  hint: {
    pt: 'As datas não cabem no arquivo da folha. Envie esta planilha junto com ele.',
    en: 'The payroll file has no place for their dates. Send this sheet along with it.',
  },
  days_one: { pt: '{{count}} dia no mês', en: '{{count}} day in the month' },
  days_other: { pt: '{{count}} dias no mês', en: '{{count}} days in the month' },
  sixteenthDay: { pt: '16º dia em {{date}}', en: '16th day on {{date}}' },
  download: { pt: 'Baixar afastamentos', en: 'Download leaves' },
  codes: { pt: 'Códigos dos motivos', en: 'Reasons’ codes' },
});
