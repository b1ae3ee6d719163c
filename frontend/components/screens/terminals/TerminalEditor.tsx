import {
  issuedTerminal,
  terminalEndpoints,
  terminalFields,
} from '@prumo/core/contracts/terminals/terminals';
import type { IssuedTerminal } from '@prumo/core/contracts/terminals/terminals';
import { useState } from 'react';
import { useGoBack } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { PasswordField, TextField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { Page } from '../../layouts/Page';
import { PIN_INPUT } from '../employees/badges/pin-input';
import { CredentialCard } from './CredentialCard';
import { DeviceSection } from './DeviceSection';

function CreatedTerminal({ issued }: { issued: IssuedTerminal }) {
  const t = useTexts(terminalTexts);
  const pin = issued.adminPin;
  return (
    <Page width="narrow">
      <CredentialCard issued={issued} />
      {pin && <Callout tone="warning" title={t('madePin', { pin })} text={t('madePinHint')} />}
      <Button label={useTexts(commonTexts)('done')} onPress={useGoBack()} />
    </Page>
  );
}

export function TerminalEditor() {
  const t = useTexts(terminalTexts);
  const [created, setCreated] = useState<IssuedTerminal>();
  if (created) return <CreatedTerminal issued={created} />;
  return (
    <RecordEditor
      endpoints={terminalEndpoints}
      schema={terminalFields}
      newTitle={t('add')}
      valuesOf={(terminal) => ({ name: terminal?.name ?? '', adminPin: '' })}
      deactivation={{ action: t('revoke'), title: t('revokeTitle'), text: t('signsDeviceOut') }}
      onCreated={(terminal) => setCreated(issuedTerminal.parse(terminal))}
    >
      {(form, terminal) => (
        <>
          <TextField form={form} name="name" label={t('name')} hint={t('nameHint')} />
          <PasswordField
            {...PIN_INPUT}
            form={form}
            name="adminPin"
            label={t('adminPin')}
            hint={t(terminal ? 'newPinHint' : 'firstPinHint')}
          />
          {/* Revoking ends any credential on show. */}
          {terminal && <DeviceSection key={String(terminal.active)} terminal={terminal} />}
        </>
      )}
    </RecordEditor>
  );
}
