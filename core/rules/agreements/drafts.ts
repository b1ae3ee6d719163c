import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { defaultParameters, type AgreementRules, type WorkParameters } from './parameters';
import { withAgreement } from './terms';

export type RuleName = keyof WorkParameters;

export const ruleNames = Object.keys(defaultParameters) as RuleName[];

/** An agreement as it is edited: every rule as it applies, but only its own overtime bands. */
export interface RulesDraft extends WorkParameters {
  /** These stay the agreement's own even where the parameters say the same. */
  pinned: RuleName[];
}

export const draftOf = (own: AgreementRules, defaults: WorkParameters): RulesDraft => ({
  ...pick(withAgreement(defaults, own), ruleNames),
  overtime: own.overtime ?? [],
  pinned: ruleNames.filter((name) => own[name] !== undefined),
});

/** What the agreement must set for the draft to apply. */
export function ownRulesOf(draft: RulesDraft, defaults: WorkParameters): AgreementRules {
  const completed = (own: AgreementRules) => {
    const applied = draftOf(own, defaults);
    return pick(
      draft,
      ruleNames.filter((name) => name in own || !isEqual(applied[name], draft[name])),
    );
  };
  // Twice, since setting one of the bank's terms can clear another.
  return completed(completed(pick(draft, draft.pinned)));
}
