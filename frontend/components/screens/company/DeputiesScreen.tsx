import accountSwitch from '@iconify-icons/mdi/account-switch-outline';
import {
  listDeputies,
  nameDeputy,
  removeDeputy,
  type Deputy,
} from '@prumo/core/contracts/company/deputies';
import { rangeText } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { useApiList, useApiMutation } from '../../../hooks/api/useApi';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { deputyTexts } from '../../../locales/company/deputies';
import { notify } from '../../../stores/notices';
import { Button } from '../../common/Button';
import { Tag } from '../../common/Tag';
import { DateField, RecordField } from '../../forms/fields';
import { PageHead } from '../../layouts/Page';
import { PageMessage } from '../../layouts/States';
import { AddButton } from '../../lists/AddButton';
import { PagedList } from '../../lists/PagedList';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { Dialog } from '../../modals/Dialog';
import { Entry } from './Entry';

function DeputyDialog({ onClose }: { onClose: () => void }) {
  const t = useTexts(deputyTexts);
  const { employeeId, role } = useMember();
  const name = useApiMutation(nameDeputy);
  const form = useSchemaForm({
    schema: nameDeputy.body,
    defaultValues: { managerId: employeeId ?? '', deputyId: '', from: useCurrentDate(), to: '' },
    async onSubmit(body) {
      await name.mutateAsync({ body });
      onClose();
      notify(t('named'));
    },
  });
  return (
    <Dialog
      title={t('add')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('name'), busy: form.busy, onPress: form.submit }}
    >
      {role === 'admin' && (
        <RecordField form={form} name="managerId" kind="employee" leaders label={t('manager')} />
      )}
      <RecordField
        form={form}
        name="deputyId"
        kind="deputyCandidate"
        label={t('deputy')}
        hint={t('deputyHint')}
      />
      <DateField form={form} name="from" label={t('from')} />
      <DateField form={form} name="to" label={t('to')} />
    </Dialog>
  );
}

function DeputyEntry({ turn }: { turn: Deputy }) {
  const t = useTexts(deputyTexts);
  const end = useApiMutation(removeDeputy);
  const [confirming, setConfirming] = useState(false);
  const { id, deputyName: name, managerName } = turn;
  const lines = [t('inPlaceOf', { name: managerName }), rangeText(turn, useFormat().date)];
  return (
    <Entry name={name} detail={lines.join('\n')}>
      {turn.from <= useCurrentDate() && <Tag tone="success" label={t('acting')} />}
      <Button
        mode="text"
        tone="danger"
        label={t('end')}
        accessibilityLabel={`${t('end')}: ${name}`}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          title={t('endTitle', { name })}
          text={t('endText')}
          tone="danger"
          confirmLabel={t('end')}
          onConfirm={() => end.mutateAsync({ params: { id } })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Entry>
  );
}

export function DeputiesScreen() {
  const t = useTexts(deputyTexts);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <PagedList
        list={useApiList(listDeputies, { query: {} })}
        header={<PageHead intro={t('intro')} />}
        renderItem={(turn) => <DeputyEntry turn={turn} />}
        empty={<PageMessage icon={accountSwitch} title={t('emptyTitle')} text={t('empty')} />}
      />
      <AddButton label={t('add')} onPress={() => setAdding(true)} />
      {adding && <DeputyDialog onClose={() => setAdding(false)} />}
    </>
  );
}
