import { useRunningOutbox } from '../../stores/outbox';
import { useSignOutQuestion } from '../../stores/sign-out-question';
import { waitingIn } from '../outbox/status';
import { signOut } from './session-keeper';

/** Signs out at once, unless something is still to be sent. */
export function askToSignOut(): void {
  const status = useRunningOutbox.getState()?.outbox.status.getState();
  if (status && waitingIn(status) > 0) useSignOutQuestion.setState(true);
  else signOut();
}
