import {
  activate,
  issueActivationCode,
  printActivationCodes,
} from '@prumo/core/contracts/auth/activation';
import { route } from '../../http/route';
import { activateAccount } from '../../services/auth/activation/activate';
import { issueOneCode, printCodes } from '../../services/auth/activation/codes';
import { signInRoute } from './sign-in-route';

export const activationRoutes = [
  route(issueActivationCode, ({ context, actor, params }) =>
    issueOneCode(context, actor, params.id),
  ),
  route(printActivationCodes, ({ context, actor, body }) => printCodes(context, actor, body)),
  signInRoute(activate, activateAccount),
];
