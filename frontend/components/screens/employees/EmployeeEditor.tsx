import plus from '@iconify-icons/mdi/plus';
import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { regimes, sexes } from '@prumo/core/rules/employees/person';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useHasAgreements } from '../../../hooks/agreements/useHasAgreements';
import { useSites } from '../../../hooks/sites/useSites';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { changeFieldTexts } from '../../../locales/change-log/change-fields';
import { commonTexts } from '../../../locales/common';
import { employeeTexts } from '../../../locales/employees/employees';
import { siteTexts } from '../../../locales/sites/sites';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { DateField, RecordField, RecordsField, SelectField, TextField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { FormSection } from '../../layouts/FormSection';
import { Grid } from '../../layouts/Grid';
import { BackDatingReason } from '../../timelines/BackDatingReason';
import { BadgeSection } from './badges/BadgeSection';
import { AccessSection } from './AccessSection';
import { employeeSchema, formValuesOf, lateAssignment, type SectionProps } from './employee-form';
import { StartingWeekField } from './StartingWeekField';

type Props = SectionProps & { inFull: boolean };

function Identity({ form, inFull, onShowAll }: Props & { onShowAll: () => void }) {
  const t = useTexts(employeeTexts);
  const nameOf = useTexts(changeFieldTexts);
  return (
    <FormSection legend={t('identity')}>
      <TextField form={form} name="name" label={t('name')} autoCapitalize="words" />
      <Grid minColumnWidth={210}>
        <TextField form={form} name="cpf" label={t('cpf')} mask="cpf" />
        <TextField form={form} name="registration" label={t('registration')} autoCorrect={false} />
        <TextField form={form} name="pis" label={t('pis')} mask="pis" optional />
      </Grid>
      {inFull ? (
        <Grid>
          <DateField
            form={form}
            name="birthDate"
            label={nameOf('field.birthDate')}
            hint={t('birthDateHint')}
            optional
          />
          <SelectField
            form={form}
            name="sex"
            label={nameOf('field.sex')}
            hint={t('sexHint')}
            optional
            options={[
              { value: '', label: t('notGiven') },
              ...sexes.map((value) => ({ value, label: nameOf(`sex.${value}`) })),
            ]}
          />
        </Grid>
      ) : (
        <Button
          mode="text"
          icon={plus}
          label={t('showAll')}
          onPress={onShowAll}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </FormSection>
  );
}

const dated = ['shiftId', 'regime', 'startingWeek', 'teamId', 'agreementId', 'siteIds'] as const;

function Work({ form, person, inFull }: Props) {
  const t = useTexts(employeeTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const nameOf = useTexts(changeFieldTexts);
  const tSites = useTexts(siteTexts);
  const hasSites = useSites().length > 0;
  const hasAgreements = useHasAgreements();
  const typed = useWatch({ control: form.control, name: dated });
  const [shiftId, regime, startingWeek] = typed;
  const from = useWatch({ control: form.control, name: 'effectiveFrom' });
  const changesShift =
    person && ((shiftId || null) !== person.shiftId || startingWeek !== person.startingWeek);
  const isMoving =
    person && dated.some((name, index) => !isEqual(typed[index] || null, person[name]));
  return (
    <FormSection legend={t('work')}>
      <Callout
        text={person?.nextMoveOn && t('nextMove', { date: format.date(person.nextMoveOn) })}
      />
      <Grid minColumnWidth={210}>
        <RecordField form={form} name="teamId" kind="team" label={common('team')} />
        <RecordField
          form={form}
          name="shiftId"
          kind="shift"
          label={common('shift')}
          noneLabel={t('noShift')}
          hint={shiftId ? undefined : t('shiftHint')}
        />
        <RecordField
          form={form}
          name="positionId"
          kind="position"
          label={common('position')}
          noneLabel={common('none')}
        />
        {inFull && (
          <SelectField
            form={form}
            name="regime"
            label={nameOf('field.regime')}
            hint={regime === 'standard' ? undefined : t('regimeHint')}
            options={regimes.map((value) => ({ value, label: nameOf(`regime.${value}`) }))}
          />
        )}
        {hasAgreements && (
          <RecordField
            form={form}
            name="agreementId"
            kind="agreement"
            label={nameOf('field.agreementName')}
            noneLabel={nameOf('agreementName.null')}
          />
        )}
      </Grid>
      <StartingWeekField form={form} />
      {hasSites && (
        <RecordsField
          form={form}
          name="siteIds"
          kind="site"
          optional
          label={tSites('own')}
          hint={tSites('ownHint')}
        />
      )}
      {isMoving && (
        <DateField
          form={form}
          name="effectiveFrom"
          label={t('effectiveFrom')}
          hint={t('effectiveFromHint')}
        />
      )}
      <BackDatingReason form={form} from={changesShift ? from : undefined} />
      <Grid>
        <DateField form={form} name="hiredOn" label={t('hiredOn')} />
        <DateField
          form={form}
          name="trackedFrom"
          label={t('trackedFrom')}
          hint={t('trackedFromHint')}
          optional
        />
      </Grid>
    </FormSection>
  );
}

/** The facts that only some warnings need stay out of the way until someone asks for them. */
function EmployeeFields(props: SectionProps) {
  const { form, person } = props;
  const [inFull, setInFull] = useState(
    Boolean(person && (person.birthDate ?? person.sex ?? person.regime !== 'standard')),
  );
  return (
    <>
      <Identity {...props} inFull={inFull} onShowAll={() => setInFull(true)} />
      <Work {...props} inFull={inFull} />
      <AccessSection {...props} />
      <BadgeSection form={form} employee={person} />
    </>
  );
}

export function EmployeeEditor() {
  const t = useTexts(employeeTexts);
  const today = useCurrentDate();
  return (
    <RecordEditor
      endpoints={employeeEndpoints}
      schema={employeeSchema}
      newTitle={t('add')}
      valuesOf={(person) => formValuesOf(person, today)}
      changesHours={dated}
      lateRulesOf={(changes, id) => lateAssignment(changes, [id])}
      deactivatedElsewhere
    >
      {(form, person) => <EmployeeFields form={form} person={person} />}
    </RecordEditor>
  );
}
