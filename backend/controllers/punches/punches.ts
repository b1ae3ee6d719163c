import { createPunch, getPunch, listPunches } from '@prumo/core/contracts/punches/punches';
import { route } from '../../http/route';
import { findPunches, readPunch } from '../../services/punches/read';
import { recordPunch } from '../../services/punches/record';

export const punchRoutes = [
  route(createPunch, ({ context, actor, body }) => recordPunch(context, actor, body)),
  route(listPunches, ({ context, actor, query }) => findPunches(context, actor, query)),
  route(getPunch, ({ context, actor, params }) => readPunch(context, actor, params.id)),
];
