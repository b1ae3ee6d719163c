import key from '@iconify-icons/mdi/key-outline';
import { reissueCredential, type Terminal } from '@prumo/core/contracts/terminals/terminals';
import { useState } from 'react';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useAction } from '../../../hooks/useAction';
import { useTexts } from '../../../hooks/useTexts';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { Button } from '../../common/Button';
import { FormSection } from '../../layouts/FormSection';
import { Row } from '../../layouts/Stack';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { CredentialCard } from './CredentialCard';
import { StrandedNotice } from './StrandedNotice';
import { TerminalFacts } from './TerminalFacts';

export function DeviceSection({ terminal }: { terminal: Terminal }) {
  const t = useTexts(terminalTexts);
  const [confirming, setConfirming] = useState(false);
  const { mutateAsync, data: issued } = useApiMutation(reissueCredential);
  const issue = () => mutateAsync({ params: { id: terminal.id } });
  const issueAtOnce = useAction(issue);

  return (
    <FormSection legend={t('device')}>
      <Row wrap gap={12}>
        <TerminalFacts terminal={terminal} />
      </Row>
      {terminal.stranded && <StrandedNotice id={terminal.id} since={terminal.stranded.since} />}
      {issued && <CredentialCard issued={issued} />}
      {terminal.active && (
        <Row>
          <Button
            mode="outlined"
            icon={key}
            label={t('reissue')}
            busy={issueAtOnce.busy}
            onPress={terminal.state === 'waiting' ? issueAtOnce.run : () => setConfirming(true)}
          />
        </Row>
      )}
      {confirming && (
        <ConfirmDialog
          title={t('reissueTitle')}
          text={t('signsDeviceOut')}
          confirmLabel={t('confirmReissue')}
          onConfirm={issue}
          onClose={() => setConfirming(false)}
        />
      )}
    </FormSection>
  );
}
