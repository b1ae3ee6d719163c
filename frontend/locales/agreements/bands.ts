import { defineTexts } from '../texts';

/** The parts of a sentence that says which minutes an overtime band covers. */
export const bandTexts = defineTexts('bands', {
  'days.work': { pt: 'dias de trabalho', en: 'working days' },
  'days.sunday': { pt: 'domingos', en: 'Sundays' },
  'days.free': { pt: 'dias livres', en: 'free days' },
  'days.rest': { pt: 'folgas semanais', en: 'weekly rest days' },
  'days.holiday': { pt: 'feriados', en: 'holidays' },
  and: { pt: '{{first}} e {{last}}', en: '{{first}} and {{last}}' },
  always: { pt: '{{rate}} em {{days}}', en: '{{rate}} on {{days}}' },
  day: {
    pt: '{{rate}} em {{days}}, depois de {{after}} de extras no dia',
    en: '{{rate}} on {{days}}, after {{after}} of overtime in the day',
  },
  month: {
    pt: '{{rate}} em {{days}}, depois de {{after}} de extras no mês',
    en: '{{rate}} on {{days}}, after {{after}} of overtime in the month',
  },
  'to.bank': { pt: 'para o banco', en: 'to the bank' },
  'to.payroll': { pt: 'para a folha', en: 'to payroll' },
});
