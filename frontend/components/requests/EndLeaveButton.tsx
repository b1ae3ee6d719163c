import { endLeave, type HoursRequest } from '@prumo/core/contracts/requests/requests';
import { addDays, isWithin } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { useApiMutation } from '../../hooks/api/useApi';
import { usePreview } from '../../hooks/previews/usePreview';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTexts } from '../../hooks/useTexts';
import { requestTexts } from '../../locales/requests/requests';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { DateField } from '../forms/fields';
import { Dialog } from '../modals/Dialog';
import { EffectPreview } from '../previews/EffectPreview';

function EndLeaveDialog({ request, onClose }: { request: HoursRequest; onClose: () => void }) {
  const t = useTexts(requestTexts);
  const format = useFormat();
  const yesterday = addDays(useCurrentDate(), -1);
  const isUnderWay = isWithin(yesterday, { from: request.date, to: addDays(request.endDate, -1) });
  const params = { id: request.id };
  const { mutateAsync, isIdle, variables } = useApiMutation(endLeave);
  const form = useSchemaForm({
    schema: endLeave.body,
    defaultValues: { endDate: isUnderWay ? yesterday : '' },
    async onSubmit(body) {
      await mutateAsync({ params, body });
      notify(t('ended', { date: format.date(body.endDate) }));
      onClose();
    },
  });
  const body = endLeave.body.safeParse(form.watch()).data;
  // Once a date has been sent, the answer speaks for it: a preview would find the leave ended already.
  const untried = isIdle || variables?.body.endDate !== body?.endDate ? body : undefined;
  const preview = usePreview(endLeave, untried && { params, body: untried });
  return (
    <Dialog
      title={t('endTitle')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('endConfirm'), busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">
        {t('endText', { name: request.employeeName, date: format.date(request.endDate) })}
      </Text>
      <DateField form={form} name="endDate" label={t('newLastDay')} />
      {untried && <EffectPreview preview={preview} />}
    </Dialog>
  );
}

export function EndLeaveButton({ request }: { request: HoursRequest }) {
  const t = useTexts(requestTexts);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {request.endDate > request.date && (
        <Button mode="text" label={t('endEarly')} onPress={() => setAsking(true)} />
      )}
      {asking && <EndLeaveDialog request={request} onClose={() => setAsking(false)} />}
    </>
  );
}
