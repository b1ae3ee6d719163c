import type { Report, ReportQuery, ReportRow } from '@prumo/core/contracts/reports/reports';
import { recordOf } from '@prumo/core/record-of';
import { ratesOf, type RatedOvertime } from '@prumo/core/rules/hours/rates';
import type { Figure, Figures } from '@prumo/core/rules/reports/figures';
import { reportOutlines, type ReportKind } from '@prumo/core/rules/reports/kinds';
import { datesIn } from '@prumo/core/time/calendar';
import { and, not } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math/sumBy';
import { pick } from 'es-toolkit/object/pick';
import { loadPayMonth } from '../../data/closed-periods';
import { oneStatementAtATime, type Queryable } from '../../data/database';
import { summedFigures } from '../../models/hours';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { daySums } from '../hours/day-sums';
import { dayColumns, isDayAmong } from '../hours/settled-days';
import { loadBankFigures } from './bank-figures';
import { findLeftOut, isProvisional, startCoverage } from './coverage';
import { sumDays, sumOvertime, sumPeriod } from './day-sums';

const summedAmong = (names: readonly Figure[]) =>
  summedFigures.filter((figure) => names.includes(figure));

const figuresOf = (names: readonly Figure[], valueOf: (name: Figure) => Figures[Figure]): Figures =>
  recordOf(names, (name) => valueOf(name) ?? 0);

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
  const coverage = startCoverage(db, actor, range, { teamId, withLeavers: kind === 'bank' });
  return { heading: { kind, month, ...range }, teamId, ...coverage };
}

type OpenReport = Awaited<ReturnType<typeof openReport>>;

async function tableOf(actor: Actor, { heading, teamId, settled, whole }: OpenReport) {
  const { kind } = heading;
  const { columns, series } = reportOutlines[kind];
  const names = [...new Set([...columns, ...series])];
  const [{ people }, sumsByEmployee, overtime, bankOf, provisional, leftOut] = await Promise.all([
    whole,
    settled.then(({ db, only }) => sumPeriod(db, actor, heading, summedAmong(names), only)),
    kind === 'overtime' ? settled.then(({ db, days }) => sumOvertime(db, days)) : undefined,
    kind === 'bank' ? whole.then((all) => loadBankFigures(all.db, actor, all)) : undefined,
    whole.then((all) => isProvisional(all.db, all)),
    whole.then((all) => findLeftOut(all, actor, teamId)),
  ]);

  const rated = (parts: RatedOvertime[] = []) => overtime && { rates: ratesOf(parts) };
  const rows = people.map((person): ReportRow => {
    const sums: Figures | undefined = sumsByEmployee.get(person.employeeId);
    const own = figuresOf(names, (name) => sums?.[name]);
    Object.assign(own, bankOf?.(person.employeeId, own), ratiosOf(kind, own));
    return Object.assign(own, person, rated(overtime?.get(person.employeeId)));
  });
  // Someone who left earlier stays while their bank holds or moves anything.
  const isOfInterest = (row: ReportRow) =>
    (row.terminatedOn ?? heading.from) >= heading.from || names.some((name) => row[name]);
  const totals = figuresOf(names, (name) => sumBy(rows, (row) => row[name] ?? 0));
  return {
    ...heading,
    provisional,
    leftOut,
    totals: {
      ...totals,
      ...ratiosOf(kind, totals),
      ...rated(overtime && people.flatMap(({ employeeId }) => overtime.get(employeeId) ?? [])),
    },
    rows: kind === 'bank' ? rows.filter(isOfInterest) : rows,
  };
}

async function seriesOf(actor: Actor, { heading, settled }: OpenReport) {
  const { db, only } = await settled;
  // An untracked day adds to no series, so it need not be asked whose it is.
  const days = and(isDayAmong(actor, only, heading), not(dayColumns.provisional));
  const { series } = reportOutlines[heading.kind];
  const sumsByDate: Map<string, Figures> = await sumDays(
    db,
    days,
    'date',
    pick(daySums, summedAmong(series)),
  );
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
  const [series, table] = await Promise.all([seriesOf(actor, report), tableOf(actor, report)]);
  return { ...table, series };
}
