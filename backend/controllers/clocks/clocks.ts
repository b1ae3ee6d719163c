import { clockEndpoints } from '@prumo/core/contracts/clocks/clocks';
import { importClockFile } from '@prumo/core/contracts/clocks/import';
import { linkWorkerId, listClockLinks, removeClockLink } from '@prumo/core/contracts/clocks/links';
import { route } from '../../http/route';
import { addClock, changeClock, findClocks, readClock } from '../../services/clocks/clocks';
import { importFile } from '../../services/clocks/import/import-file';
import { addLink, findLinks, removeLink } from '../../services/clocks/links';

const { list, get, create, update } = clockEndpoints;

export const clockRoutes = [
  route(list, ({ context, actor, query }) => findClocks(context, actor, query)),
  route(get, ({ context, actor, params }) => readClock(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addClock(context, actor, body)),
  route(update, ({ context, actor, params, body }) => changeClock(context, actor, params.id, body)),
  route(importClockFile, ({ context, actor, params, streamed, query }) =>
    importFile(context, actor, params.id, streamed.path, query),
  ),
  route(listClockLinks, ({ context, actor, query }) => findLinks(context, actor, query)),
  route(linkWorkerId, ({ context, actor, body }) => addLink(context, actor, body)),
  route(removeClockLink, ({ context, actor, params }) => removeLink(context, actor, params.id)),
];
