import {
  createPunch,
  findMissing,
  getPunch,
  listPunches,
} from '@prumo/core/contracts/punches/punches';
import { route } from '../../http/route';
import { missingAmong } from '../../services/punches/missing';
import { findPunches, readPunch } from '../../services/punches/read';
import { recordPunch } from '../../services/punches/record';

export const punchRoutes = [
  route(createPunch, ({ context, actor, body }) => recordPunch(context, actor, body)),
  route(findMissing, ({ context, actor, body }) => missingAmong(context, actor, body.ids)),
  route(listPunches, ({ context, actor, query }) => findPunches(context, actor, query)),
  route(getPunch, ({ context, actor, params }) => readPunch(context, actor, params.id)),
];
