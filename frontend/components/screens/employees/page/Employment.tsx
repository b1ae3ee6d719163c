import { employeeEndpoints, type Employee } from '@prumo/core/contracts/employees/employees';
import * as field from '@prumo/core/contracts/fields';
import { useState } from 'react';
import * as z from 'zod';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { usePreview } from '../../../../hooks/previews/usePreview';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../../hooks/useFormat';
import { useMember } from '../../../../hooks/useMember';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { branchTexts } from '../../../../locales/branches/branches';
import { commonTexts } from '../../../../locales/common';
import { employeeTexts } from '../../../../locales/employees/employees';
import { personPageTexts } from '../../../../locales/employees/page';
import { screenTitles } from '../../../../locales/screen-titles';
import { notify } from '../../../../stores/notices';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { DateField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';
import { Row } from '../../../layouts/Stack';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';
import { Dialog } from '../../../modals/Dialog';
import { EffectOnHours } from '../../../previews/EffectPreview';
import { TransferDialog } from '../../branches/TransferDialog';
import { UndoTransferDialog } from '../../branches/UndoTransferDialog';

const lastDay = z.object({ terminatedOn: field.date });

interface DialogProps {
  /** As they were when the dialog opened. */
  person: Employee;
  onClose: () => void;
}

/** What the days that come in or drop out do to the hours, if they do anything. */
function Effect({ id, body }: { id: string; body: { active: boolean; terminatedOn?: string } }) {
  const { data } = usePreview(employeeEndpoints.update, { params: { id }, body });
  return data?.effect.people.length ? <EffectOnHours effect={data.effect} /> : null;
}

function LastDayDialog({ person: { id, name, terminatedOn }, onClose }: DialogProps) {
  const t = useTexts(employeeTexts);
  const page = useTexts(personPageTexts);
  const common = useTexts(commonTexts);
  const screens = useScreens();
  const today = useCurrentDate();
  const update = useApiMutation(employeeEndpoints.update);
  const form = useSchemaForm({
    schema: lastDay,
    defaultValues: { terminatedOn: terminatedOn ?? today },
    async onSubmit(values) {
      await update.mutateAsync({ params: { id }, body: { active: false, ...values } });
      onClose();
      if (terminatedOn) notify(page('lastDayCorrected'));
      else screens.navigate('FinalStatement', { id });
    },
  });
  const { data: typed } = lastDay.safeParse(form.watch());
  const isSame = typed?.terminatedOn === terminatedOn;
  return (
    <Dialog
      title={terminatedOn ? page('correctLastDay') : t('leaveTitle', { name })}
      onClose={onClose}
      failure={form.failure}
      action={{
        ...(terminatedOn ? { label: common('save') } : { label: t('leave'), tone: 'danger' }),
        busy: form.busy,
        disabled: isSame,
        onPress: form.submit,
      }}
    >
      <Text variant="bodyLarge">{t('leaveText')}</Text>
      <DateField form={form} name="terminatedOn" label={t('lastDay')} hint={t('lastDayHint')} />
      {typed && !isSame && <Effect id={id} body={{ active: false, ...typed }} />}
    </Dialog>
  );
}

/** Asks first, because taken for a rehire it would make every day in between an absence. */
function UndoDialog({ person: { id, name }, onClose }: DialogProps) {
  const t = useTexts(employeeTexts);
  const update = useApiMutation(employeeEndpoints.update);
  const body = { active: true };
  return (
    <ConfirmDialog
      title={t('undoLeaveTitle', { name })}
      text={t('undoLeaveText')}
      confirmLabel={t('undoLeave')}
      onConfirm={() => update.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <Effect id={id} body={body} />
    </ConfirmDialog>
  );
}

export function Employment({ person }: { person: Employee }) {
  const t = useTexts(employeeTexts);
  const page = useTexts(personPageTexts);
  const titleOf = useTexts(screenTitles);
  const format = useFormat();
  const screens = useScreens();
  const [asked, setAsked] = useState<{ Question: typeof UndoDialog; person: Employee }>();
  const asking = (Question: typeof UndoDialog) => () => setAsked({ Question, person });
  const { id, terminatedOn, employed, transferredTo } = person;
  const branches = useTexts(branchTexts);
  const hasBranches = useMember().profile.companies.length > 1;
  return (
    <FormSection legend={page('employment')}>
      <Text>
        {terminatedOn
          ? page(employed ? 'employment.notice' : 'employment.ended', {
              date: format.date(terminatedOn),
            })
          : page('employment.open')}
      </Text>
      {transferredTo && (
        <Text>
          {branches('goneTo', { name: transferredTo.name, date: format.date(transferredTo.date) })}
        </Text>
      )}
      <Row wrap>
        {hasBranches && !terminatedOn && (
          <Button mode="tonal" label={branches('transfer')} onPress={asking(TransferDialog)} />
        )}
        {transferredTo ? (
          <Button mode="outlined" label={branches('undo')} onPress={asking(UndoTransferDialog)} />
        ) : terminatedOn ? (
          <>
            <Button
              mode="tonal"
              label={titleOf('FinalStatement')}
              onPress={() => screens.navigate('FinalStatement', { id })}
            />
            <Button mode="text" label={page('correctLastDay')} onPress={asking(LastDayDialog)} />
            <Button mode="text" tone="danger" label={t('undoLeave')} onPress={asking(UndoDialog)} />
          </>
        ) : (
          <Button
            mode="outlined"
            tone="danger"
            label={t('leave')}
            onPress={asking(LastDayDialog)}
          />
        )}
      </Row>
      {asked && <asked.Question person={asked.person} onClose={() => setAsked(undefined)} />}
    </FormSection>
  );
}
