import { reportKinds } from '@prumo/core/rules/reports/kinds';
import { pick } from 'es-toolkit/object/pick';

// Addresses by route name. One with a `{placeholder}` is visited where the company has that record.

const own = {
  Home: ['/'],
  Punch: ['/punch'],
  Receipt: ['/receipts/{punchId}'],
  Sync: ['/sync'],
  Records: ['/records?month=2027-03'],
  Mirror: ['/mirror', '/mirror/{employeeId}?month=2027-03'],
  Day: ['/days/{employeeId}/2027-03-04', '/days/{employeeId}/2027-04-02'],
  Bank: ['/bank', '/bank/{employeeId}'],
  Requests: ['/requests'],
  NewRequest: ['/requests/new', '/requests/new?type=absence'],
  Notices: ['/notices'],
  MySchedule: ['/my-schedule'],
  MyVacations: ['/my-vacations'],
  VacationRequest: ['/my-vacations/new'],
  Profile: ['/profile'],
  NotFound: ['/nowhere'],
};

const management = {
  BankEntry: ['/bank/{employeeId}/new'],
  Dashboard: ['/dashboard'],
  DashboardList: ['/dashboard/late'],
  Approvals: ['/approvals'],
  Deputies: ['/deputies'],
  Treatment: ['/treatment'],
  TeamMirrors: ['/team-mirrors?month=2027-03'],
  Monitor: ['/monitor'],
  Events: ['/events', '/events?view=photos', '/events?punchId={punchId}'],
  Employees: ['/employees'],
  Employee: ['/employees/{employeeId}'],
  Vacations: ['/vacations', '/vacations?view=calendar&month=2027-05', '/vacations?view=balances'],
  Roster: ['/roster', '/roster?teamId={teamId}&month=2027-05'],
  PersonVacations: ['/vacations/of/{employeeId}'],
  Closing: ['/closing', '/closing?month=2027-03&teamId={teamId}'],
  Breaches: ['/reports/breaches/overtime?month=2027-03'],
  Reports: [...reportKinds, 'breaches'].map((kind) => `/reports?month=2027-03&kind=${kind}`),
  Payroll: ['/payroll?month=2027-03'],
  PayrollTotals: ['/payroll/totals?month=2027-03'],
  Inspection: ['/inspection'],
};

const administration = {
  PayrollCodes: ['/payroll/codes'],
  PayrollEmployeeCodes: ['/payroll/employees'],
  PayrollLayouts: ['/payroll/layouts'],
  PayrollLayoutEditor: ['/payroll/layouts/edit/{layoutId?}'],
  EmployeeEditor: ['/employees/edit/{employeeId?}'],
  EmployeeImport: ['/employees/import'],
  FinalStatement: ['/employees/{leaverId}/final-statement'],
  Teams: ['/teams'],
  TeamEditor: ['/teams/edit/{teamId?}'],
  Reasons: ['/reasons'],
  ReasonEditor: ['/reasons/edit/{reasonId?}'],
  Positions: ['/positions'],
  PositionEditor: ['/positions/edit/{positionId?}'],
  Shifts: ['/shifts'],
  ShiftEditor: ['/shifts/edit/{shiftId?}'],
  Holidays: ['/holidays'],
  HolidayEditor: ['/holidays/edit/{holidayId?}'],
  VacationEditor: ['/vacations/edit/{vacationId?}'],
  Clocks: ['/clocks'],
  ClockEditor: ['/clocks/edit/{clockId?}'],
  ClockImport: ['/clocks/import/{clockId}'],
  Terminals: ['/terminals'],
  TerminalEditor: ['/terminals/edit/{terminalId?}'],
  Parameters: ['/parameters'],
  Agreements: ['/agreements'],
  AgreementEditor: ['/agreements/edit/{agreementId?}'],
  Differences: ['/agreements/differences'],
  BankSettlement: ['/bank-settlement?month=2027-04'],
  Company: ['/company'],
  BranchClosings: ['/closing/branches'],
  Sites: ['/sites'],
  SiteEditor: ['/sites/edit/{siteId?}'],
  NewBranch: ['/company/new-branch'],
  Compliance: ['/compliance'],
  Audit: ['/audit'],
  ChangeLog: ['/change-log'],
};

export const stopsOf = {
  visitor: {
    SignIn: ['/sign-in'],
    SignUp: ['/sign-up'],
    ForgotPassword: ['/forgot-password'],
    ResetPassword: ['/reset-password?token={inviteToken}'],
    Invite: ['/invite?token={inviteToken}'],
    Activate: ['/activate'],
    TerminalEnrolment: ['/enrol-terminal'],
    CheckReceipt: ['/check/{receiptCode}', '/check'],
  },
  newcomer: { CompanySetup: ['/company-setup'] },
  leaver: { EmploymentEnded: ['/employment-ended'] },
  terminal: { TerminalPunch: ['/terminal'] },
  revokedTerminal: { TerminalRevoked: ['/terminal-revoked'] },
  employee: own,
  accountant: pick({ ...own, ...management }, [
    'Home',
    'TeamMirrors',
    'Day',
    'Bank',
    'Payroll',
    'Inspection',
  ]),
  manager: { ...own, ...management },
  admin: { ...own, ...management, ...administration },
  founder: { ...own, ...management, ...administration },
};

/** `[name, address]` pairs. Without its record, an `{optional?}` id opens the editor of a new one. */
export const addressesOf = (stops, ids) =>
  Object.entries(stops).flatMap(([screen, patterns]) =>
    patterns
      .map((pattern) => pattern.replace(/\{(\w+)\??\}/, (blank, id) => ids[id] ?? blank))
      .map((address) => address.replace(/\/\{\w+\?\}/, ''))
      .filter((address) => !address.includes('{'))
      .map((address, index) => [`${screen}-${index + 1}`, address]),
  );

const look = (width, locale, colorScheme, textScale = 1) => ({
  width,
  locale,
  colorScheme,
  textScale,
});

/** For the screens outside the drawer, which each take all of them. */
export const looks = [
  look(360, 'pt-BR', 'light'),
  look(768, 'en-GB', 'dark'),
  look(1366, 'pt-BR', 'light', 2),
];

/** For the many dialogs and steps inside screens: the least room there can be, and a desktop. */
export const extremeLooks = [look(360, 'pt-BR', 'light', 2), look(1366, 'en-GB', 'dark')];

export const tours = [
  { role: 'admin', company: 'busy', ...look(360, 'pt-BR', 'light') },
  { role: 'admin', company: 'busy', ...look(768, 'en-GB', 'light') },
  { role: 'founder', company: 'busy', ...look(1366, 'pt-BR', 'dark', 2) },
  { role: 'founder', company: 'empty', ...look(360, 'en-GB', 'light', 2) },
  { role: 'admin', company: 'empty', ...look(360, 'pt-BR', 'dark') },
  { role: 'manager', company: 'busy', ...look(1366, 'en-GB', 'light') },
  { role: 'accountant', company: 'busy', ...look(360, 'pt-BR', 'light') },
  { role: 'employee', company: 'busy', ...look(360, 'en-GB', 'dark', 2) },
  { role: 'employee', company: 'empty', ...look(1366, 'en-GB', 'light') },
];
