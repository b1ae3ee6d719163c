import { agreementScreens } from './admin/agreement-screens';
import { branchScreens } from './admin/branch-screens';
import { changeLogScreens } from './admin/change-log-screens';
import { clockScreens } from './admin/clock-screens';
import { companyScreens } from './admin/company-screens';
import { employeeScreens } from './admin/employee-screens';
import { inspectionScreens } from './admin/inspection-screens';
import { siteScreens } from './admin/site-screens';
import { scheduleScreens } from './admin/schedule-screens';
import { terminalAdminScreens } from './admin/terminal-screens';
import { hoursScreens } from './employee/hours-screens';
import { noticeScreens } from './employee/notice-screens';
import { ownScreens } from './employee/own-screens';
import { punchScreens } from './employee/punch-screens';
import { requestScreens } from './employee/request-screens';
import { ownVacationScreens } from './employee/vacation-screens';
import { closingScreens } from './manager/closing-screens';
import { oversightScreens } from './manager/oversight-screens';
import { payrollScreens } from './manager/payroll-screens';
import { rosterScreens } from './manager/roster-screens';
import { reportScreens } from './manager/report-screens';
import { requestReviewScreens } from './manager/request-screens';
import { vacationScreens } from './manager/vacation-screens';
import { treatmentScreens } from './manager/treatment-screens';

/** One route per screen, whatever the role, so that a link means the same to everyone. */
export const memberScreens = [
  ownScreens,
  punchScreens,
  hoursScreens,
  requestScreens,
  noticeScreens,
  rosterScreens,
  ownVacationScreens,
  vacationScreens,
  oversightScreens,
  requestReviewScreens,
  treatmentScreens,
  closingScreens,
  changeLogScreens,
  reportScreens,
  payrollScreens,
  inspectionScreens,
  employeeScreens,
  branchScreens,
  siteScreens,
  companyScreens,
  scheduleScreens,
  agreementScreens,
  terminalAdminScreens,
  clockScreens,
].flat();
