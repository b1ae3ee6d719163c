import { resetPassword } from '@prumo/core/contracts/auth/auth';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { authTexts } from '../../../locales/auth/auth';
import { screenTitles } from '../../../locales/screen-titles';
import { BackToSignIn, WelcomeLayout } from '../../layouts/WelcomeLayout';
import { LinkPasswordForm, MISSING_TOKEN } from './LinkPasswordForm';

export function ResetPasswordScreen() {
  const t = useTexts(authTexts);
  const { token = MISSING_TOKEN } = useParams<'ResetPassword'>();
  return (
    <WelcomeLayout
      title={useTexts(screenTitles)('ResetPassword')}
      intro={t('resetIntro')}
      footer={<BackToSignIn />}
    >
      <LinkPasswordForm endpoint={resetPassword} token={token} submitLabel={t('savePassword')} />
    </WelcomeLayout>
  );
}
