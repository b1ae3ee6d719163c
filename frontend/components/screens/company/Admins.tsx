import plus from '@iconify-icons/mdi/plus';
import {
  inviteAdmin,
  listAdmins,
  removeAdmin,
  withdrawAdminInvite,
  type Admin,
} from '@prumo/core/contracts/company/admins';
import { formatCpf } from '@prumo/core/rules/tax-ids';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../../hooks/api/useApi';
import { useAction } from '../../../hooks/useAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { companyTexts } from '../../../locales/company/company';
import { setupTexts } from '../../../locales/company/setup';
import { employeeTexts } from '../../../locales/employees/employees';
import { notify } from '../../../stores/notices';
import { Button } from '../../common/Button';
import { Tag } from '../../common/Tag';
import { EmailField, TextField } from '../../forms/fields';
import { Explained } from '../../layouts/Explained';
import { FormSection } from '../../layouts/FormSection';
import { Loaded } from '../../layouts/States';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { Dialog } from '../../modals/Dialog';
import { Entry } from './Entry';
import { RoleField } from './RoleField';

function InviteDialog({ onClose }: { onClose: () => void }) {
  const t = useTexts(companyTexts);
  const words = useTexts(employeeTexts);
  const invite = useApiMutation(inviteAdmin);
  const form = useSchemaForm({
    schema: inviteAdmin.body,
    defaultValues: { name: '', email: '', cpf: '', role: 'accountant' },
    async onSubmit(body) {
      await invite.mutateAsync({ body });
      onClose();
      notify(words('inviteSent'));
    },
  });
  return (
    <Dialog
      title={t('inviteAdmin')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: words('next.invite'), busy: form.busy, onPress: form.submit }}
    >
      <RoleField form={form} name="role" label={words('role')} />
      <TextField form={form} name="name" label={words('name')} autoCapitalize="words" />
      <EmailField form={form} name="email" label={words('email')} autoComplete="off" />
      <TextField
        form={form}
        name="cpf"
        label={words('cpf')}
        hint={useTexts(setupTexts)('adminCpfHint')}
        mask="cpf"
      />
    </Dialog>
  );
}

function AdminEntry({ admin }: { admin: Admin }) {
  const t = useTexts(companyTexts);
  const common = useTexts(commonTexts);
  const words = useTexts(employeeTexts);
  const { id, name, email, cpf, role, status, employeeId, isSelf, refusedMail } = admin;
  const [confirming, setConfirming] = useState(false);
  const invite = useApiMutation(inviteAdmin);
  const end = useApiMutation(status === 'invited' ? withdrawAdminInvite : removeAdmin);
  const resend = useAction(
    () => invite.mutateAsync({ body: { name, cpf, role, email: email ?? '' } }),
    words('inviteSent'),
  );
  const ending = t(`end.${status}`);
  return (
    <Entry name={name} detail={email ?? formatCpf(cpf)}>
      {isSelf && <Tag tone="primary" label={t('you')} />}
      {employeeId !== null && !isSelf && <Tag label={common('employee')} />}
      {role === 'accountant' && <Tag label={common('role.accountant')} />}
      {refusedMail && <Tag tone="danger" label={words('mailRefused')} />}
      {status === 'invited' && (
        <>
          {!refusedMail && <Tag tone="warning" label={t('invited')} />}
          <Button
            mode="text"
            label={t('resend')}
            accessibilityLabel={`${t('resend')}: ${name}`}
            busy={resend.busy}
            onPress={resend.run}
          />
        </>
      )}
      {employeeId === null && (
        <Button
          mode="text"
          tone="danger"
          label={ending}
          accessibilityLabel={`${ending}: ${name}`}
          onPress={() => setConfirming(true)}
        />
      )}
      {confirming && (
        <ConfirmDialog
          title={t(`end.${status}.title`, { name })}
          text={t(`end.${status}.text`)}
          tone="danger"
          confirmLabel={ending}
          onConfirm={() => end.mutateAsync({ params: { id } })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Entry>
  );
}

export function Admins() {
  const t = useTexts(companyTexts);
  const [inviting, setInviting] = useState(false);
  return (
    <FormSection legend={t('admins')}>
      <Loaded query={useApiQuery(listAdmins, {})}>
        {({ items }) => items.map((admin) => <AdminEntry key={admin.id} admin={admin} />)}
      </Loaded>
      <Explained text={t('adminsHint')}>
        <Button
          mode="tonal"
          icon={plus}
          label={t('inviteAdmin')}
          onPress={() => setInviting(true)}
        />
      </Explained>
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </FormSection>
  );
}
