import {
  issueActivationCode,
  type ActivationCode,
} from '@prumo/core/contracts/activation/activation';
import { inviteEmployee, type Employee } from '@prumo/core/contracts/employees/employees';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { usePrintCodes } from '../../../../hooks/employees/usePrintCodes';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { activationTexts } from '../../../../locales/activation/activation';
import { authTexts } from '../../../../locales/auth/auth';
import { employeeTexts } from '../../../../locales/employees/employees';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Figure } from '../../../common/Fact';
import { Text } from '../../../common/Text';
import { Grid } from '../../../layouts/Grid';
import { Dialog } from '../../../modals/Dialog';

function CodeDialog({ issued, onClose }: { issued: ActivationCode; onClose: () => void }) {
  const t = useTexts(activationTexts);
  const auth = useTexts(authTexts);
  const format = useFormat();
  return (
    <Dialog title={t('code')} onClose={onClose}>
      <Text>{t('handOver')}</Text>
      <Grid minColumnWidth={190}>
        <Figure label={auth('companyCode')} value={issued.companyCode} />
        <Figure label={t('code')} value={issued.code} tone="primary" />
      </Grid>
      <Text tone="neutral">{t('shownOnce', { date: format.date(issued.validThrough) })}</Text>
    </Dialog>
  );
}

/** How the employee signs in, and the way to get them there. */
export function SignInStatus({ person }: { person: Employee }) {
  const t = useTexts(employeeTexts);
  const format = useFormat();
  const { id, signIn, email, invitedAt, authUserId, refusedMail } = person;
  const invite = useApiMutation(inviteEmployee);
  const code = useApiMutation(issueActivationCode);
  const slip = usePrintCodes();
  const sendInvite = useAction(() => invite.mutateAsync({ params: { id } }), t('inviteSent'));
  const makeCode = useAction(() => code.mutateAsync({ params: { id } }));
  const way = signIn === 'cpf' || !email ? 'code' : 'invite';
  const next = way === 'code' ? makeCode : sendInvite;
  const step = signIn === 'none' ? way : signIn;
  return (
    <>
      {refusedMail && (
        <Callout
          tone="warning"
          title={t('mailRefused')}
          text={t(`mailRefused.${signIn === 'email' ? 'account' : 'typed'}`, {
            address: refusedMail.address,
            date: format.dateTime(refusedMail.at),
          })}
        />
      )}
      <Callout
        tone={authUserId ? 'success' : 'primary'}
        title={t(`signIn.${signIn}`)}
        text={t(`about.${step}`, { date: invitedAt ? format.dateTime(invitedAt) : '' })}
      >
        {step !== 'email' && (
          <Button mode="outlined" label={t(`next.${step}`)} busy={next.busy} onPress={next.run} />
        )}
        {way === 'code' && (
          <Button
            mode="text"
            label={t('printCode')}
            busy={slip.busy}
            onPress={() => slip.start({ body: { employeeIds: [id], reset: true } })}
          />
        )}
      </Callout>
      {code.data && <CodeDialog issued={code.data} onClose={code.reset} />}
    </>
  );
}
