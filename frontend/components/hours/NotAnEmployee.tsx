import accountOff from '@iconify-icons/mdi/account-off-outline';
import { useTexts } from '../../hooks/useTexts';
import { mirrorTexts } from '../../locales/hours/mirror';
import { PageMessage, GoHomeButton } from '../layouts/States';

/** What an admin with no hours of their own finds on a personal screen. */
export function NotAnEmployee() {
  const t = useTexts(mirrorTexts);
  return (
    <PageMessage icon={accountOff} title={t('notEmployee')} text={t('notEmployeeHint')}>
      <GoHomeButton />
    </PageMessage>
  );
}
