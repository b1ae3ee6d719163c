import type { RulesDraft } from '@prumo/core/rules/agreements/drafts';
import type { AgreementRules, WorkParameters } from '@prumo/core/rules/agreements/parameters';
import { useFormContext } from 'react-hook-form';

/** For an agreement: what it would inherit, and what it sets as typed. The parameters have none. */
export interface Inheritance {
  defaults: WorkParameters;
  own: AgreementRules;
}

export interface RulesProps {
  rules: WorkParameters;
  inheritance?: Inheritance;
}

/** The hour rules of whichever form is open: an agreement's, or the parameters'. */
export const useRulesForm = () => useFormContext<RulesDraft>();
