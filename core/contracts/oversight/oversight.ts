import * as z from 'zod';
import { presenceStates } from '../../rules/oversight/presence';
import { addDays } from '../../time/calendar';
import type { DateRange, LocalDate } from '../../time/units';
import { punch, punchEvents } from '../punches/punches';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { bankSummary } from '../hours/bank';
import { settledDay } from '../hours/settled-day';
import { pageOf, searchQuery } from '../paging';
import { problem } from '../refusal';

/** How far back the dashboard looks, today included. An incomplete day waits to be fixed, so it stays longer. */
export const RECENT_DAYS = 7;
export const UNFIXED_DAYS = 45;

export const TREND_DAYS = 28;

/** A terminal calls in every minute. */
export const SILENT_AFTER_MIN = 60;

/** Someone who is `late` is in one of the other groups too. */
export const presenceGroups = [...presenceStates, 'late'] as const;
export type PresenceGroup = (typeof presenceGroups)[number];

export const dayFlags = ['incomplete', 'absence', 'warning'] as const;
export type DayFlag = (typeof dayFlags)[number];

export const datesOfFlag = (flag: DayFlag, today: LocalDate): DateRange => ({
  from: addDays(today, 1 - (flag === 'warning' ? RECENT_DAYS : UNFIXED_DAYS)),
  to: today,
});

export const bankGroups = ['credit', 'debt', 'expiring', 'due'] as const;
export type BankGroup = (typeof bankGroups)[number];

/** `unaccepted` is a personal punch with clock drift that waits for a manager. */
export const eventFilters = ['any', 'unaccepted', 'annulled', ...punchEvents] as const;
export type EventFilter = (typeof eventFilters)[number];

export const watchedEvents = [
  'unaccepted',
  'off_site',
  'mocked_position',
  'outdated_identification',
] as const;

const dashboard = z.object({
  asOf: z.string(),
  today: z.string(),
  headcount: z.number(),
  presence: z.record(z.enum(presenceGroups), z.number()),
  pendingRequests: z.number(),
  days: z.record(z.enum(dayFlags), z.number()),
  events: z.record(z.enum(watchedEvents), z.number()),
  trend: z.array(z.object({ date: z.string(), absentDays: z.number(), lateDays: z.number() })),
  silentTerminals: z.number(),
  refusedPunches: z.number(),
  /** Minutes are never negative; the group gives their sign. */
  bank: z.record(z.enum(bankGroups), z.object({ people: z.number(), minutes: z.number() })),
});
export type Dashboard = z.infer<typeof dashboard>;

const teamMember = z.object({
  employeeId: z.string(),
  employeeName: z.string(),
  teamName: z.string(),
});

const spans = z.array(z.object({ start: z.number(), end: z.number() }));

const memberPresence = teamMember.extend({
  state: z.enum(presenceStates),
  date: z.string(),
  dueAt: z.string().nullable(),
  lastPunchAt: z.string().nullable(),
  lastPunchId: z.string().nullable(),
  lateMin: z.number(),
  latePunchId: z.string().nullable(),
  /** In epoch milliseconds. A pair that is still open runs up to now. */
  planned: spans,
  worked: spans,
});
export type MemberPresence = z.infer<typeof memberPresence>;

const flaggedDay = teamMember.extend(settledDay.pick({ date: true, warnings: true }).shape).extend({
  markTimes: z.array(z.string()),
});

const memberBank = teamMember.extend({ minutes: z.number(), bank: bankSummary });
export type MemberBank = z.infer<typeof memberBank>;

const silentTerminal = z.object({
  id: z.string(),
  name: z.string(),
  lastSeenAt: z.string(),
  queueLength: z.number(),
});
export type SilentTerminal = z.infer<typeof silentTerminal>;

const refusedPunch = teamMember.extend({
  id: z.string(),
  at: z.string(),
  terminalName: z.string(),
  code: z.string(),
  message: z.string(),
});
export type RefusedPunch = z.infer<typeof refusedPunch>;

const lastPunch = teamMember.extend({ state: z.enum(presenceStates), punch: punch.nullable() });
export type LastPunch = z.infer<typeof lastPunch>;

/** Without a team, all those that the caller leads. */
const ofTeam = z.object({ teamId: field.id.optional() });

const teamPage = searchQuery.omit({ active: true }).extend(ofTeam.shape);
export type TeamPageQuery = z.output<typeof teamPage>;

const watching = { method: 'GET', access: 'team:watch' } as const;

export const getDashboard = endpoint({
  ...watching,
  path: '/dashboard',
  summary: 'Who is in today, what needs attention, and the time bank’s totals',
  query: ofTeam,
  response: dashboard,
});

export const listPresence = endpoint({
  ...watching,
  path: '/dashboard/presence',
  summary: 'The people behind one of today’s numbers, by name',
  query: teamPage.extend({ group: z.enum(presenceGroups).optional() }),
  response: pageOf(memberPresence),
});

export const listFlaggedDays = endpoint({
  ...watching,
  path: '/dashboard/days',
  summary:
    'Open days that are incomplete, absent with no reason or broke a legal limit, latest first',
  query: teamPage.extend({ flag: z.enum(dayFlags) }),
  response: pageOf(flaggedDay),
});

export const listBanks = endpoint({
  ...watching,
  path: '/dashboard/banks',
  summary: 'The people behind one of the time bank’s totals, largest first',
  query: teamPage.extend({ group: z.enum(bankGroups) }),
  response: pageOf(memberBank),
});

export const listSilentTerminals = endpoint({
  ...watching,
  path: '/dashboard/terminals',
  summary: 'Terminals not heard from for over an hour',
  query: searchQuery.omit({ active: true }),
  response: pageOf(silentTerminal),
});

export const listRefusedPunches = endpoint({
  ...watching,
  path: '/dashboard/refused-punches',
  summary: 'Punches that terminals confirmed and the server refused in the last week, latest first',
  query: teamPage,
  response: pageOf(refusedPunch),
});

export const listLastPunches = endpoint({
  ...watching,
  path: '/monitor',
  summary: 'Each person’s last punch, by name',
  query: teamPage,
  response: pageOf(lastPunch),
});

export const getNeighbours = endpoint({
  method: 'GET',
  path: '/mirrors/neighbours',
  access: 'employees:list',
  summary: 'Who comes before and after a person, by name, among those employed in a month',
  /** Without a person, `nextId` is the first. */
  query: ofTeam.extend({ employeeId: field.id.optional(), month: field.month.optional() }),
  response: z.object({ previousId: z.string().nullable(), nextId: z.string().nullable() }),
});

const inOrder = ({ from, to }: Partial<DateRange>) => !from || !to || from <= to;
const outOfOrder = problem('ends_before_start', 'to');

export const eventDates = z
  .object({ from: field.date, to: field.date })
  .refine(inOrder, outOfOrder);

export const listEvents = endpoint({
  ...watching,
  path: '/events',
  summary: 'Find punches by person, team, dates, photo and event, latest first',
  query: teamPage
    .extend({
      employeeId: field.id.optional(),
      /** A week before `to` by default. */
      from: field.date.optional(),
      to: field.date.optional(),
      photo: field.flag.optional(),
      event: z.enum(eventFilters).optional(),
    })
    .refine(inOrder, outOfOrder),
  response: pageOf(punch),
});

const eventDetail = punch.extend({ workday: z.string() });
export type EventDetail = z.infer<typeof eventDetail>;

export const getEvent = endpoint({
  ...watching,
  path: '/events/:id',
  summary: 'A punch, and the workday that it belongs to',
  response: eventDetail,
});
