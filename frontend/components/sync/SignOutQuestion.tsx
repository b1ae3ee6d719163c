import { useEffect } from 'react';
import { useOutboxStatus } from '../../hooks/sync/useOutbox';
import { useTexts } from '../../hooks/useTexts';
import { navigationTexts } from '../../locales/navigation';
import { syncTexts } from '../../locales/punches/sync';
import { countOwnUnsent } from '../../services/api/ask-to-sign-out';
import { signOut } from '../../services/api/session-keeper';
import { useSession } from '../../stores/session';
import { useSignOutQuestion } from '../../stores/sign-out-question';
import { ConfirmDialog } from '../modals/ConfirmDialog';

const close = () => useSignOutQuestion.setState(false);

export function SignOutQuestion() {
  const t = useTexts(syncTexts);
  const signOutLabel = useTexts(navigationTexts)('signOut');
  // The queue can empty while the question is open.
  const count = useOutboxStatus().counted ? countOwnUnsent() : 0;
  const hasLeft = useSession(({ session }) => session?.kind === 'leaver');
  useEffect(() => close, []);
  if (!useSignOutQuestion()) return null;
  const wording =
    count === 0
      ? { title: t('allSent'), text: t('signOut.safe'), confirmLabel: signOutLabel }
      : ({
          title: t('waiting', { count }),
          text: t(hasLeft ? 'signOut.forGood' : 'signOut.untilBack'),
          confirmLabel: t('signOut.anyway'),
          tone: 'danger',
        } as const);
  return <ConfirmDialog {...wording} onConfirm={signOut} onClose={close} />;
}
