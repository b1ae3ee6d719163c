import { cancelTransfer } from '@prumo/core/contracts/branches/branches';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import { useApiMutation } from '../../../hooks/api/useApi';
import { usePreview } from '../../../hooks/previews/usePreview';
import { useTexts } from '../../../hooks/useTexts';
import { branchTexts } from '../../../locales/branches/branches';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { EffectOnHours } from '../../previews/EffectPreview';

export function UndoTransferDialog({
  person: { id, name },
  onClose,
}: {
  person: Employee;
  onClose: () => void;
}) {
  const t = useTexts(branchTexts);
  const undo = useApiMutation(cancelTransfer);
  const { data } = usePreview(cancelTransfer, { params: { id } });
  const people = data?.effect.people.filter(({ employeeId }) => employeeId === id) ?? [];
  return (
    <ConfirmDialog
      title={t('undoTitle', { name })}
      text={t('undoText')}
      confirmLabel={t('undoConfirm')}
      onConfirm={() => undo.mutateAsync({ params: { id } })}
      onClose={onClose}
    >
      {people.length > 0 && <EffectOnHours effect={{ people, days: [] }} />}
    </ConfirmDialog>
  );
}
