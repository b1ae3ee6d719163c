import paperclip from '@iconify-icons/mdi/paperclip';
import { getRequestDocument, type HoursRequest } from '@prumo/core/contracts/requests/requests';
import { useState } from 'react';
import { useApiQuery } from '../../hooks/api/useApi';
import { useTexts } from '../../hooks/useTexts';
import { requestTexts } from '../../locales/requests/requests';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { DocumentDialog, LINK_OPTIONS } from '../files/DocumentDialog';

function RequestDocument({ request, onClose }: { request: HoursRequest; onClose: () => void }) {
  const link = useApiQuery(getRequestDocument, { params: { id: request.id } }, LINK_OPTIONS);
  return (
    <DocumentDialog title={useTexts(requestTexts)('document')} link={link} onClose={onClose} />
  );
}

export function DocumentButton({ request }: { request: HoursRequest }) {
  const t = useTexts(requestTexts);
  const [open, setOpen] = useState(false);
  if (!request.docFileId) return null;
  if (!request.documentType)
    return <Fact icon={paperclip} tone="warning" text={t('documentMissing')} />;
  return (
    <>
      <Button
        mode="tonal"
        icon={paperclip}
        label={t('viewDocument')}
        onPress={() => setOpen(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      {open && <RequestDocument request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
