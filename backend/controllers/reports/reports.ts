import { exportReport, getReport } from '@prumo/core/contracts/reports/reports';
import { route } from '../../http/route';
import { downloadReport } from '../../services/reports/export-report';
import { readReport } from '../../services/reports/read-report';

export const reportRoutes = [
  route(getReport, ({ context, actor, params, query }) =>
    readReport(context, actor, params.kind, query),
  ),
  route(exportReport, ({ context, actor, params, query }) =>
    downloadReport(context, actor, params.kind, query),
  ),
];
