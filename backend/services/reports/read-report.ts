import type { Report, ReportQuery, ReportRow } from '@prumo/core/contracts/reports/reports';
import { ratesOf } from '@prumo/core/rules/hours/rates';
import type { Figure, Figures } from '@prumo/core/rules/reports/figures';
import { reportOutlines, type ReportKind } from '@prumo/core/rules/reports/kinds';
import { datesIn } from '@prumo/core/time/calendar';
import { sumBy } from 'es-toolkit/math/sumBy';
import { loadPayMonth } from '../../data/closed-periods';
import { oneStatementAtATime, type Queryable } from '../../data/database';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { loadBankFigures } from './bank-figures';
import { findLeftOut, isProvisional, loadCoverage } from './coverage';
import { daySums, sumDays, sumOvertime } from './day-sums';

const sumsAmong = (names: readonly string[]) =>
  Object.fromEntries(Object.entries(daySums).filter(([name]) => names.includes(name)));

function figuresOf(names: readonly Figure[], valueOf: (name: Figure) => number | undefined) {
  const figures: Figures = {};
  for (const name of names) figures[name] = valueOf(name) ?? 0;
  return figures;
}

const shareOf = (part?: number | null, rest?: number | null) =>
  part || rest ? (part ?? 0) / ((part ?? 0) + (rest ?? 0)) : null;

/** Worked out from the days, for one person and for all: an average of rates would be another figure. */
function ratiosOf(kind: ReportKind, days: Figures): Figures {
  if (kind === 'attendance') return { attendanceRate: shareOf(days.attendedDays, days.absentDays) };
  if (kind === 'performance') return { punctualityRate: shareOf(days.onTimeDays, days.lateDays) };
  return {};
}

async function openReport(
  db: Queryable,
  actor: Actor,
  kind: ReportKind,
  query: Partial<ReportQuery>,
) {
  const { month, range } = await loadPayMonth(db, actor, query.month);
  const { teamId } = query;
  const coverage = await loadCoverage(db, actor, range, { teamId, withLeavers: kind === 'bank' });
  const leftOut = await findLeftOut(coverage, actor, teamId);
  return { heading: { kind, month, ...range, leftOut }, coverage };
}

type OpenReport = Awaited<ReturnType<typeof openReport>>;

async function tableOf(actor: Actor, { heading, coverage }: OpenReport) {
  const { db, days, people } = coverage;
  const { kind } = heading;
  const { columns, series } = reportOutlines[kind];
  const names = [...new Set([...columns, ...series])];
  const [provisional, sumsByEmployee, bankOf, overtime] = await Promise.all([
    isProvisional(db, coverage),
    sumDays(db, days, 'employeeId', sumsAmong(names)),
    kind === 'bank' ? loadBankFigures(db, actor, coverage) : undefined,
    kind === 'overtime' ? sumOvertime(db, days) : undefined,
  ]);

  const overtimeOf = (some: typeof people) =>
    overtime && {
      rates: ratesOf(some.flatMap(({ employeeId }) => overtime.get(employeeId) ?? [])),
    };
  const rows = people.map((person): ReportRow => {
    const sums = sumsByEmployee.get(person.employeeId);
    const own = figuresOf(names, (name) => sums?.[name]);
    Object.assign(own, bankOf?.(person.employeeId, own), ratiosOf(kind, own));
    return Object.assign(own, person, overtimeOf([person]));
  });
  // Someone who left earlier stays while their bank holds or moves anything.
  const isOfInterest = (row: ReportRow) =>
    (row.terminatedOn ?? heading.from) >= heading.from || names.some((name) => row[name]);
  const totals = figuresOf(names, (name) => sumBy(rows, (row) => row[name] ?? 0));
  return {
    ...heading,
    provisional,
    totals: { ...totals, ...ratiosOf(kind, totals), ...overtimeOf(people) },
    rows: kind === 'bank' ? rows.filter(isOfInterest) : rows,
  };
}

async function seriesOf({ heading, coverage: { db, days } }: OpenReport) {
  const { series } = reportOutlines[heading.kind];
  const sumsByDate = await sumDays(db, days, 'date', sumsAmong(series));
  return datesIn(heading).map((date) => ({
    date,
    ...figuresOf(series, (name) => sumsByDate.get(date)?.[name]),
  }));
}

/** For a file, which has no chart. */
export async function readReportTable(
  context: Context,
  actor: Actor,
  kind: ReportKind,
  query: ReportQuery,
) {
  const db = oneStatementAtATime(context.db);
  return tableOf(actor, await openReport(db, actor, kind, query));
}

export async function readReport(
  { db }: Context,
  actor: Actor,
  kind: ReportKind,
  query: Partial<ReportQuery>,
): Promise<Report> {
  const report = await openReport(db, actor, kind, query);
  const [table, series] = await Promise.all([tableOf(actor, report), seriesOf(report)]);
  return { ...table, series };
}
