import { acceptInvite, inspectInvite } from '@prumo/core/contracts/auth/auth';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { screenTitles } from '../../../locales/screen-titles';
import { Text } from '../../common/Text';
import { Loaded } from '../../layouts/States';
import { WelcomeLayout } from '../../layouts/WelcomeLayout';
import { LinkPasswordForm, MISSING_TOKEN } from './LinkPasswordForm';

export function InviteScreen() {
  const t = useTexts(authTexts);
  const { token = MISSING_TOKEN } = useParams<'Invite'>();
  const invite = useApiQuery(inspectInvite, { body: { token } }, { staleTime: Infinity });
  return (
    <WelcomeLayout title={useTexts(screenTitles)('Invite')}>
      <Loaded query={invite}>
        {({ hasAccount, ...invitee }) => (
          <>
            <Text center>{t(hasAccount ? 'inviteKnown' : 'inviteNew', invitee)}</Text>
            <LinkPasswordForm
              endpoint={acceptInvite}
              token={token}
              submitLabel={t('acceptInvite')}
              asksCurrentPassword={hasAccount}
            />
          </>
        )}
      </Loaded>
    </WelcomeLayout>
  );
}
