import { agreementEndpoints as endpoints } from '@prumo/core/contracts/agreements/agreements';
import {
  exportDifferences,
  workOutDifferences,
} from '@prumo/core/contracts/agreements/differences';
import { route } from '../../http/route';
import { downloadDifferences } from '../../services/payroll/differences/export';
import { findDifferences } from '../../services/payroll/differences/work-out';
import { findAgreements, readAgreement } from '../../services/agreements/read-agreements';
import { addAgreement, changeAgreement } from '../../services/agreements/write-agreements';

export const agreementRoutes = [
  route(endpoints.list, ({ context, actor, query }) => findAgreements(context, actor, query)),
  route(endpoints.get, ({ context, actor, params }) => readAgreement(context.db, actor, params.id)),
  route(endpoints.create, ({ context, actor, body }) => addAgreement(context, actor, body)),
  route(endpoints.update, ({ context, actor, params, body }) =>
    changeAgreement(context, actor, params.id, body),
  ),
  route(workOutDifferences, ({ context, actor, body }) => findDifferences(context, actor, body)),
  route(exportDifferences, ({ context, actor, body }) => downloadDifferences(context, actor, body)),
];
