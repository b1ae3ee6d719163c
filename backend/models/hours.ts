import { recordOf } from '@prumo/core/record-of';
import { entryOrigins, type RatedCredit } from '@prumo/core/rules/hours/bank/movements';
import type { BankPosition } from '@prumo/core/rules/hours/bank/position';
import type { BankSummary } from '@prumo/core/rules/hours/bank/summary';
import { dayKinds } from '@prumo/core/rules/hours/plan/day-plan';
import type {
  DayExplanation,
  Mark,
  OvertimePart,
  Warning,
} from '@prumo/core/rules/hours/settled-day';
import type { Figure } from '@prumo/core/rules/reports/figures';
import { breakModes, type DayTimes } from '@prumo/core/rules/schedules/shift-definition';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  pgView,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';
import { owningCompany } from './company';
import { owningEmployee } from './employees';

const minutes = () => integer().notNull();

/** What charts add up by date. Their index names nobody, so the many days that are alike share an entry. */
const chartedColumns = [
  'provisional',
  'absent',
  'markCount',
  'expectedMin',
  'bankMin',
  'excusedMin',
  'lateMin',
  'payrollOvertimeMin',
] as const;

/** What is added up by person. An index holds these too, which halves the time of a month's sums. */
const reportedColumns = [
  'provisional',
  'incomplete',
  'absent',
  'markCount',
  'warningCount',
  'expectedMin',
  'workedMin',
  'balanceMin',
  'overtimeMin',
  'bankMin',
  'nightMin',
  'absenceMin',
  'excusedMin',
  'bankLeaveMin',
  'lateMin',
  'missingBreakMin',
  'missingRestMin',
  'onCallMin',
  'payrollOvertimeMin',
  'payrollNightMin',
  'payrollNightCountedMin',
  'payrollDeficitMin',
  'payrollAbsenceMin',
  'kind',
] as const;

/**
 * A `SettledDay` for each tracked date up to today, and for any other that has punches. It is
 * written in bulk and derived from other tables, so it spares itself the cost of foreign keys.
 */
export const settledDays = pgTable(
  'settled_days',
  {
    companyId: uuid().notNull(),
    employeeId: uuid().notNull(),
    date: date().notNull(),
    plannedMin: minutes(),
    excusedMin: minutes(),
    expectedMin: minutes(),
    workedMin: minutes(),
    nightMin: minutes(),
    balanceMin: minutes(),
    overtimeMin: minutes(),
    deficitMin: minutes(),
    absenceMin: minutes(),
    unpaidMin: minutes(),
    unexcusedMin: minutes(),
    bankLeaveMin: minutes(),
    missingBreakMin: minutes(),
    missingRestMin: minutes(),
    onCallMin: minutes(),
    lateMin: minutes(),
    bankMin: minutes(),
    payrollOvertimeMin: minutes(),
    payrollNightMin: minutes(),
    payrollNightCountedMin: minutes(),
    payrollDeficitMin: minutes(),
    payrollAbsenceMin: minutes(),
    markCount: integer()
      .notNull()
      .generatedAlwaysAs(sql`json_array_length(marks)`),
    warningCount: integer()
      .notNull()
      .generatedAlwaysAs(sql`jsonb_array_length(warnings)`),
    endsAt: bigint({ mode: 'number' }).notNull(),
    provisional: boolean().notNull(),
    incomplete: boolean().notNull(),
    inverted: boolean().notNull(),
    absent: boolean().notNull(),
    offsetsRestCredit: boolean().notNull(),
    losesRest: boolean().notNull(),
    planChanged: boolean().notNull(),
    bankExpiresOn: date(),
    latePunchId: uuid(),
    shiftId: uuid(),
    kind: text({ enum: dayKinds }).notNull(),
    breakMode: text({ enum: breakModes }).notNull(),
    holidayName: text(),
    warnings: jsonb().$type<Warning[]>().notNull(),
    overtime: jsonb().$type<OvertimePart[]>().notNull(),
    times: jsonb().$type<DayTimes>(),
    marks: json().$type<Mark[]>().notNull(),
    explanation: json().$type<DayExplanation>().notNull(),
    /** A hash of the day, by which settling knows that a row can stay as it is. */
    fingerprint: text(),
  },
  (table) => [
    primaryKey({ columns: [table.employeeId, table.date] }),
    index('settled_days_by_date').on(
      table.companyId,
      table.date,
      table.employeeId,
      ...reportedColumns.map((name) => table[name]),
    ),
    index('settled_days_charted').on(
      table.companyId,
      table.date,
      ...chartedColumns.map((name) => table[name]),
    ),
    index('settled_days_with_overtime')
      .on(table.companyId, table.date)
      .where(sql`overtime <> '[]'`),
    index('settled_days_incomplete')
      .on(table.employeeId, table.date)
      .where(sql`incomplete`),
    index('settled_days_in_doubt')
      .on(table.companyId, table.date, table.incomplete, table.inverted, table.absent)
      .where(sql`incomplete or inverted or absent`),
    index('settled_days_deducted')
      .on(table.employeeId, table.date)
      .where(sql`payroll_absence_min > 0 or loses_rest`),
    index('settled_days_by_late_punch')
      .on(table.latePunchId)
      .where(sql`late_punch_id is not null`),
  ],
);

