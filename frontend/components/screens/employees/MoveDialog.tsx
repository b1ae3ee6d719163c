import { moveManyEmployees } from '@prumo/core/contracts/employees/batches';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { batchTexts } from '../../../locales/employees/batches';
import { employeeTexts } from '../../../locales/employees/employees';
import { notify } from '../../../stores/notices';
import { Text } from '../../common/Text';
import { DateField, RecordField } from '../../forms/fields';
import { Dialog } from '../../modals/Dialog';

interface Props {
  employeeIds: string[];
  onClose: () => void;
  onMoved: () => void;
}

export function MoveDialog({ employeeIds, onClose, onMoved }: Props) {
  const t = useTexts(batchTexts);
  const common = useTexts(commonTexts);
  const words = useTexts(employeeTexts);
  const move = useApiMutation(moveManyEmployees);
  const form = useSchemaForm({
    schema: moveManyEmployees.body,
    defaultValues: { employeeIds, teamId: '', shiftId: '', effectiveFrom: useCurrentDate() },
    async onSubmit(body) {
      const { moved } = await move.mutateAsync({ body });
      onMoved();
      notify(t('moved', { count: moved }));
    },
  });
  const chosen = useWatch({ control: form.control, name: ['teamId', 'shiftId'] });
  return (
    <Dialog
      title={t('moveTitle', { count: employeeIds.length })}
      onClose={onClose}
      failure={form.failure}
      action={{
        label: t('move'),
        busy: form.busy,
        disabled: !chosen.some(Boolean),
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
      <DateField
        form={form}
        name="effectiveFrom"
        label={words('effectiveFrom')}
        hint={words('effectiveFromHint')}
      />
    </Dialog>
  );
}
