import {
  reissueCredential,
  signInTerminal,
  terminalEndpoints,
} from '@prumo/core/contracts/terminals';
import { route } from '../../http/route';
import { enrolDevice } from '../../services/terminals/credentials';
import {
  addTerminal,
  changeTerminal,
  findTerminals,
  readTerminal,
  renewCredential,
} from '../../services/terminals/terminals';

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
  route(signInTerminal, ({ context, visitor, body }) =>
    enrolDevice(context, visitor, body.credential),
  ),
];
