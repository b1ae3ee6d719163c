import tune from '@iconify-icons/mdi/tune';
import { ruleNames } from '@prumo/core/rules/agreements/drafts';
import { defaultParameters, type WorkParameters } from '@prumo/core/rules/agreements/parameters';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLayout } from '../../../../hooks/useLayout';
import { useTexts } from '../../../../hooks/useTexts';
import { ruleTexts } from '../../../../locales/agreements/rules';
import { Button } from '../../../common/Button';
import { FormPage } from '../../../forms/FormPage';
import { Explained } from '../../../layouts/Explained';
import { FormSection } from '../../../layouts/FormSection';
import { Clause } from './Clause';
import { clauseRules, isBasic, sections, type ClauseName } from './clauses';
import { ExampleDay } from './ExampleDay';
import { OvertimeSection } from './OvertimeSection';
import { useRulesForm, type RulesProps } from './rules-context';

const goesBeyondBasics = (rules: WorkParameters) =>
  ruleNames.some((name) => !isBasic(name) && !isEqual(rules[name], defaultParameters[name]));

function Sections({ inFull, ...props }: RulesProps & { inFull: boolean }) {
  const t = useTexts(ruleTexts);
  const { errors } = useRulesForm().formState;
  function isShown(clause: ClauseName) {
    if (clauseRules[clause].some((rule) => isBasic(rule) || errors[rule])) return true;
    return inFull && (props.rules.bankEnabled || !clause.startsWith('bank'));
  }
  return sections.map(
    ({ name, clauses }) =>
      clauses.some(isShown) && (
        <FormSection key={name} legend={t(`section.${name}`)}>
          {clauses.filter(isShown).map((clause) => (
            <Clause key={clause} name={clause} {...props} />
          ))}
        </FormSection>
      ),
  );
}

type Props = RulesProps & ComponentProps<typeof FormPage> & { head: ReactNode };

/** The editor of an agreement and of the parameters: `head`, the hour rules, and then `children`. */
export function RulesPage({ rules, inheritance, head, children, ...page }: Props) {
  const t = useTexts(ruleTexts);
  const { roomy } = useLayout();
  const [inFull, setInFull] = useState(Boolean(inheritance) || goesBeyondBasics(rules));
  const typed = { rules, inheritance };
  const example = <ExampleDay {...typed} />;
  const aside = (
    <ScrollView
      tabIndex={0}
      style={{ flexGrow: 0, width: 380 }}
      contentContainerStyle={{ padding: 24, paddingLeft: 4 }}
    >
      {example}
    </ScrollView>
  );
  return (
    <FormPage {...page} aside={inFull && roomy && aside}>
      {head}
      {inFull && <OvertimeSection {...typed} />}
      {inFull && !roomy && example}
      <Sections {...typed} inFull={inFull} />
      {!inFull && (
        <Explained text={t('followsLaw')}>
          <Button mode="tonal" icon={tune} label={t('showAll')} onPress={() => setInFull(true)} />
        </Explained>
      )}
      {children}
    </FormPage>
  );
}
