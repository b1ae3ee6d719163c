import {
  getDashboard,
  getEvent,
  getNeighbours,
  listBanks,
  listEvents,
  listFlaggedDays,
  listLastPunches,
  listPresence,
  listRefusedPunches,
  listSilentTerminals,
} from '@prumo/core/contracts/oversight/oversight';
import { route } from '../../http/route';
import { findBanks } from '../../services/oversight/banks';
import { readDashboard } from '../../services/oversight/dashboard';
import { findEvents, readEvent } from '../../services/oversight/events';
import { findFlaggedDays } from '../../services/oversight/flagged-days';
import { findLastPunches } from '../../services/oversight/monitor';
import { findNeighbours } from '../../services/oversight/neighbours';
import { findPresence } from '../../services/oversight/presence';
import { findRefusedPunches } from '../../services/oversight/refused-punches';
import { findSilentTerminals } from '../../services/oversight/silent-terminals';

export const oversightRoutes = [
  route(getDashboard, ({ context, actor, query }) => readDashboard(context, actor, query.teamId)),
  route(listPresence, ({ context, actor, query }) => findPresence(context, actor, query)),
  route(listFlaggedDays, ({ context, actor, query }) => findFlaggedDays(context, actor, query)),
  route(listBanks, ({ context, actor, query }) => findBanks(context, actor, query)),
  route(listSilentTerminals, ({ context, actor, query }) =>
    findSilentTerminals(context, actor, query),
  ),
  route(listRefusedPunches, ({ context, actor, query }) =>
    findRefusedPunches(context, actor, query),
  ),
  route(listLastPunches, ({ context, actor, query }) => findLastPunches(context, actor, query)),
  route(getNeighbours, ({ context, actor, query }) => findNeighbours(context, actor, query)),
  route(listEvents, ({ context, actor, query }) => findEvents(context, actor, query)),
  route(getEvent, ({ context, actor, params }) => readEvent(context, actor, params.id)),
];
