import { agreementEndpoints, type Agreement } from '@prumo/core/contracts/agreements/agreements';
import { getParameters } from '@prumo/core/contracts/agreements/parameters';
import { draftOf, ownRulesOf } from '@prumo/core/rules/agreements/drafts';
import type { WorkParameters } from '@prumo/core/rules/agreements/parameters';
import {
  agreementPresetIds,
  agreementPresets,
  type AgreementPresetId,
} from '@prumo/core/rules/agreements/presets';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useAgreementForm, type AgreementForm } from '../../../hooks/agreements/useAgreementForm';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useOpened, type Opened } from '../../../hooks/api/useOpened';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { agreementTexts } from '../../../locales/agreements/agreements';
import { useLanguage } from '../../../stores/preferences';
import { Select } from '../../choices/Select';
import { Button } from '../../common/Button';
import { ActiveToggle } from '../../forms/ActiveToggle';
import { TextField } from '../../forms/fields';
import { InactiveNotice, OpenedRecord } from '../../forms/RecordEditor';
import { Explained } from '../../layouts/Explained';
import { Loaded } from '../../layouts/States';
import { EffectDialog } from '../../previews/EffectDialog';
import { RecordTimeline } from '../../timelines/RecordTimeline';
import { EffectiveDateField } from '../schedules/shifts/DatedChange';
import { RulesPage } from './rules/RulesPage';

function PresetChoice({ form, defaults }: { form: AgreementForm; defaults: WorkParameters }) {
  const t = useTexts(agreementTexts);
  const language = useLanguage();
  const [chosen, setChosen] = useState<AgreementPresetId | 'none'>('none');
  return (
    <Select
      label={t('preset')}
      value={chosen}
      options={(['none', ...agreementPresetIds] as const).map((value) => ({
        value,
        label: value === 'none' ? t('noPreset') : agreementPresets[value].name[language],
        description: t(`preset.${value}`),
      }))}
      onChange={(id) => {
        setChosen(id);
        const draft = draftOf(id === 'none' ? {} : agreementPresets[id].rules, defaults);
        form.reset({ ...form.getValues(), ...draft }, { keepDefaultValues: true });
      }}
    />
  );
}

function Coverage({ agreement: { id, headcount } }: { agreement: Agreement }) {
  const t = useTexts(agreementTexts);
  const screens = useScreens();
  return (
    <Explained text={t('covers', { count: headcount })}>
      <Button
        mode="outlined"
        label={t('choosePeople')}
        onPress={() => screens.navigate('Employees')}
      />
      {headcount > 0 && (
        <Button
          mode="outlined"
          label={t('backPay')}
          onPress={() => screens.navigate('Differences', { agreementId: id })}
        />
      )}
    </Explained>
  );
}

function AgreementFields(props: {
  opened: Opened<Agreement | undefined>;
  parameters: WorkParameters;
}) {
  const t = useTexts(agreementTexts);
  // The form tells an own rule from an inherited one by these, so they must not move under it.
  const [defaults] = useState(props.parameters);
  const { form, question } = useAgreementForm(props.opened, defaults);
  const update = useApiMutation(agreementEndpoints.update);
  const { record } = props.opened;
  const typed = form.watch();
  const head = (
    <>
      <InactiveNotice record={record} />
      {record && <RecordTimeline of="agreement" id={record.id} />}
      <TextField form={form} name="name" label={t('name')} />
      {record ? <Coverage agreement={record} /> : <PresetChoice form={form} defaults={defaults} />}
    </>
  );
  const statusAction = record && (
    <ActiveToggle
      active={record.active}
      setActive={(active) => update.mutateAsync({ params: { id: record.id }, body: { active } })}
    />
  );
  return (
    <FormProvider {...form}>
      <RulesPage
        form={form}
        rules={typed}
        inheritance={{ defaults, own: ownRulesOf(typed, defaults) }}
        head={head}
        secondary={statusAction}
      >
        {record && <EffectiveDateField form={form} hint={t('datedHint')} />}
      </RulesPage>
      <EffectDialog question={question} />
    </FormProvider>
  );
}

export function AgreementEditor() {
  const t = useTexts(agreementTexts);
  const parameters = useOpened(getParameters, {});
  return (
    <OpenedRecord endpoint={agreementEndpoints.get} newTitle={t('add')}>
      {(opened) => (
        <Loaded query={parameters}>
          {({ record }) => <AgreementFields opened={opened} parameters={record} />}
        </Loaded>
      )}
    </OpenedRecord>
  );
}
