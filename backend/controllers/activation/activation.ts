import {
  activate,
  issueActivationCode,
  printActivationCodes,
} from '@prumo/core/contracts/activation/activation';
import { route } from '../../http/route';
import { activateAccount } from '../../services/activation/activate';
import { issueOneCode, printCodes } from '../../services/activation/codes';
import { signInRoute } from '../auth/sign-in-route';

export const activationRoutes = [
  route(issueActivationCode, ({ context, actor, params }) =>
    issueOneCode(context, actor, params.id),
  ),
  route(printActivationCodes, ({ context, actor, body }) => printCodes(context, actor, body)),
  signInRoute(activate, activateAccount),
];
