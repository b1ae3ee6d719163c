import {
  closePeriod,
  closePeriods,
  countPeriodExceptions,
  listClosablePeople,
  listPeriodExceptions,
  listPeriods,
  listSigners,
  remindSigners,
  reopenPeriod,
} from '@prumo/core/contracts/closing/periods';
import { route } from '../../http/route';
import { findClosablePeople } from '../../services/closing/closable';
import { closeOneTeam, closeTeams } from '../../services/closing/close';
import { findExceptions, summariseExceptions } from '../../services/closing/exceptions';
import { findPeriods } from '../../services/closing/read';
import { remind } from '../../services/closing/signing/reminders';
import { reopen } from '../../services/closing/reopen';
import { findSigners } from '../../services/closing/signing/signers';

export const periodRoutes = [
  route(listPeriods, ({ context, actor, query }) => findPeriods(context.db, actor, query)),
  route(countPeriodExceptions, ({ context, actor, query }) =>
    summariseExceptions(context, actor, query),
  ),
  route(listPeriodExceptions, ({ context, actor, query }) => findExceptions(context, actor, query)),
  route(closePeriod, ({ context, actor, params, body }) =>
    closeOneTeam(context, actor, params.id, body),
  ),
  route(closePeriods, ({ context, actor, body }) => closeTeams(context, actor, body)),
  route(reopenPeriod, ({ context, actor, params, body }) =>
    reopen(context, actor, params.id, body),
  ),
  route(listClosablePeople, ({ context, actor, query }) =>
    findClosablePeople(context, actor, query),
  ),
  route(listSigners, ({ context, actor, query }) => findSigners(context, actor, query)),
  route(remindSigners, ({ context, actor, body }) => remind(context, actor, body)),
];
