import { useRunningOutbox } from '../../stores/outbox';
import { ownerIn, useSession } from '../../stores/session';
import { useSignOutQuestion } from '../../stores/sign-out-question';
import { waitingIn } from '../outbox/status';
import { signOut } from './session-keeper';

/** What the device holds that only this account can send, in any of its companies. */
export function countOwnUnsent(): number {
  const { session } = useSession.getState();
  const running = useRunningOutbox.getState();
  if (!running || !session || session.kind === 'terminal') return 0;
  return running.others
    .filter(({ owner }) => ownerIn(owner).accountId === session.profile.id)
    .reduce((sum, { unsent }) => sum + unsent, waitingIn(running.outbox.status.getState()));
}

/** Signs out at once, unless something is still to be sent. */
export function askToSignOut(): void {
  if (countOwnUnsent() > 0) useSignOutQuestion.setState(true);
  else signOut();
}
