import check from '@iconify-icons/mdi/check';
import copy from '@iconify-icons/mdi/content-copy';
import openInNew from '@iconify-icons/mdi/open-in-new';
import { confirmSecondFactor, startSecondFactor } from '@prumo/core/contracts/auth/second-factor';
import type { Answer, BodyOf } from '@prumo/core/contracts/endpoint';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useLayout } from '../../../../hooks/useLayout';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { secondFactorTexts } from '../../../../locales/auth/account-security';
import { authTexts } from '../../../../locales/auth/auth';
import { commonTexts } from '../../../../locales/common';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { QrCode } from '../../../common/QrCode';
import { Text } from '../../../common/Text';
import { PasswordField } from '../../../forms/fields';
import { Row, Stack } from '../../../layouts/Stack';
import { Dialog } from '../../../modals/Dialog';
import { CodeField } from '../CodeField';

interface Step<Body> {
  onSubmit: (body: Body) => Promise<unknown>;
  onClose: () => void;
}

/** It answers in its own label, since the snackbar is behind the dialog. */
function CopyButton({ label, text }: { label: string; text: string }) {
  const t = useTexts(secondFactorTexts);
  const { mutate, data: copied } = useMutation({ mutationFn: () => setStringAsync(text) });
  const look = copied ? { icon: check, label: t('copied') } : { icon: copy, label };
  return <Button mode="text" {...look} onPress={mutate} />;
}

function PasswordStep({ onSubmit, onClose }: Step<BodyOf<typeof startSecondFactor>>) {
  const t = useTexts(secondFactorTexts);
  const schema = startSecondFactor.body;
  const form = useSchemaForm({ schema, defaultValues: { password: '' }, onSubmit });
  return (
    <Dialog
      title={t('passwordTitle')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('next'), busy: form.busy, onPress: form.submit }}
    >
      <Text tone="neutral">{t('passwordText')}</Text>
      <PasswordField
        form={form}
        name="password"
        label={useTexts(authTexts)('password')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}

type KeyStepProps = Step<BodyOf<typeof confirmSecondFactor>> & {
  issued: Answer<typeof startSecondFactor>;
};

function KeyStep({ issued: { key, uri }, onSubmit, onClose }: KeyStepProps) {
  const t = useTexts(secondFactorTexts);
  const onPhone = !useLayout().wide || Platform.OS !== 'web';
  const opening = useMutation({ mutationFn: () => Linking.openURL(uri) });
  const schema = confirmSecondFactor.body;
  const form = useSchemaForm({ schema, defaultValues: { code: '' }, onSubmit });
  return (
    <Dialog
      title={t('keyTitle')}
      // The answer on its way holds the only copy of the recovery codes.
      onClose={() => form.busy || onClose()}
      failure={form.failure}
      action={{ label: t('turnOn'), busy: form.busy, onPress: form.submit }}
    >
      {onPhone && (
        <Button mode="tonal" icon={openInNew} label={t('openApp')} onPress={opening.mutate} />
      )}
      {opening.isError && <Callout tone="danger" text={t('noApp')} />}
      <Text tone="neutral" center={onPhone}>
        {t(onPhone ? 'keyTextOnPhone' : 'keyText')}
      </Text>
      <Row wrap justify="center">
        <QrCode text={uri} label={t('keyQr')} size={184} />
        <Stack align="center" gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
          <Text selectable center variant="titleMedium">
            {key.replace(/(.{4})(.{4})(.{4})(.{4})/g, '$1 $2 $3 $4\n').trim()}
          </Text>
          <CopyButton label={t('copyKey')} text={key} />
        </Stack>
      </Row>
      <CodeField
        form={form}
        name="code"
        hint={t('firstCodeHint')}
        autoFocus={!onPhone}
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}

function RecoveryStep({ codes, onClose }: { codes: string[]; onClose: () => void }) {
  const t = useTexts(secondFactorTexts);
  const [warned, setWarned] = useState(false);
  return (
    <Dialog
      title={t('codesTitle')}
      closeLabel={useTexts(commonTexts)('close')}
      onClose={warned ? onClose : () => setWarned(true)}
      failure={warned ? t('shownOnce') : undefined}
      action={{ label: t('codesKept'), onPress: onClose }}
    >
      <Text tone="neutral">{t('codesText')}</Text>
      <Card>
        <Text selectable center variant="titleMedium">
          {codes.join('\n')}
        </Text>
      </Card>
      <CopyButton label={t('copyCodes')} text={codes.join('\n')} />
    </Dialog>
  );
}

export function TurnOnSteps({ onClose }: { onClose: () => void }) {
  const start = useApiMutation(startSecondFactor);
  const confirm = useApiMutation(confirmSecondFactor);
  if (confirm.data) return <RecoveryStep codes={confirm.data.recoveryCodes} onClose={onClose} />;
  return start.data ? (
    <KeyStep
      issued={start.data}
      onSubmit={(body) => confirm.mutateAsync({ body })}
      onClose={onClose}
    />
  ) : (
    <PasswordStep onSubmit={(body) => start.mutateAsync({ body })} onClose={onClose} />
  );
}
