import restore from '@iconify-icons/mdi/restore';
import { workParameters } from '@prumo/core/contracts/agreements/parameters';
import { defaultParameters, type WorkParameters } from '@prumo/core/rules/agreements/parameters';
import { difference } from 'es-toolkit/array/difference';
import { partition } from 'es-toolkit/array/partition';
import { useTexts } from '../../../../hooks/useTexts';
import { ruleTexts } from '../../../../locales/agreements/rules';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Grid } from '../../../layouts/Grid';
import { Stack } from '../../../layouts/Stack';
import { clauseRules, isBasic, type ClauseName, type ClauseRule } from './clauses';
import { RuleField } from './RuleField';
import { useRulesForm, type RulesProps } from './rules-context';
import { Sentence } from './Sentence';
import { useOpenOnError } from './useOpenOnError';
import { useSentences } from './useSentences';

const isBeyondTolerance = (rules: WorkParameters) =>
  clauseRules.tolerance.some((name) => rules[name] > defaultParameters[name]);

/** A sentence that opens into the fields behind it. */
export function Clause({ name, rules, inheritance }: RulesProps & { name: ClauseName }) {
  const t = useTexts(ruleTexts);
  const form = useRulesForm();
  const sentences = useSentences(rules);
  const names: readonly ClauseRule[] = clauseRules[name];
  const toggle = useOpenOnError(names.some((rule) => form.formState.errors[rule]));

  const inView = inheritance ? [] : names.filter(isBasic);
  const [switches, inputs] = partition(
    toggle.open ? names : inView,
    (rule) => typeof defaultParameters[rule] === 'boolean',
  );
  const isWellFormed = names.every(
    (rule) => workParameters.shape[rule].safeParse(rules[rule]).success,
  );
  const ownCount = names.filter((rule) => inheritance && rule in inheritance.own).length;
  const source = ownCount === 0 ? 'inherited' : ownCount < names.length ? 'mixed' : 'own';

  function inherit(defaults: WorkParameters) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('pinned', difference(form.getValues('pinned'), names), options);
    for (const rule of names) form.setValue(rule, defaults[rule], options);
  }

  return (
    <Stack gap={8}>
      <Sentence
        text={isWellFormed ? sentences[name]().join(' ') : t('unfinished')}
        source={inheritance && source}
        {...(inView.length < names.length && toggle)}
      />
      {switches.map((rule) => (
        <RuleField key={rule} name={rule} />
      ))}
      {inputs.length > 0 && (
        <Grid minColumnWidth={220}>
          {inputs.map((rule) => (
            <RuleField key={rule} name={rule} />
          ))}
        </Grid>
      )}
      {name === 'tolerance' && isBeyondTolerance(rules) && (
        <Callout tone="warning" text={t('beyondTolerance')} />
      )}
      {inheritance && toggle.open && ownCount > 0 && (
        <Button
          mode="text"
          icon={restore}
          label={t('inherit')}
          onPress={() => inherit(inheritance.defaults)}
          style={{ alignSelf: 'flex-end' }}
        />
      )}
    </Stack>
  );
}
