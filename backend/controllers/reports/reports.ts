import { exportBreaches, getBreaches, listBreaches } from '@prumo/core/contracts/reports/breaches';
import { exportReport, getReport } from '@prumo/core/contracts/reports/reports';
import { route } from '../../http/route';
import { downloadBreaches } from '../../services/reports/breaches/export-breaches';
import { pageBreaches, readBreaches } from '../../services/reports/breaches/read-breaches';
import { downloadReport } from '../../services/reports/export-report';
import { readReport } from '../../services/reports/read-report';

export const reportRoutes = [
  route(getReport, ({ context, actor, params, query }) =>
    readReport(context, actor, params.kind, query),
  ),
  route(exportReport, ({ context, actor, params, query }) =>
    downloadReport(context, actor, params.kind, query),
  ),
  route(getBreaches, ({ context, actor, query }) => readBreaches(context, actor, query)),
  route(listBreaches, ({ context, actor, query }) => pageBreaches(context, actor, query)),
  route(exportBreaches, ({ context, actor, query }) => downloadBreaches(context, actor, query)),
];
