import * as factor from '@prumo/core/contracts/auth/second-factor';
import * as sessions from '@prumo/core/contracts/auth/sessions';
import { route } from '../../http/route';
import { endOneSignIn, endOtherSignIns, listSignIns } from '../../services/auth/own-sessions';
import { askForProof, proveEmail } from '../../services/auth/second-factor/email-proof';
import {
  describeSecondFactor,
  issueKey,
  turnOff,
  turnOn,
} from '../../services/auth/second-factor/setup';

export const accountSecurityRoutes = [
  route(factor.getSecondFactor, ({ context, person }) => describeSecondFactor(context, person)),
  route(factor.startSecondFactor, ({ context, client, person, body }) =>
    issueKey(context, client, person, body.password),
  ),
  route(factor.confirmSecondFactor, ({ context, client, person, body }) =>
    turnOn(context, client, person, body.code),
  ),
  route(factor.turnOffSecondFactor, ({ context, client, person, body }) =>
    turnOff(context, client, person, body),
  ),
  route(factor.requestEmailProof, ({ context, person }) => askForProof(context, person)),
  route(factor.confirmEmailProof, ({ context, client, person, body }) =>
    proveEmail(context, client, person, body.token),
  ),
  route(sessions.listOwnSessions, ({ context, person }) => listSignIns(context, person)),
  route(sessions.endOwnSession, ({ context, person, params }) =>
    endOneSignIn(context, person, params.id),
  ),
  route(sessions.endOtherSessions, ({ context, person }) => endOtherSignIns(context, person)),
];
