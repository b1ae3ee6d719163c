import type { Route } from '../http/route';
import { accountSecurityRoutes } from './auth/account-security';
import { activationRoutes } from './activation/activation';
import { authRoutes } from './auth/auth';
import { branchRoutes } from './branches/branches';
import { serverRoutes } from './server/status';
import { clockRoutes } from './clocks/clocks';
import { fileRoutes } from './files/files';
import { punchRoutes } from './punches/punches';
import { receiptRoutes } from './receipts/receipts';
import { reminderRoutes } from './punches/reminders';
import { terminalRoutes } from './terminals/terminals';
import { treatmentRoutes } from './treatment/treatment';
import { adminRoutes } from './company/admins';
import { apiKeyRoutes } from './api-keys/api-keys';
import { deputyRoutes } from './company/deputies';
import { companyRoutes } from './company/companies';
import { agreementRoutes } from './agreements/agreements';
import { parameterRoutes } from './agreements/parameters';
import { positionRoutes } from './company/positions';
import { siteRoutes } from './sites/sites';
import { teamRoutes } from './company/teams';
import { bankRoutes } from './hours/bank';
import { dayRoutes } from './hours/days';
import { changeLogRoutes } from './change-log/change-log';
import { noticeRoutes } from './notices/notices';
import { oversightRoutes } from './oversight/oversight';
import { periodRoutes } from './closing/periods';
import { signatureRoutes } from './closing/signatures';
import { punchReviewRoutes } from './requests/punch-reviews';
import { reasonRoutes } from './requests/reasons';
import { requestRoutes } from './requests/requests';
import { badgeRoutes } from './employees/badges';
import { employeeBatchRoutes } from './employees/batches';
import { employeeRoutes } from './employees/employees';
import { privacyRoutes } from './privacy/privacy';
import { inspectionRoutes } from './inspection/inspection';
import { payrollRoutes } from './payroll/payroll';
import { repeatRoutes } from './repeats/repeats';
import { reportRoutes } from './reports/reports';
import { planRequestRoutes } from './rosters/requests';
import { rosterRoutes } from './rosters/rosters';
import { holidayRoutes } from './schedules/holidays';
import { planChangeRoutes } from './schedules/plan-changes';
import { shiftRoutes } from './schedules/shifts';
import { vacationPlanningRoutes } from './vacations/planning';
import { vacationRequestRoutes } from './vacations/requests';
import { timelineRoutes } from './timelines/timelines';
import { vacationRoutes } from './vacations/vacations';

export const routes: Route[] = [
  activationRoutes,
  authRoutes,
  accountSecurityRoutes,
  serverRoutes,
  fileRoutes,
  clockRoutes,
  punchRoutes,
  receiptRoutes,
  reminderRoutes,
  terminalRoutes,
  adminRoutes,
  apiKeyRoutes,
  deputyRoutes,
  companyRoutes,
  parameterRoutes,
  agreementRoutes,
  positionRoutes,
  branchRoutes,
  siteRoutes,
  teamRoutes,
  bankRoutes,
  dayRoutes,
  changeLogRoutes,
  noticeRoutes,
  treatmentRoutes,
  oversightRoutes,
  periodRoutes,
  signatureRoutes,
  punchReviewRoutes,
  reasonRoutes,
  requestRoutes,
  badgeRoutes,
  employeeBatchRoutes,
  employeeRoutes,
  privacyRoutes,
  inspectionRoutes,
  payrollRoutes,
  repeatRoutes,
  reportRoutes,
  holidayRoutes,
  planChangeRoutes,
  shiftRoutes,
  rosterRoutes,
  planRequestRoutes,
  timelineRoutes,
  vacationRoutes,
  vacationRequestRoutes,
  vacationPlanningRoutes,
].flat();

const overManyPeople = [...oversightRoutes, ...treatmentRoutes, ...employeeBatchRoutes];

/** It may go through everyone's days, or it draws a document. The one public download is a stored file. */
export function isLongWork(route: Route) {
  const { slow, download, access } = route.endpoint;
  return slow || (download && access !== 'public') || overManyPeople.includes(route);
}
