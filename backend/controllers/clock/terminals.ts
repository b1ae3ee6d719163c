import * as station from '@prumo/core/contracts/clock/station';
import {
  reissueCredential,
  signInTerminal,
  terminalEndpoints,
} from '@prumo/core/contracts/clock/terminals';
import { route } from '../../http/route';
import { badgeKeyOf } from '../../services/secrets';
import { enrolDevice } from '../../services/terminals/credentials';
import { findHolder, readRoster } from '../../services/terminals/roster';
import { noteHeartbeat, readSlipReceipt } from '../../services/terminals/station';
import {
  addTerminal,
  changeTerminal,
  findTerminals,
  readTerminal,
  renewCredential,
} from '../../services/terminals/terminals';
import { signInRoute } from '../access/sign-in-route';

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
  signInRoute(signInTerminal, (context, visitor, body) =>
    enrolDevice(context, visitor, body.credential),
  ),
  route(station.sendHeartbeat, ({ context, actor, body }) => noteHeartbeat(context, actor, body)),
  route(station.listRoster, ({ context, actor, query }) => readRoster(context, actor, query)),
  route(station.getBadgeKey, ({ context, actor }) => ({
    key: badgeKeyOf(context, actor.companyId),
  })),
  route(station.lookUpPerson, ({ context, actor, body }) => findHolder(context, actor, body)),
  route(station.getSlipReceipt, ({ context, actor, params }) =>
    readSlipReceipt(context, actor, params.id),
  ),
];
