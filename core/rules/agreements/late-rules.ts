import type { LateRules } from '../../contracts/agreements/differences';
import type { Language } from '../../contracts/language';
import { payItemName, type PayItem } from '../payroll/pay-items';
import { changeFrom } from '../versions';
import type { AgreementRules } from './parameters';
import type { RuleBook } from './terms';

interface Reading extends Pick<LateRules, 'from' | 'agreementId'> {
  rules: AgreementRules | undefined;
  /** The person comes under it on that date, whatever they were under. */
  joins: boolean;
}

/** One person's rules as they would be, had an agreement or the parameters been saved in time. */
export function withLateRules(
  book: RuleBook,
  { from, agreementId, rules, joins }: Reading,
): RuleBook {
  const agreementIds = joins
    ? changeFrom(book.agreementIds, from, () => agreementId ?? null)
    : book.agreementIds;
  if (!agreementId) {
    const parameters = changeFrom(book.parameters, from, (stored) => ({ ...stored, ...rules }));
    return { ...book, agreementIds, parameters };
  }
  const stored = book.agreements[agreementId] ?? [{ effectiveFrom: from, value: {} }];
  const versions = changeFrom(stored, from, (then) => rules ?? then);
  return { ...book, agreementIds, agreements: { ...book.agreements, [agreementId]: versions } };
}

const TIME_BANK = { pt: 'Banco de horas', en: 'Time bank' };

export const differenceName = (item: PayItem | 'bank', language: Language) =>
  item === 'bank' ? TIME_BANK[language] : payItemName(item, language);

export const OLDER_VERSION_NOTE = {
  pt: 'Inclui dias fechados por uma versão anterior do Prumo: parte da diferença pode vir de correções no cálculo, e não destas regras.',
  en: 'Includes days closed by an older version of Prumo: part of the difference may come from corrections to the calculation, not from these rules.',
};
