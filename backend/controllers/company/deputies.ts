import * as deputies from '@prumo/core/contracts/company/deputies';
import { route } from '../../http/route';
import {
  addDeputy,
  endDeputy,
  findCandidates,
  findDeputies,
  readCandidate,
} from '../../services/company/deputies';

export const deputyRoutes = [
  route(deputies.listDeputies, ({ context, actor, query }) => findDeputies(context, actor, query)),
  route(deputies.listDeputyCandidates, ({ context, actor, query }) =>
    findCandidates(context, actor, query),
  ),
  route(deputies.getDeputyCandidate, ({ context, actor, params }) =>
    readCandidate(context.db, actor, params.id),
  ),
  route(deputies.nameDeputy, ({ context, actor, body }) => addDeputy(context, actor, body)),
  route(deputies.removeDeputy, ({ context, actor, params }) =>
    endDeputy(context, actor, params.id),
  ),
];
