import * as field from '@prumo/core/contracts/fields';
import { employeeEndpoints, type Employee } from '@prumo/core/contracts/employees/employees';
import { useState } from 'react';
import * as z from 'zod';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { employeeTexts } from '../../../locales/employees/employees';
import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { DateField } from '../../forms/fields';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { Dialog } from '../../modals/Dialog';

const lastDay = z.object({ terminatedOn: field.date });

interface DialogProps {
  person: Employee;
  onClose: () => void;
}

function LeaveDialog({ person, onClose }: DialogProps) {
  const t = useTexts(employeeTexts);
  const screens = useScreens();
  const update = useApiMutation(employeeEndpoints.update);
  const { id, name } = person;
  const form = useSchemaForm({
    schema: lastDay,
    defaultValues: { terminatedOn: useCurrentDate() },
    async onSubmit({ terminatedOn }) {
      await update.mutateAsync({ params: { id }, body: { active: false, terminatedOn } });
      onClose();
      screens.navigate('FinalStatement', { id });
    },
  });
  return (
    <Dialog
      title={t('leaveTitle', { name })}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('leave'), tone: 'danger', busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">{t('leaveText')}</Text>
      <DateField form={form} name="terminatedOn" label={t('lastDay')} hint={t('lastDayHint')} />
    </Dialog>
  );
}

/** Asks first, because taken for a rehire it would make every day in between an absence. */
function UndoDialog({ person, onClose }: DialogProps) {
  const t = useTexts(employeeTexts);
  const update = useApiMutation(employeeEndpoints.update);
  const { id, name } = person;
  return (
    <ConfirmDialog
      title={t('undoLeaveTitle', { name })}
      text={t('undoLeaveText')}
      confirmLabel={t('undoLeave')}
      onConfirm={() => update.mutateAsync({ params: { id }, body: { active: true } })}
      onClose={onClose}
    />
  );
}

export function LeaveButton({ person }: { person: Employee }) {
  const t = useTexts(employeeTexts);
  const [open, setOpen] = useState(false);
  const Question = person.active ? LeaveDialog : UndoDialog;
  const label = t(person.active ? 'leave' : 'undoLeave');
  return (
    <>
      <Button mode="text" tone="danger" label={label} onPress={() => setOpen(true)} />
      {open && <Question person={person} onClose={() => setOpen(false)} />}
    </>
  );
}
