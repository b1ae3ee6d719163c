import { nightExtensions, restLosses } from '@prumo/core/rules/agreements/parameters';
import type { ComponentProps } from 'react';
import { useTexts } from '../../../../hooks/useTexts';
import { ruleTexts } from '../../../../locales/agreements/rules';
import { changeFieldTexts } from '../../../../locales/change-log/change-fields';
import { asField } from '../../../forms/asField';
import { NumberField, SelectField, SwitchField, TextField } from '../../../forms/fields';
import { DateInput } from '../../../inputs/DateInput';
import { DurationInput } from '../../../inputs/DurationInput';
import type { ClauseRule } from './clauses';
import { useRulesForm } from './rules-context';

export const DurationField = asField(DurationInput);

type DateProps = Omit<ComponentProps<typeof DateInput>, 'onChange'>;

const NullableDateField = asField(
  ({ onChange, ...props }: DateProps & { onChange: (date: string | null) => void }) => (
    <DateInput {...props} optional onChange={(date) => onChange(date || null)} />
  ),
);

export function RuleField({ name }: { name: ClauseRule }) {
  const t = useTexts(ruleTexts);
  const nameOf = useTexts(changeFieldTexts);
  const bound = { form: useRulesForm(), name, label: t(name) };
  switch (name) {
    case 'toleranceMin':
    case 'dailyToleranceMin':
    case 'minBreakMin':
    case 'maxBreakMin':
    case 'paidPauseMin':
      return <NumberField {...bound} unit={t('minutes')} />;
    case 'bankExpiryMonths':
      return <NumberField {...bound} unit={t('months')} hint={t(`hint.${name}`)} />;
    case 'bankExpiryDays':
      return <NumberField {...bound} optional hint={t(`hint.${name}`)} />;
    case 'bankCycleStart':
      return <NullableDateField {...bound} hint={t(`hint.${name}`)} />;
    case 'bankFactor':
      return <NumberField {...bound} inputMode="decimal" unit="×" />;
    case 'bankCapMin':
      return <DurationField {...bound} optional />;
    case 'maxSundaysInARow':
      return <NumberField {...bound} hint={t(`hint.${name}`)} />;
    case 'nightStart':
    case 'nightEnd':
      return <TextField {...bound} mask="time" />;
    case 'nightRunsOn':
      return (
        <SelectField
          {...bound}
          options={nightExtensions.map((value) => ({ value, label: nameOf(`${name}.${value}`) }))}
        />
      );
    case 'restLostBy':
      return (
        <SelectField
          {...bound}
          options={restLosses.map((value) => ({ value, label: nameOf(`${name}.${value}`) }))}
        />
      );
    case 'photoRequired':
    case 'geofenceRequired':
      return <SwitchField {...bound} hint={t(`hint.${name}`)} />;
    default:
      return <SwitchField {...bound} />;
  }
}
