import * as auth from '@prumo/core/contracts/auth/auth';
import { route } from '../../http/route';
import { joinByInvite } from '../../services/auth/accept-invite';
import { describeInvite } from '../../services/auth/invites';
import { changeOwnPassword, completeReset, requestReset } from '../../services/auth/passwords';
import { changeProfile, readProfile } from '../../services/auth/profile';
import { endSession, refreshSession } from '../../services/auth/sessions';
import { enterCompany, logIn, signUp } from '../../services/auth/sign-in';
import { signInRoute } from './sign-in-route';

export const authRoutes = [
  signInRoute(auth.register, signUp),
  signInRoute(auth.login, logIn),
  route(auth.refresh, ({ context, body, cookieToken }) =>
    refreshSession(context, body.refreshToken ?? cookieToken, body.sessionId),
  ),
  route(auth.logout, ({ context, body, cookieToken }) =>
    endSession(context, body.refreshToken ?? cookieToken),
  ),
  route(auth.inspectInvite, ({ context, client, body }) =>
    describeInvite(context, client, body.token),
  ),
  signInRoute(auth.acceptInvite, joinByInvite),
  route(auth.requestPasswordReset, ({ context, client, body }) =>
    requestReset(context, client, body.email),
  ),
  signInRoute(auth.resetPassword, completeReset),
  route(auth.changePassword, ({ context, client, person, body }) =>
    changeOwnPassword(context, client, person, body),
  ),
  route(auth.switchCompany, ({ context, person, body }) =>
    enterCompany(context, person, body.companyId),
  ),
  route(auth.getProfile, ({ context, person }) => readProfile(context, person)),
  route(auth.listOwnCompanies, ({ context, person }) => readProfile(context, person)),
  route(auth.updateProfile, ({ context, person, body }) => changeProfile(context, person, body)),
];
