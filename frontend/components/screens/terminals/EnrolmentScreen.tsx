import qrScan from '@iconify-icons/mdi/qrcode-scan';
import { signInTerminal, terminalCredential } from '@prumo/core/contracts/terminals/terminals';
import { useState } from 'react';
import { radii } from '../../../constants/theme';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useOncePerShowing } from '../../../hooks/terminals/useOncePerShowing';
import { useDevices } from '../../../hooks/useDevices';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useGoToStart } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { screenTitles } from '../../../locales/screen-titles';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { useSession } from '../../../stores/session';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { TextField } from '../../forms/fields';
import { SubmitButton } from '../../forms/FormPage';
import { BackToSignIn, WelcomeLayout } from '../../layouts/WelcomeLayout';

function CredentialScanner({ onCredential }: { onCredential: (text: string) => void }) {
  const t = useTexts(terminalTexts);
  const { camera } = useDevices();
  const [state, setState] = useState<'closed' | 'open' | 'failed'>('closed');
  const onQrCode = useOncePerShowing((text) => {
    setState('closed');
    onCredential(text);
  });

  async function open() {
    const permission = await camera.requestPermission().catch(() => 'denied');
    setState(permission === 'granted' ? 'open' : 'failed');
  }

  return state === 'open' ? (
    <>
      <camera.Preview
        facing="back"
        onQrCode={onQrCode}
        onFailure={() => setState('failed')}
        style={{ height: 240, overflow: 'hidden', borderRadius: radii.card }}
      />
      <Button mode="text" label={t('stopScanning')} onPress={() => setState('closed')} />
    </>
  ) : (
    <>
      <Button mode="tonal" icon={qrScan} label={t('scan')} onPress={() => void open()} />
      {state === 'failed' && <Callout tone="warning" text={t('cannotScan')} />}
    </>
  );
}

function BackToRevoked() {
  return <Button mode="text" label={useTexts(commonTexts)('back')} onPress={useGoToStart()} />;
}

export function EnrolmentScreen() {
  const t = useTexts(terminalTexts);
  const wasRevoked = useSession(({ revokedTerminal }) => revokedTerminal !== null);
  const enrol = useSignIn(signInTerminal);
  const form = useSchemaForm({
    schema: terminalCredential,
    defaultValues: { credential: '' },
    onSubmit: (body) => enrol({ body }),
  });
  return (
    <WelcomeLayout
      title={useTexts(screenTitles)('TerminalEnrolment')}
      intro={t('enrolIntro')}
      footer={wasRevoked ? <BackToRevoked /> : <BackToSignIn />}
    >
      <CredentialScanner
        onCredential={(credential) => {
          form.setValue('credential', credential);
          form.submit();
        }}
      />
      <TextField
        form={form}
        name="credential"
        label={t('credential')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('enrol')} />
    </WelcomeLayout>
  );
}
