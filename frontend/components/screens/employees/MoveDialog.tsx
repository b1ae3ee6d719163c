import { moveManyEmployees } from '@prumo/core/contracts/employees/batches';
import { useHasAgreements } from '../../../hooks/agreements/useHasAgreements';
import { useCheckedMutation } from '../../../hooks/previews/useCheckedMutation';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { changeFieldTexts } from '../../../locales/change-log/change-fields';
import { commonTexts } from '../../../locales/common';
import { batchTexts } from '../../../locales/employees/batches';
import { employeeTexts } from '../../../locales/employees/employees';
import { notify } from '../../../stores/notices';
import { RecordSelect } from '../../choices/RecordSelect';
import { Switch } from '../../choices/Toggles';
import { Text } from '../../common/Text';
import { DateField, RecordField } from '../../forms/fields';
import { Dialog } from '../../modals/Dialog';
import { BackDatingReason } from '../../timelines/BackDatingReason';
import { EffectDialog } from '../../previews/EffectDialog';
import { lateAssignment } from './employee-form';

interface Props {
  employeeIds: string[];
  onClose: () => void;
  onMoved: () => void;
}

type AgreementId = string | null | undefined;

/** Undefined keeps each person's own, and null is the company's parameters. */
function AgreementChoice({
  value,
  onChange,
}: {
  value: AgreementId;
  onChange: (id: AgreementId) => void;
}) {
  const t = useTexts(batchTexts);
  const nameOf = useTexts(changeFieldTexts);
  if (!useHasAgreements()) return null;
  return (
    <>
      <Switch
        label={t('changeAgreement')}
        value={value !== undefined}
        onChange={(on) => onChange(on ? null : undefined)}
      />
      {value !== undefined && (
        <RecordSelect
          kind="agreement"
          label={nameOf('field.agreementName')}
          noneLabel={nameOf('agreementName.null')}
          value={value}
          onChange={(id) => onChange(id || null)}
        />
      )}
    </>
  );
}

export function MoveDialog({ employeeIds, onClose, onMoved }: Props) {
  const t = useTexts(batchTexts);
  const common = useTexts(commonTexts);
  const words = useTexts(employeeTexts);
  const move = useCheckedMutation(moveManyEmployees);
  const form = useSchemaForm({
    schema: moveManyEmployees.body,
    defaultValues: { employeeIds, teamId: '', shiftId: '', effectiveFrom: useCurrentDate() },
    async onSubmit(body) {
      const saved = await move.save({ body }, lateAssignment(body, employeeIds));
      if (!saved) return;
      onMoved();
      notify(t('moved', { count: saved.moved }));
    },
  });
  const { teamId, shiftId, agreementId } = form.watch();
  return (
    <Dialog
      title={t('moveTitle', { count: employeeIds.length })}
      onClose={onClose}
      failure={form.failure}
      action={{
        label: t('move'),
        busy: form.busy,
        disabled: !teamId && !shiftId && agreementId === undefined,
        onPress: form.submit,
      }}
    >
      <Text tone="neutral">{t('moveText')}</Text>
      <RecordField
        form={form}
        name="teamId"
        kind="team"
        label={common('team')}
        noneLabel={t('keep')}
      />
      <RecordField
        form={form}
        name="shiftId"
        kind="shift"
        label={common('shift')}
        noneLabel={t('keep')}
      />
      <AgreementChoice value={agreementId} onChange={(id) => form.setValue('agreementId', id)} />
      <DateField
        form={form}
        name="effectiveFrom"
        label={words('effectiveFrom')}
        hint={words('effectiveFromHint')}
      />
      <BackDatingReason
        form={form}
        from={form.watch('shiftId') ? form.watch('effectiveFrom') : undefined}
      />
      <EffectDialog question={move.question} />
    </Dialog>
  );
}
