import type { Language } from '../../contracts/language';
import { warningCodes } from '../hours/settled-day';
import { warningNames } from '../hours/warning-names';

export const BREACHES_TITLE = { pt: 'Infrações', en: 'Breaches' };

/** A warning counts once for each day that has it; the last two, once for each person. */
export const breachKinds = [...warningCodes, 'overdue_bank', 'overdue_vacation'] as const;
export type BreachKind = (typeof breachKinds)[number];

export const breachNames: Record<BreachKind, Record<Language, string>> = {
  ...warningNames,
  overdue_bank: { pt: 'Banco de horas vencido', en: 'Overdue time bank' },
  overdue_vacation: { pt: 'Férias vencidas', en: 'Overdue vacation' },
};
