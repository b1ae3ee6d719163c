import {
  changePayrollSettings,
  exportPayroll,
  exportPayrollTotals,
  getPayrollSettings,
  getPayrollTotals,
  listEmployeeCodes,
  setEmployeeCode,
} from '@prumo/core/contracts/payroll/payroll';
import { getPayrollCheck } from '@prumo/core/contracts/payroll/check';
import { payrollLayoutEndpoints } from '@prumo/core/contracts/payroll/layouts';
import { exportLeaves } from '@prumo/core/contracts/payroll/leaves';
import { route } from '../../http/route';
import { checkPayroll } from '../../services/payroll/check';
import { changeEmployeeCode, findEmployeeCodes } from '../../services/payroll/employee-codes';
import { downloadPayroll } from '../../services/payroll/export-payroll';
import { downloadPayrollTotals } from '../../services/payroll/export-totals';
import { addLayout, changeLayout, findLayouts, readLayout } from '../../services/payroll/layouts';
import { downloadLeaves } from '../../services/payroll/leaves-file';
import { savePayrollSettings, readPayrollSettings } from '../../services/payroll/settings';
import { readPayrollTotals } from '../../services/payroll/totals';

const { list, get, create, update } = payrollLayoutEndpoints;

export const payrollRoutes = [
  route(getPayrollTotals, ({ context, actor, query }) => readPayrollTotals(context, actor, query)),
  route(getPayrollCheck, ({ context, actor, query }) => checkPayroll(context, actor, query)),
  route(exportPayrollTotals, ({ context, actor, query }) =>
    downloadPayrollTotals(context, actor, query),
  ),
  route(exportPayroll, ({ context, actor, params, query }) =>
    downloadPayroll(context, actor, params.layout, query),
  ),
  route(exportLeaves, ({ context, actor, query }) => downloadLeaves(context, actor, query)),
  route(getPayrollSettings, ({ context, actor }) => readPayrollSettings(context.db, actor)),
  route(changePayrollSettings, ({ context, actor, body }) =>
    savePayrollSettings(context, actor, body),
  ),
  route(listEmployeeCodes, ({ context, actor, query }) => findEmployeeCodes(context, actor, query)),
  route(setEmployeeCode, ({ context, actor, params, body }) =>
    changeEmployeeCode(context, actor, params.id, body.code),
  ),
  route(list, ({ context, actor, query }) => findLayouts(context, actor, query)),
  route(get, ({ context, actor, params }) => readLayout(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addLayout(context, actor, body)),
  route(update, ({ context, actor, params, body }) =>
    changeLayout(context, actor, params.id, body),
  ),
];
