import paperclip from '@iconify-icons/mdi/paperclip';
import {
  attachPaperSignature,
  getSignatureScan,
  signatureFields,
} from '@prumo/core/contracts/closing/signatures';
import type { PeriodMember } from '@prumo/core/contracts/closing/signatures';
import { Refusal } from '@prumo/core/contracts/refusal';
import { useState } from 'react';
import { useApiMutation, useApiQuery, useRefreshAll } from '../../hooks/api/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTexts } from '../../hooks/useTexts';
import { personClosingTexts } from '../../locales/closing/person';
import { pickedDocument } from '../../services/files/pick-document';
import { uploadDocument } from '../../services/files/upload-document';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { DocumentDialog, LINK_OPTIONS } from '../files/DocumentDialog';
import { DocumentField } from '../files/DocumentField';
import { FreeTextField } from '../forms/FreeTextField';
import { Dialog } from '../modals/Dialog';

const paper = signatureFields.pick({ objection: true }).extend({ scan: pickedDocument.nullable() });

interface Props {
  member: PeriodMember;
  onClose: () => void;
}

function AttachDialog({ member: { periodId, employeeId, mirrorHash }, onClose }: Props) {
  const t = useTexts(personClosingTexts);
  const refreshAll = useRefreshAll();
  const { mutateAsync } = useApiMutation(attachPaperSignature);
  const form = useSchemaForm({
    schema: paper,
    defaultValues: { scan: null, objection: '' },
    async onSubmit({ scan, objection }) {
      if (!scan?.content) throw new Refusal('scan_required');
      await uploadDocument(scan.id, scan.content);
      const body = { employeeId, mirrorHash, objection, scanFileId: scan.id };
      await mutateAsync({ params: { id: periodId }, body }, { onError: refreshAll });
      notify(t('attached'));
      onClose();
    },
  });
  return (
    <Dialog
      title={t('attach')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('confirmAttach'), busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">{t('attachText', { code: mirrorHash.slice(0, 8) })}</Text>
      <DocumentField form={form} name="scan" hint={t('scanHint')} />
      <FreeTextField form={form} name="objection" label={t('paperObjection')} readers="mirror" />
    </Dialog>
  );
}

function ScanDialog({ member: { periodId: id, employeeId }, onClose }: Props) {
  const link = useApiQuery(getSignatureScan, { params: { id, employeeId } }, LINK_OPTIONS);
  return (
    <DocumentDialog title={useTexts(personClosingTexts)('scan')} link={link} onClose={onClose} />
  );
}

export function AttachPaperButton({ member }: Pick<Props, 'member'>) {
  const t = useTexts(personClosingTexts);
  // As it was when the dialog opened, since its code is the one compared with the paper.
  const [signed, setSigned] = useState<PeriodMember>();
  return (
    <>
      <Button mode="tonal" icon={paperclip} label={t('attach')} onPress={() => setSigned(member)} />
      {signed && <AttachDialog member={signed} onClose={() => setSigned(undefined)} />}
    </>
  );
}

export function ScanButton({ member }: Pick<Props, 'member'>) {
  const t = useTexts(personClosingTexts);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button mode="tonal" icon={paperclip} label={t('viewScan')} onPress={() => setOpen(true)} />
      {open && <ScanDialog member={member} onClose={() => setOpen(false)} />}
    </>
  );
}
