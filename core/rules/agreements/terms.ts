import { EARLIEST_DATE } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import type { Regime } from '../employees/person';
import { valueOn, type Version } from '../versions';
import type { AgreementRules, WorkParameters } from './parameters';

/** What decides the rules that one person works under on a date. No list of versions is empty. */
export interface RuleBook {
  parameters: Version<WorkParameters>[];
  /** The id of the person's agreement over time; null while they follow the parameters. */
  agreementIds: Version<string | null>[];
  /** By agreement id. */
  agreements: Record<string, Version<AgreementRules>[]>;
  regimes: Version<Regime>[];
}

export interface Terms {
  rules: WorkParameters;
  agreementId: string | null;
  /** How many of the first overtime bands are the parameters', and not the agreement's own. */
  inheritedBands: number;
  regime: Regime;
  usesBank: boolean;
}

/** An agreement's bands come last, so a minute that none of them matches takes the default's. */
export const withAgreement = (defaults: WorkParameters, own: AgreementRules): WorkParameters => ({
  ...defaults,
  // A term in months must not lose to an inherited one in days, nor one in days to a cycle.
  ...(own.bankExpiryMonths !== undefined && { bankExpiryDays: null }),
  ...(own.bankExpiryDays != null && { bankCycleStart: null }),
  ...own,
  overtime: [...defaults.overtime, ...(own.overtime ?? [])],
});

export const always = <Value>(value: Value) => [{ effectiveFrom: EARLIEST_DATE, value }];

/** For an example or a draft, which has no person. */
export const ruleBookOf = (parameters: WorkParameters): RuleBook => ({
  parameters: always(parameters),
  agreementIds: always(null),
  agreements: {},
  regimes: always('standard'),
});

export function termsOn(book: RuleBook, date: LocalDate): Terms {
  const defaults = valueOn(book.parameters, date);
  const agreementId = valueOn(book.agreementIds, date);
  const versions = agreementId === null ? undefined : book.agreements[agreementId];
  const rules = versions ? withAgreement(defaults, valueOn(versions, date)) : defaults;
  const regime = valueOn(book.regimes, date);
  return {
    rules,
    agreementId,
    inheritedBands: defaults.overtime.length,
    regime,
    usesBank: rules.bankEnabled && regime === 'standard',
  };
}
