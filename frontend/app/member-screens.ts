import { inspectionScreens } from './admin/inspection-screens';
import { organisationScreens } from './admin/organisation-screens';
import { peopleScreens } from './admin/people-screens';
import { scheduleScreens } from './admin/schedule-screens';
import { terminalAdminScreens } from './admin/terminal-screens';
import { hoursScreens } from './employee/hours-screens';
import { ownScreens } from './employee/own-screens';
import { punchScreens } from './employee/punch-screens';
import { requestScreens } from './employee/request-screens';
import { oversightScreens } from './manager/oversight-screens';
import { reportScreens } from './manager/report-screens';
import { reviewScreens } from './manager/review-screens';

/** One route per screen, whatever the role, so that a link means the same to everyone. */
export const memberScreens = [
  ownScreens,
  punchScreens,
  hoursScreens,
  requestScreens,
  oversightScreens,
  reviewScreens,
  reportScreens,
  inspectionScreens,
  peopleScreens,
  organisationScreens,
  scheduleScreens,
  terminalAdminScreens,
].flat();
