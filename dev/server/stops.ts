import { reportKinds } from '@prumo/core/rules/reports/kinds';
import { pick } from 'es-toolkit/object/pick';

// Every route's addresses, for the walk and the benchmark. A test of the walk fails if one is missing.

const own = {
  Home: ['/'],
  Punch: ['/punch'],
  Receipt: ['/receipts/{punchId}'],
  Sync: ['/sync'],
  Records: ['/records?month={lastMonth}'],
  Mirror: ['/mirror', '/mirror/{employeeId}?month={lastMonth}'],
  Day: ['/days/{employeeId}/{pastDate}', '/days/{employeeId}/{recentDate}'],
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
  TeamMirrors: ['/team-mirrors?month={lastMonth}'],
  Monitor: ['/monitor'],
  Events: ['/events', '/events?view=photos', '/events?punchId={punchId}'],
  Employees: ['/employees'],
  Employee: ['/employees/{employeeId}'],
  Vacations: [
    '/vacations',
    '/vacations?view=calendar&month={nextMonth}',
    '/vacations?view=balances',
  ],
  Roster: ['/roster', '/roster?teamId={teamId}&month={nextMonth}'],
  PersonVacations: ['/vacations/of/{employeeId}'],
  Closing: ['/closing', '/closing?month={lastMonth}&teamId={teamId}'],
  Breaches: ['/reports/breaches/overtime?month={lastMonth}'],
  Reports: [...reportKinds, 'breaches'].map((kind) => `/reports?month={lastMonth}&kind=${kind}`),
  Payroll: ['/payroll?month={lastMonth}'],
  PayrollTotals: ['/payroll/totals?month={lastMonth}'],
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
  BankSettlement: ['/bank-settlement?month={thisMonth}'],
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

export type Stops = Record<string, string[]>;

/**
 * `[name, address]` pairs. Without its record, an `{optional?}` id opens the editor of a new one, and
 * any other `{blank}` stays as it is.
 */
export const fillAddresses = (stops: Stops, values: Partial<Record<string, string>>) =>
  Object.entries(stops).flatMap(([screen, patterns]) =>
    patterns
      .map((pattern) =>
        pattern.replace(/\{(\w+)\??\}/g, (blank, name: string) => values[name] ?? blank),
      )
      .map((address) => address.replace(/\/\{\w+\?\}/, ''))
      .map((address, index) => [`${screen}-${index + 1}`, address] as const),
  );
