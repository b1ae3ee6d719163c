import type { Language } from '../../contracts/language';
import { percentText } from '../hours/rates';

/** Each rate of these is an item of its own, such as `overtime60`. */
export const ratedKinds = ['overtime', 'nightOvertime', 'bankPayout'] as const;
type RatedKind = (typeof ratedKinds)[number];

/** In the order in which they are listed and written. */
const payKinds = [
  'overtime',
  'nightOvertime',
  'night',
  'absenceDays',
  'lateness',
  'lostRest',
  'missingBreak',
  'missingRest',
  'onCall',
  'bankPayout',
  'bankDeduction',
] as const;
type PayKind = (typeof payKinds)[number];

export type PayItem = Exclude<PayKind, RatedKind> | `${RatedKind}${number}`;

/** Absent days and weeks with lost rest are counts, and the rest minutes. One left out is zero. */
export type PayTotals = Partial<Record<PayItem, number>>;

export type CountedItem = 'absenceDays' | 'lostRest';

export const isCountedItem = (item: string): item is CountedItem =>
  item === 'absenceDays' || item === 'lostRest';

const isRated = (kind: PayKind): kind is RatedKind => ratedKinds.some((rated) => rated === kind);

export const unratedItems = payKinds.filter((kind) => !isRated(kind));

const kindNames: Record<PayKind, Record<Language, string>> = {
  overtime: { pt: 'Horas extras', en: 'Overtime' },
  nightOvertime: { pt: 'Extras noturnas', en: 'Night overtime' },
  night: { pt: 'Adicional noturno', en: 'Night hours' },
  absenceDays: { pt: 'Dias de falta', en: 'Absent days' },
  lateness: { pt: 'Atrasos e saídas', en: 'Lateness' },
  lostRest: { pt: 'DSR descontado', en: 'Weeks with lost rest' },
  missingBreak: { pt: 'Intervalo suprimido', en: 'Missing break' },
  missingRest: { pt: 'Interjornada suprimida', en: 'Missing rest' },
  onCall: { pt: 'Sobreaviso', en: 'On call' },
  bankPayout: { pt: 'Banco pago', en: 'Bank payout' },
  bankDeduction: { pt: 'Banco descontado', en: 'Bank deduction' },
};

const rateIn = (name: string) => name.replace(/^[A-Za-z]+/, '');

/** One spelling for each rate, so that `overtime050` is not an item beside `overtime50`. */
export function isSpeltPlainly(name: string): boolean {
  const rate = rateIn(name);
  return rate === '' || rate === String(Math.abs(Number(rate)));
}

function partsOf(name: string) {
  const rate = rateIn(name);
  return { kind: payKinds.find((kind) => kind + rate === name), percent: Number(rate) };
}

/** Every item of a company that pays these rates, in order. */
export const payItemsAt = (percents: readonly number[]): PayItem[] => {
  const inOrder = [...new Set(percents)].sort((a, b) => a - b);
  return payKinds.flatMap((kind): PayItem[] =>
    isRated(kind) ? inOrder.map((percent) => `${kind}${percent}` as const) : [kind],
  );
};

/** Those of the names that are pay items, each once and in order. */
export function payItemsAmong(names: Iterable<string>): PayItem[] {
  const given = new Set(names);
  const percents = [...given]
    .map((name) => partsOf(name).percent)
    .filter((percent) => percent >= 0);
  return payItemsAt(percents).filter((item) => given.has(item));
}

/** Here and not among the app's texts, because the server's refusals and PDFs name them too. */
export function payItemName(item: PayItem, language: Language): string {
  const { kind, percent } = partsOf(item);
  if (!kind) return item;
  const name = kindNames[kind][language];
  return isRated(kind) ? `${name} ${percentText(percent, language)}` : name;
}
