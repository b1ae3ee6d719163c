import * as device from '@prumo/core/contracts/terminals/device';
import {
  reissueCredential,
  settleTerminal,
  signInTerminal,
  terminalEndpoints,
} from '@prumo/core/contracts/terminals/terminals';
import { route } from '../../http/route';
import { badgeKeyOf } from '../../services/secrets';
import { enrolDevice } from '../../services/terminals/credentials';
import { findHolder, peopleVersionOf, readTerminalPeople } from '../../services/terminals/people';
import { noteHeartbeat, readSlipReceipt } from '../../services/terminals/heartbeat';
import { noteStopped } from '../../services/terminals/signed-out-devices';
import {
  addTerminal,
  changeTerminal,
  findTerminals,
  readTerminal,
  renewCredential,
  settleStrandedPunches,
} from '../../services/terminals/terminals';
import { signInRoute } from '../auth/sign-in-route';

const { list, get, create, update } = terminalEndpoints;

export const terminalRoutes = [
  route(list, ({ context, actor, query }) => findTerminals(context, actor, query)),
  route(get, ({ context, actor, params }) => readTerminal(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addTerminal(context, actor, body)),
  route(update, ({ context, actor, params, body }) =>
    changeTerminal(context, actor, params.id, body),
  ),
  route(reissueCredential, ({ context, actor, params }) =>
    renewCredential(context, actor, params.id),
  ),
  route(settleTerminal, ({ context, actor, params }) =>
    settleStrandedPunches(context, actor, params.id),
  ),
  route(device.reportStopped, ({ context, body }) => noteStopped(context.db, body)),
  signInRoute(signInTerminal, (context, client, body) =>
    enrolDevice(context, client, body.credential),
  ),
  route(device.sendHeartbeat, ({ context, actor, body }) => noteHeartbeat(context, actor, body)),
  route(device.listTerminalPeople, ({ context, actor, query }) =>
    readTerminalPeople(context, actor, query),
  ),
  route(device.getPeopleVersion, async ({ context, actor }) => ({
    version: await peopleVersionOf(context, actor),
  })),
  route(device.getBadgeKey, ({ context, actor }) => ({
    key: badgeKeyOf(context, actor.companyId),
  })),
  route(device.lookUpPerson, ({ context, actor, body }) => findHolder(context, actor, body)),
  route(device.getSlipReceipt, ({ context, actor, params }) =>
    readSlipReceipt(context, actor, params.id),
  ),
];
