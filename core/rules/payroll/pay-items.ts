import type { Language } from '../../contracts/language';
import { recordOf } from '../../record-of';

export const payItems = [
  'overtime50',
  'overtime100',
  'night',
  'absenceDays',
  'lateness',
  'lostRest',
  'missingBreak',
  'bankPayout50',
  'bankPayout100',
] as const;
export type PayItem = (typeof payItems)[number];

/** Absent days and weeks with lost rest are counts; every other item is in minutes. */
export type PayTotals = Record<PayItem, number>;

export type CountedItem = 'absenceDays' | 'lostRest';

export const isCountedItem = (item: PayItem): item is CountedItem =>
  item === 'absenceDays' || item === 'lostRest';

/** Here and not among the app's texts, because the server's refusals name them too. */
export const payItemNames: Record<PayItem, Record<Language, string>> = {
  overtime50: { pt: 'Horas extras 50%', en: 'Overtime 50%' },
  overtime100: { pt: 'Horas extras 100%', en: 'Overtime 100%' },
  night: { pt: 'Adicional noturno', en: 'Night hours' },
  absenceDays: { pt: 'Dias de falta', en: 'Absent days' },
  lateness: { pt: 'Atrasos e saídas', en: 'Lateness' },
  lostRest: { pt: 'DSR perdido', en: 'Weeks with lost rest' },
  missingBreak: { pt: 'Intervalo suprimido', en: 'Missing break' },
  bankPayout50: { pt: 'Banco pago 50%', en: 'Bank payout 50%' },
  bankPayout100: { pt: 'Banco pago 100%', en: 'Bank payout 100%' },
};

export const byPayItem = <Value>(valueOf: (item: PayItem) => Value) => recordOf(payItems, valueOf);
