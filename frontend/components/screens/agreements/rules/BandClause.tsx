import arrowUp from '@iconify-icons/mdi/arrow-up';
import trash from '@iconify-icons/mdi/trash-can-outline';
import { overtimeBand } from '@prumo/core/contracts/agreements/hour-rules';
import {
  bandDays,
  bandPeriods,
  overtimeDestinations,
  type BandDay,
  type OvertimeBand,
} from '@prumo/core/rules/agreements/overtime-bands';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { bandTexts } from '../../../../locales/agreements/bands';
import { ruleTexts } from '../../../../locales/agreements/rules';
import { sentenceTexts } from '../../../../locales/agreements/sentences';
import { useLanguage } from '../../../../stores/preferences';
import { ChipChoices } from '../../../choices/ChipChoices';
import { Button } from '../../../common/Button';
import { asField, useErrorText } from '../../../forms/asField';
import { NumberField, SelectField } from '../../../forms/fields';
import { describeBand } from '../../../hours/describe-band';
import { NumberInput } from '../../../inputs/NumberInput';
import { Grid } from '../../../layouts/Grid';
import { Row, Stack } from '../../../layouts/Stack';
import { DurationField } from './RuleField';
import { useRulesForm } from './rules-context';
import { Sentence } from './Sentence';
import { useOpenOnError } from './useOpenOnError';

const DaysField = asField(ChipChoices<BandDay>);

export function useBandSentence() {
  const t = useTexts(sentenceTexts);
  const format = useFormat();
  const language = useLanguage();
  const hasBank = useRulesForm().getValues('bankEnabled');
  function endOf({ to, bankFactor }: OvertimeBand) {
    if (!hasBank || to === 'payroll') return 'payroll';
    return bankFactor ? 'factor' : 'bank';
  }
  return (band: OvertimeBand) =>
    t(`band.${endOf(band)}`, {
      band: describeBand(band, language),
      factor: format.number(band.bankFactor ?? 1, 2),
    });
}

interface BandProps {
  band: OvertimeBand;
  index: number;
}

/** Not a bound field, which would answer a cleared factor with the one that was stored. */
function FactorInput({ band, index }: BandProps) {
  const form = useRulesForm();
  const { errors, isSubmitted } = form.formState;
  return (
    <NumberInput
      optional
      inputMode="decimal"
      unit="×"
      label={useTexts(ruleTexts)('band.factor')}
      value={band.bankFactor}
      error={useErrorText(errors.overtime?.[index]?.bankFactor)}
      onChange={(factor) =>
        form.setValue(`overtime.${index}.bankFactor`, factor ?? undefined, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        })
      }
    />
  );
}

function BandFields({ band, index }: BandProps) {
  const t = useTexts(ruleTexts);
  const nameOf = useTexts(bandTexts);
  const form = useRulesForm();
  const bind = (name: Exclude<keyof OvertimeBand, 'bankFactor'>) =>
    ({ form, name: `overtime.${index}.${name}`, label: t(`band.${name}`) }) as const;
  return (
    <>
      <DaysField
        {...bind('days')}
        options={bandDays.map((value) => ({ value, label: upperFirst(nameOf(`days.${value}`)) }))}
      />
      <Grid minColumnWidth={220}>
        <NumberField {...bind('percent')} inputMode="decimal" unit="%" />
        <SelectField
          {...bind('to')}
          options={overtimeDestinations.map((value) => ({ value, label: t(`to.${value}`) }))}
        />
        <DurationField {...bind('afterMin')} />
        <SelectField
          {...bind('per')}
          options={bandPeriods.map((value) => ({ value, label: t(`per.${value}`) }))}
        />
      </Grid>
      {(band.to === 'bank' || band.bankFactor !== undefined) && (
        <FactorInput band={band} index={index} />
      )}
    </>
  );
}

interface Props extends BandProps {
  isOwn: boolean;
  isNew: boolean;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function BandClause({ band, index, isOwn, isNew, onMoveUp, onRemove }: Props) {
  const t = useTexts(ruleTexts);
  const sentenceOf = useBandSentence();
  const toggle = useOpenOnError(Boolean(useRulesForm().formState.errors.overtime?.[index]), isNew);
  return (
    <Stack gap={8} role="group" aria-label={t('band', { number: index + 1 })}>
      <Sentence
        {...toggle}
        source={isOwn ? 'own' : undefined}
        text={overtimeBand.safeParse(band).success ? sentenceOf(band) : t('unfinished')}
      />
      {toggle.open && (
        <>
          <BandFields band={band} index={index} />
          <Row wrap justify="flex-end" gap={0}>
            {index > 0 && (
              <Button mode="text" icon={arrowUp} label={t('moveUp')} onPress={onMoveUp} />
            )}
            <Button mode="text" tone="danger" icon={trash} label={t('remove')} onPress={onRemove} />
          </Row>
        </>
      )}
    </Stack>
  );
}
