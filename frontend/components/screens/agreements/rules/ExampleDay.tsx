import { workParameters } from '@prumo/core/contracts/agreements/parameters';
import { dayTimesFields, dayTimesOf } from '@prumo/core/contracts/schedules/shifts';
import {
  exampleNames,
  examples,
  settleExample,
  type ExampleName,
} from '@prumo/core/rules/agreements/example-day';
import { agreementFaults, parameterFaults } from '@prumo/core/rules/agreements/faults';
import { dayFaults } from '@prumo/core/rules/schedules/shift-checks';
import { formatDayTimes } from '@prumo/core/rules/schedules/shift-text';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { agreementTexts } from '../../../../locales/agreements/agreements';
import { dayTexts } from '../../../../locales/hours/days';
import { Select } from '../../../choices/Select';
import { Callout } from '../../../common/Callout';
import { LabelledValue } from '../../../common/Fact';
import { useErrorText } from '../../../forms/asField';
import { toneOfBalance } from '../../../hours/Balance';
import { FormSection } from '../../../layouts/FormSection';
import { Stack } from '../../../layouts/Stack';
import { DestinationStep } from '../../hours/day/DestinationStep';
import { StepTotal } from '../../hours/day/Step';
import { DayTimesFields } from '../../schedules/shifts/DayTimesFields';
import type { RulesProps } from './rules-context';

function Outcome({
  name,
  times,
  rules,
  inheritance,
}: RulesProps & { name: ExampleName; times: string[] }) {
  const t = useTexts(dayTexts);
  const agreementName = useTexts(agreementTexts)('example.draft');
  const [fault] = inheritance
    ? agreementFaults(inheritance.own, inheritance.defaults)
    : parameterFaults(rules);
  const faultText = useErrorText(fault && { message: fault.code });
  const day =
    !fault && settleExample(name, times, inheritance?.defaults ?? rules, inheritance?.own);
  if (!day) return <Callout tone="warning" text={faultText} />;
  return (
    <>
      <Stack gap={4}>
        <LabelledValue label={t('worked')} value={formatDuration(day.workedMin)} />
        <LabelledValue label={t('expected')} value={formatDuration(day.expectedMin)} />
        <StepTotal
          label={t('balance')}
          value={formatBalance(day.balanceMin)}
          tone={toneOfBalance(day.balanceMin)}
        />
      </Stack>
      {/* An example has no date of its own, so neither has its credit's expiry. */}
      <DestinationStep day={{ ...day, agreementName, bankExpiresOn: null }} />
    </>
  );
}

/** A day to play with, settled by the real engine under the rules as they are typed. */
export function ExampleDay(props: RulesProps) {
  const t = useTexts(agreementTexts);
  const [name, setName] = useState<ExampleName>('overtime');
  const form = useSchemaForm({
    schema: dayTimesFields,
    defaultValues: examples[name].worked,
    onSubmit: () => Promise.resolve(),
  });
  const { data: typed } = dayTimesFields.safeParse(form.watch());
  const isReady =
    typed &&
    dayFaults(dayTimesOf(typed)).length === 0 &&
    workParameters.safeParse(props.rules).success;
  return (
    <Stack role="region" aria-label={t('example')}>
      <FormSection legend={t('example')}>
        <Select
          label={t('example.kind')}
          hint={t('example.plan', { times: formatDayTimes(examples[name].plan) })}
          value={name}
          options={exampleNames.map((value) => ({ value, label: t(`example.${value}`) }))}
          onChange={(chosen) => {
            setName(chosen);
            form.reset(examples[chosen].worked);
          }}
        />
        <DayTimesFields form={form} dayName={t('example')} />
        {isReady ? (
          <Outcome
            {...props}
            name={name}
            times={compact([typed.start, typed.breakStart, typed.breakEnd, typed.end])}
          />
        ) : (
          <Callout tone="neutral" text={t('example.pending')} />
        )}
      </FormSection>
    </Stack>
  );
}
