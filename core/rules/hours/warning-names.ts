import type { Language } from '../../contracts/language';
import type { WarningCode } from './settled-day';

export const warningNames: Record<WarningCode, Record<Language, string>> = {
  overtime: { pt: 'Excesso de extras', en: 'Too much overtime' },
  short_break: { pt: 'Intervalo curto', en: 'Short break' },
  short_rest: { pt: 'Interjornada curta', en: 'Short rest' },
  few_rest_days: { pt: 'Poucas folgas', en: 'Too few days off' },
  days_in_a_row: { pt: 'Sem folga', en: 'No day off' },
  long_week: { pt: 'Excesso semanal', en: 'Long week' },
  barred_overtime: { pt: 'Extras fora do regime', en: 'Overtime outside the regime' },
  long_break: { pt: 'Intervalo longo', en: 'Long break' },
  unbroken_work: { pt: 'Muito tempo sem pausa', en: 'Too long without a pause' },
  short_weekly_rest: { pt: 'Descanso semanal curto', en: 'Short weekly rest' },
  sundays_in_a_row: { pt: 'Domingos seguidos', en: 'Sundays in a row' },
  minor_at_night: { pt: 'Menor à noite', en: 'Minor at night' },
};
