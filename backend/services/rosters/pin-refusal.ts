import type { Language } from '@prumo/core/contracts/language';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { PinConflict } from '@prumo/core/rules/rosters/choices';
import { dayAndMonth } from '@prumo/core/time/calendar';

const broken: Record<PinConflict['code'], Record<Language, string>> = {
  few_rest_days: { pt: 'faltam folgas na semana', en: 'too few rest days in the week' },
  days_in_a_row: { pt: 'mais de seis dias seguidos', en: 'more than six days in a row' },
  sundays_in_a_row: { pt: 'domingos seguidos demais', en: 'too many Sundays in a row' },
  short_rest: { pt: 'menos de 11 horas de descanso', en: 'under 11 hours of rest' },
  short_weekly_rest: { pt: 'menos de 35 horas de folga', en: 'under 35 hours of weekly rest' },
  long_week: { pt: 'horas demais na semana', en: 'too many hours in the week' },
};

const MOST_NAMED = 10;

export function pinRefusal(conflicts: PinConflict[], language: Language) {
  const lines = conflicts
    .slice(0, MOST_NAMED)
    .map(
      ({ name, code, dates }) =>
        `${name}, ${dates.map(dayAndMonth).join(', ')}: ${broken[code][language]}.`,
    );
  if (conflicts.length > MOST_NAMED) lines.push(`(+${conflicts.length - MOST_NAMED})`);
  return new Refusal('roster_pins_conflict', { conflicts: `\n${lines.join('\n')}` });
}
