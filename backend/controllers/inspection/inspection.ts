import { getAudit, getCompliance } from '@prumo/core/contracts/inspection/compliance';
import { downloadDossier } from '@prumo/core/contracts/inspection/dossier';
import * as api from '@prumo/core/contracts/inspection/inspection';
import { route } from '../../http/route';
import { auditLedger } from '../../services/inspection/audit/audit';
import { describeCompliance } from '../../services/inspection/compliance';
import { writeDossier } from '../../services/inspection/dossier/write-dossier';
import {
  writeCompanyFile,
  writeExtract,
  writeInspectionPack,
  writeMirrors,
  writeMonthMirror,
  writeSignedZip,
} from '../../services/inspection/exports';
import { readProgress } from '../../services/inspection/progress';
import { readWarnings } from '../../services/inspection/warnings';

const layouts = [
  ['afd', api.exportAfd, api.exportAfdZip],
  ['aej', api.exportAej, api.exportAejZip],
  ['afd1510', api.exportAfd1510, api.exportAfd1510Zip],
] as const;

export const inspectionRoutes = [
  ...layouts.flatMap(([layout, asText, asZip]) => [
    route(asText, ({ context, actor, query }) => writeCompanyFile(context, actor, layout, query)),
    route(asZip, ({ context, actor, query }) => writeSignedZip(context, actor, layout, query)),
  ]),
  route(api.exportAfdExtract, ({ context, actor, query }) => writeExtract(context, actor, query)),
  route(api.exportMirrors, ({ context, actor, query }) => writeMirrors(context, actor, query)),
  route(api.downloadMirror, ({ context, actor, params, query }) =>
    writeMonthMirror(context, actor, params.id, query.month),
  ),
  route(downloadDossier, ({ context, actor, params, query }) =>
    writeDossier(context, actor, params.id, query),
  ),
  route(api.exportInspectionPack, ({ context, actor, query }) =>
    writeInspectionPack(context, actor, query),
  ),
  route(api.getInspectionWarnings, ({ context, actor, query }) =>
    readWarnings(context, actor, query),
  ),
  route(api.getExportProgress, ({ context, actor, params }) =>
    readProgress(context, actor, params.id),
  ),
  route(getAudit, ({ context, actor, query }) => auditLedger(context, actor, query.progressId)),
  route(getCompliance, ({ context }) => describeCompliance(context)),
];
