import { employeeEndpoints, type Employee } from '@prumo/core/contracts/employees';
import * as field from '@prumo/core/contracts/fields';
import { useState } from 'react';
import * as z from 'zod';
import { useApiMutation } from '../../../hooks/useApi';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { useTodayDate } from '../../../hooks/useTodayDate';
import { employeeTexts } from '../../../locales/employees';
import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { DateField } from '../../forms/fields';
import { Dialog } from '../../modals/Dialog';

const lastDay = z.object({ terminatedOn: field.date });

function LeaveDialog({ person, onClose }: { person: Employee; onClose: () => void }) {
  const t = useTexts(employeeTexts);
  const screens = useScreens();
  const update = useApiMutation(employeeEndpoints.update);
  const { id, name } = person;
  const form = useSchemaForm({
    schema: lastDay,
    defaultValues: { terminatedOn: useTodayDate() },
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

export function LeaveButton({ person }: { person: Employee }) {
  const t = useTexts(employeeTexts);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button mode="text" tone="danger" label={t('leave')} onPress={() => setOpen(true)} />
      {open && <LeaveDialog person={person} onClose={() => setOpen(false)} />}
    </>
  );
}
