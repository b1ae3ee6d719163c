import type { Route } from '../http/route';
import { accountSecurityRoutes } from './access/account-security';
import { activationRoutes } from './access/activation';
import { authRoutes } from './access/auth';
import { serverRoutes } from './access/server';
import { fileRoutes } from './clock/files';
import { punchRoutes } from './clock/punches';
import { receiptRoutes } from './clock/receipts';
import { reminderRoutes } from './clock/reminders';
import { terminalRoutes } from './clock/terminals';
import { adminRoutes } from './company/admins';
import { companyRoutes } from './company/companies';
import { parameterRoutes } from './company/parameters';
import { positionRoutes } from './company/positions';
import { teamRoutes } from './company/teams';
import { bankRoutes } from './hours/bank';
import { dayRoutes } from './hours/days';
import { changeLogRoutes } from './management/change-log';
import { oversightRoutes } from './management/oversight';
import { periodRoutes } from './management/periods';
import { punchReviewRoutes } from './management/punch-reviews';
import { requestRoutes } from './management/requests';
import { badgeRoutes } from './people/badges';
import { employeeBatchRoutes } from './people/employee-batches';
import { employeeRoutes } from './people/employees';
import { privacyRoutes } from './people/privacy';
import { inspectionRoutes } from './reports/inspection';
import { payrollRoutes } from './reports/payroll';
import { reportRoutes } from './reports/reports';
import { holidayRoutes } from './schedules/holidays';
import { planChangeRoutes } from './schedules/plan-changes';
import { shiftRoutes } from './schedules/shifts';
import { vacationRoutes } from './schedules/vacations';

export const routes: Route[] = [
  activationRoutes,
  authRoutes,
  accountSecurityRoutes,
  serverRoutes,
  fileRoutes,
  punchRoutes,
  receiptRoutes,
  reminderRoutes,
  terminalRoutes,
  adminRoutes,
  companyRoutes,
  parameterRoutes,
  positionRoutes,
  teamRoutes,
  bankRoutes,
  dayRoutes,
  changeLogRoutes,
  oversightRoutes,
  periodRoutes,
  punchReviewRoutes,
  requestRoutes,
  badgeRoutes,
  employeeBatchRoutes,
  employeeRoutes,
  privacyRoutes,
  inspectionRoutes,
  payrollRoutes,
  reportRoutes,
  holidayRoutes,
  planChangeRoutes,
  shiftRoutes,
  vacationRoutes,
].flat();

const overManyPeople = [...oversightRoutes, ...employeeBatchRoutes];

/** It may go through everyone's days, or it draws a document. The one public download is a stored file. */
export function isLongWork(route: Route) {
  const { slow, download, access } = route.endpoint;
  return slow || (download && access !== 'public') || overManyPeople.includes(route);
}
