import plus from '@iconify-icons/mdi/plus';
import { MOST_BANDS } from '@prumo/core/contracts/agreements/hour-rules';
import { isHidden } from '@prumo/core/rules/agreements/faults';
import { ordinaryBand, type OvertimeBand } from '@prumo/core/rules/agreements/overtime-bands';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTexts } from '../../../../hooks/useTexts';
import { ruleTexts } from '../../../../locales/agreements/rules';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { useErrorText } from '../../../forms/asField';
import { Explained } from '../../../layouts/Explained';
import { FormSection } from '../../../layouts/FormSection';
import { BandClause, useBandSentence } from './BandClause';
import { useRulesForm, type RulesProps } from './rules-context';
import { Sentence } from './Sentence';

const USUAL_STEP_MIN = 120;

/** The next tier for working days, which is what most further bands are. */
function nextBand(bands: OvertimeBand[], bankEnabled: boolean): OvertimeBand {
  const last = bands.filter(({ days }) => days.includes('work')).at(-1);
  if (last) return { ...last, afterMin: (last.afterMin || 0) + USUAL_STEP_MIN };
  return { ...ordinaryBand, to: bankEnabled ? 'bank' : 'payroll' };
}

export function OvertimeSection({ rules, inheritance }: RulesProps) {
  const t = useTexts(ruleTexts);
  const sentenceOf = useBandSentence();
  const { control, formState, getValues } = useRulesForm();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'overtime' });
  const [addedAt, setAddedAt] = useState<number>();
  const bands = getValues('overtime');
  const fault = formState.errors.overtime?.root ?? formState.errors.overtime;
  const inherited = inheritance?.defaults.overtime
    .filter((band) => !isHidden(band, bands))
    .map(sentenceOf);

  function add() {
    setAddedAt(fields.length);
    append(nextBand(bands, rules.bankEnabled), { focusName: `overtime.${fields.length}.percent` });
  }

  return (
    <FormSection legend={t('section.overtime')}>
      {inherited?.map((text) => (
        <Sentence key={text} text={text} source="inherited" />
      ))}
      {fields.map((field, index) => (
        <BandClause
          key={field.id}
          band={bands[index] ?? field}
          index={index}
          isOwn={Boolean(inheritance)}
          isNew={index === addedAt}
          onMoveUp={() => swap(index, index - 1)}
          onRemove={() => remove(index)}
        />
      ))}
      <Callout tone="danger" text={useErrorText(fault?.message ? fault : undefined)} />
      <Explained text={t('bandOrder')}>
        <Button
          mode="tonal"
          icon={plus}
          label={t('addBand')}
          disabled={fields.length >= MOST_BANDS}
          onPress={add}
        />
      </Explained>
    </FormSection>
  );
}
