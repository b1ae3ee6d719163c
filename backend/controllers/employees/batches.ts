import * as batches from '@prumo/core/contracts/employees/batches';
import * as sheets from '@prumo/core/contracts/employees/import';
import { route } from '../../http/route';
import { importStaffSheet } from '../../services/employees/import/import';
import { exportStaffSheet, staffSheetTemplate } from '../../services/employees/import/staff-sheet';
import { inviteMany, moveMany } from '../../services/employees/batches';
import { findEmployeeIds } from '../../services/employees/read';

export const employeeBatchRoutes = [
  route(sheets.importEmployees, ({ context, actor, upload, query }) =>
    importStaffSheet(context, actor, upload.content, query),
  ),
  route(sheets.downloadImportTemplate, ({ actor, query }) =>
    staffSheetTemplate(actor, query.format),
  ),
  route(sheets.exportEmployees, ({ context, actor, query }) =>
    exportStaffSheet(context, actor, query),
  ),
  route(batches.listEmployeeIds, ({ context, actor, query }) =>
    findEmployeeIds(context, actor, query),
  ),
  route(batches.moveManyEmployees, ({ context, actor, body }) => moveMany(context, actor, body)),
  route(batches.inviteManyEmployees, ({ context, actor, body }) =>
    inviteMany(context, actor, body.employeeIds),
  ),
];
