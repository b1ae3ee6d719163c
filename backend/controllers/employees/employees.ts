import {
  employeeEndpoints,
  inviteEmployee,
  unlinkEmployeeLogin,
} from '@prumo/core/contracts/employees/employees';
import { downloadFinalStatement, getFinalStatement } from '@prumo/core/contracts/employees/leavers';
import { route } from '../../http/route';
import { addEmployee } from '../../services/employees/add';
import { changeEmployee } from '../../services/employees/change';
import { inviteAgain } from '../../services/employees/invite';
import { findEmployees, readEmployee } from '../../services/employees/read';
import {
  printFinalStatement,
  readFinalStatement,
} from '../../services/payroll/leavers/final-statement';
import { unlinkLogin } from '../../services/employees/unlink';

const { list, get, create, update } = employeeEndpoints;

export const employeeRoutes = [
  route(list, ({ context, actor, query }) => findEmployees(context, actor, query)),
  route(get, ({ context, actor, params }) => readEmployee(context.db, actor, params.id)),
  route(create, ({ context, actor, body }) => addEmployee(context, actor, body)),
  route(update, ({ context, actor, params, body }) =>
    changeEmployee(context, actor, params.id, body),
  ),
  route(inviteEmployee, ({ context, actor, params }) => inviteAgain(context, actor, params.id)),
  route(unlinkEmployeeLogin, ({ context, actor, params }) =>
    unlinkLogin(context, actor, params.id),
  ),
  route(getFinalStatement, ({ context, actor, params }) =>
    readFinalStatement(context, actor, params.id),
  ),
  route(downloadFinalStatement, ({ context, actor, params }) =>
    printFinalStatement(context, actor, params.id),
  ),
];
