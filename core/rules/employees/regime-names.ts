import type { Language } from '../../contracts/language';
import type { Regime } from './person';

export const regimeNames: Record<Regime, Record<Language, string>> = {
  standard: { pt: 'Padrão', en: 'Standard' },
  part_time: { pt: 'Tempo parcial', en: 'Part-time' },
  apprentice: { pt: 'Aprendiz', en: 'Apprentice' },
};
