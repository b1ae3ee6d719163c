import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import {
  confirmEmailProof,
  getSecondFactor,
  requestEmailProof,
  turnOffSecondFactor,
} from '@prumo/core/contracts/auth/second-factor';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../../../hooks/api/useApi';
import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useParams } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { secondFactorTexts } from '../../../../locales/auth/account-security';
import { authTexts } from '../../../../locales/auth/auth';
import { notify } from '../../../../stores/notices';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { PasswordField } from '../../../forms/fields';
import { Explained } from '../../../layouts/Explained';
import { Row } from '../../../layouts/Stack';
import { Dialog } from '../../../modals/Dialog';
import { CodeField } from '../CodeField';
import { LoadedSection } from './LoadedSection';
import { TurnOnSteps } from './TurnOnSteps';

/** With no phone, it takes one code to sign in and another to turn the factor off. */
const FEW_CODES = 2;

function TurnOffDialog({ onClose }: { onClose: () => void }) {
  const t = useTexts(secondFactorTexts);
  const turnOff = useApiMutation(turnOffSecondFactor);
  const form = useSchemaForm({
    schema: turnOffSecondFactor.body,
    defaultValues: { password: '', code: '' },
    async onSubmit(body) {
      await turnOff.mutateAsync({ body });
      onClose();
      notify(t('turnedOff'));
    },
  });
  return (
    <Dialog
      title={t('turnOffTitle')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('turnOff'), tone: 'danger', busy: form.busy, onPress: form.submit }}
    >
      <Text tone="neutral">{t('turnOffText')}</Text>
      <PasswordField
        form={form}
        name="password"
        label={useTexts(authTexts)('password')}
        autoFocus
      />
      <CodeField form={form} name="code" onSubmitEditing={form.submit} />
    </Dialog>
  );
}

/** The mailed link comes back here with its token. */
function EmailProof() {
  const t = useTexts(secondFactorTexts);
  const { token } = useParams<'Profile'>();
  const send = useAction(useApiMutation(requestEmailProof).mutateAsync, t('proofSent'));
  const prove = useAction(useApiMutation(confirmEmailProof).mutateAsync, t('proven'));
  return (
    <Callout title={t('unprovenTitle')} text={t('unproven')}>
      {token ? (
        <Button
          label={t('prove')}
          busy={prove.busy}
          onPress={() => prove.run({ body: { token } })}
        />
      ) : null}
      <Button
        mode="outlined"
        label={t('sendProof')}
        busy={send.busy}
        onPress={() => send.run({})}
      />
    </Callout>
  );
}

export function SecondFactor() {
  const t = useTexts(secondFactorTexts);
  const [turning, setTurning] = useState<'on' | 'off'>();
  const close = () => setTurning(undefined);
  return (
    <>
      <LoadedSection legend={t('title')} query={useApiQuery(getSecondFactor, {})}>
        {({ on, recoveryCodesLeft: count, emailUnproven }) => (
          <>
            {on && (
              <Row wrap>
                <Tag tone="success" icon={shieldCheck} label={t('on')} />
                <Tag
                  tone={count > FEW_CODES ? 'neutral' : 'warning'}
                  label={t('codesLeft', { count })}
                />
              </Row>
            )}
            <Explained text={t(on ? (count > FEW_CODES ? 'onHint' : 'fewCodes') : 'offHint')}>
              <Button
                mode={on ? 'outlined' : 'tonal'}
                label={t(on ? 'turnOff' : 'turnOn')}
                disabled={!on && emailUnproven}
                onPress={() => setTurning(on ? 'off' : 'on')}
              />
            </Explained>
            {!on && emailUnproven && <EmailProof />}
          </>
        )}
      </LoadedSection>
      {turning === 'on' && <TurnOnSteps onClose={close} />}
      {turning === 'off' && <TurnOffDialog onClose={close} />}
    </>
  );
}