export const summedFigures = [
  'plannedDays',
  'workedDays',
  'attendedDays',
  'absentDays',
  'incompleteDays',
  'expectedMin',
  'workedMin',
  'balanceMin',
  'overtimeMin',
  'creditMin',
  'debitMin',
  'payrollOvertimeMin',
  'nightMin',
  'absenceMin',
  'excusedDays',
  'excusedMin',
  'bankLeaveMin',
  'vacationDays',
  'payrollAbsenceDays',
  'payrollDeficitMin',
  'onTimeDays',
  'lateDays',
  'lateMin',
  'missingBreakMin',
  'missingRestMin',
  'warnings',
] as const satisfies Figure[];
export type SummedFigure = (typeof summedFigures)[number];

/** What a person's finished days of a pay period add up to, so that a report reads one row for thirty. */
export const periodSums = pgTable(
  'period_sums',
  {
    employeeId: uuid().notNull(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    ...recordOf(summedFigures, minutes),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.lastDay] })],
);

/**
 * Where the passing of time alone will change a person's days. Whoever settles them locks this
 * row, and a person without one is settled from the start.
 */
export const settlementCursors = pgTable('settlement_cursors', {
  employeeId: uuid().primaryKey(),
  /** The first date that was not over. Both are null when only a change can bring anything new. */
  openFrom: date(),
  dueAt: moment(),
  /** If this is still to come, the clock was ahead, and days were settled before they were over. */
  settledAt: moment(),
});

const bankEntryColumns = () => ({
  id: randomId(),
  companyId: owningCompany(),
  employeeId: owningEmployee(),
  /** Orders the entries of one date. */
  position: integer().notNull().generatedAlwaysAsIdentity(),
  date: date().notNull(),
  origin: text({ enum: entryOrigins }).notNull(),
  /** A credit is positive, a debit or a payout negative. */
  minutes: minutes(),
  /** These two are described on `BankMovement`. */
  rates: jsonb().$type<RatedCredit[]>().notNull(),
  offsetsRestCredit: boolean().notNull(),
  expiresOn: date(),
  reason: text().notNull(),
  authorName: text().notNull(),
  createdAt: moment().notNull(),
  /** Shared by the entries of one settlement. */
  settlementId: uuid(),
});

/** Everything that an admin posted. Each day's own movement is its `bankMin`. */
export const postedBankEntries = pgTable('bank_entries', bankEntryColumns(), (table) => [
  index('bank_entries_by_employee').on(table.employeeId, table.date),
  index('bank_entries_by_date').on(table.companyId, table.date),
]);

export const undoneSettlements = pgTable('undone_settlements', {
  settlementId: uuid().primaryKey(),
  companyId: owningCompany(),
  reason: text().notNull(),
  authorName: text().notNull(),
  createdAt: moment().notNull(),
});

/** The entries that count: all but those of a settlement that was undone. */
export const bankEntries = pgView('counted_bank_entries', bankEntryColumns()).existing();

/** A bank today or at the end of a pay period, so that no balance replays more than one period's days. */
export const bankCheckpoints = pgTable(
  'bank_checkpoints',
  {
    employeeId: uuid().notNull(),
    date: date().notNull(),
    position: json().$type<BankPosition>().notNull(),
    /** Of that position on that date, so that a month's report reads nobody's list of credits. */
    summary: json().$type<BankSummary>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.date] })],
);
