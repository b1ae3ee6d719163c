import accountGroup from '@iconify-icons/mdi/account-group-outline';
import account from '@iconify-icons/mdi/account-outline';
import beach from '@iconify-icons/mdi/beach';
import briefcase from '@iconify-icons/mdi/briefcase-outline';
import calendarAccount from '@iconify-icons/mdi/calendar-account-outline';
import calendarClock from '@iconify-icons/mdi/calendar-clock-outline';
import calendarLock from '@iconify-icons/mdi/calendar-lock-outline';
import calendarMonth from '@iconify-icons/mdi/calendar-month-outline';
import calendarStar from '@iconify-icons/mdi/calendar-star-outline';
import cashMultiple from '@iconify-icons/mdi/cash-multiple';
import chartBar from '@iconify-icons/mdi/chart-bar';
import checkDecagram from '@iconify-icons/mdi/check-decagram-outline';
import domain from '@iconify-icons/mdi/domain';
import fileCertificate from '@iconify-icons/mdi/file-certificate-outline';
import clockCheck from '@iconify-icons/mdi/clock-check-outline';
import history from '@iconify-icons/mdi/history';
import home from '@iconify-icons/mdi/home-outline';
import imageSearch from '@iconify-icons/mdi/image-search-outline';
import linkVariant from '@iconify-icons/mdi/link-variant';
import mapMarkerRadius from '@iconify-icons/mdi/map-marker-radius-outline';
import messageText from '@iconify-icons/mdi/message-text-outline';
import scaleBalance from '@iconify-icons/mdi/scale-balance';
import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import tableAccount from '@iconify-icons/mdi/table-account';
import tableEdit from '@iconify-icons/mdi/table-edit';
import tableClock from '@iconify-icons/mdi/table-clock';
import tablet from '@iconify-icons/mdi/tablet';
import tuneVariant from '@iconify-icons/mdi/tune-variant';
import viewDashboard from '@iconify-icons/mdi/view-dashboard-outline';

export const screenIcons = {
  Home: home,
  Punch: clockCheck,
  Records: calendarMonth,
  Mirror: tableClock,
  Bank: scaleBalance,
  Requests: messageText,
  MyVacations: beach,
  Dashboard: viewDashboard,
  Approvals: checkDecagram,
  Treatment: tableEdit,
  TeamMirrors: tableAccount,
  Monitor: mapMarkerRadius,
  Events: imageSearch,
  Closing: calendarLock,
  Reports: chartBar,
  Payroll: cashMultiple,
  Inspection: fileCertificate,
  Employees: account,
  Teams: accountGroup,
  Positions: briefcase,
  Shifts: calendarClock,
  Roster: calendarAccount,
  MySchedule: calendarClock,
  Holidays: calendarStar,
  Vacations: beach,
  Terminals: tablet,
  Company: domain,
  Parameters: tuneVariant,
  Compliance: shieldCheck,
  Audit: linkVariant,
  ChangeLog: history,
};

export { default as hardwareClockIcon } from '@iconify-icons/mdi/fingerprint';

export type MenuScreen = keyof typeof screenIcons;
