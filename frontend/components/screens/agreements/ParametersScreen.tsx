import { getParameters, type CompanyParameters } from '@prumo/core/contracts/agreements/parameters';
import { defaultParameters, restLosses } from '@prumo/core/rules/agreements/parameters';
import { useOpened, type Opened } from '../../../hooks/api/useOpened';
import { useParametersForm } from '../../../hooks/agreements/useParametersForm';
import { useTexts } from '../../../hooks/useTexts';
import { parameterTexts } from '../../../locales/agreements/parameters';
import { changeFieldTexts } from '../../../locales/change-log/change-fields';
import { Callout } from '../../common/Callout';
import { NumberField, SelectField, SwitchField } from '../../forms/fields';
import { FormPage } from '../../forms/FormPage';
import { FormSection } from '../../layouts/FormSection';
import { Grid } from '../../layouts/Grid';
import { Loaded } from '../../layouts/States';
import { EffectiveDateField, ScheduledChange } from '../schedules/shifts/DatedChange';

type ParameterName = Extract<keyof CompanyParameters, Parameters<typeof parameterTexts.t>[0]>;

function ParametersForm({ opened }: { opened: Opened<CompanyParameters> }) {
  const t = useTexts(parameterTexts);
  const nameOf = useTexts(changeFieldTexts);
  const form = useParametersForm(opened);
  const typed = form.watch();
  const bind = (name: ParameterName) => ({ form, name, label: t(name), hint: t(`hint.${name}`) });
  const beyondTolerance =
    typed.toleranceMin > defaultParameters.toleranceMin ||
    typed.dailyToleranceMin > defaultParameters.dailyToleranceMin;

  return (
    <FormPage form={form} intro={t('intro')}>
      <ScheduledChange date={opened.record.nextChangeOn} />
      <FormSection legend={t('tolerance')}>
        <Grid>
          <NumberField {...bind('toleranceMin')} unit={t('minutes')} />
          <NumberField {...bind('dailyToleranceMin')} unit={t('minutes')} />
        </Grid>
        {beyondTolerance && <Callout tone="warning" text={t('beyondTolerance')} />}
      </FormSection>
      <FormSection legend={t('bank')}>
        <SwitchField {...bind('bankEnabled')} />
        <NumberField {...bind('bankExpiryMonths')} unit={t('months')} />
      </FormSection>
      <FormSection legend={t('weeklyRest')}>
        <SelectField
          {...bind('restLostBy')}
          options={restLosses.map((value) => ({ value, label: nameOf(`restLostBy.${value}`) }))}
        />
      </FormSection>
      <FormSection legend={t('punching')}>
        <SwitchField {...bind('photoRequired')} />
        <SwitchField {...bind('geofenceRequired')} />
      </FormSection>
      <EffectiveDateField form={form} hint={t('datedHint')} />
      <FormSection legend={t('keeping')}>
        <Grid>
          <NumberField {...bind('closingDay')} />
          <NumberField {...bind('retentionMonths')} unit={t('months')} />
        </Grid>
        {typed.retentionMonths ? (
          <Callout tone="warning" text={t('erasure', { count: typed.retentionMonths })} />
        ) : null}
      </FormSection>
    </FormPage>
  );
}

export function ParametersScreen() {
  const query = useOpened(getParameters, {});
  return <Loaded query={query}>{(opened) => <ParametersForm opened={opened} />}</Loaded>;
}
