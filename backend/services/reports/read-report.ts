import type { Report, ReportQuery, ReportRow } from '@prumo/core/contracts/reports/reports';
import type { Figure, Figures } from '@prumo/core/rules/reports/figures';
import { reportOutlines, type ReportKind } from '@prumo/core/rules/reports/kinds';
import { datesIn } from '@prumo/core/time/calendar';
import { sumBy } from 'es-toolkit/math/sumBy';
import { loadPayMonth } from '../../data/closed-periods';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { loadBankFigures } from './bank-figures';
import { startCoverage } from './coverage';
import { daySums, sumDays } from './day-sums';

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
function ratesOf(kind: ReportKind, days: Figures): Figures {
  if (kind === 'attendance') return { attendanceRate: shareOf(days.attendedDays, days.absentDays) };
  if (kind === 'performance') return { punctualityRate: shareOf(days.onTimeDays, days.lateDays) };
  return {};
}

export async function readReport(
  { db }: Context,
  actor: Actor,
  kind: ReportKind,
  query: Partial<ReportQuery>,
): Promise<Report> {
  const { month, range } = await loadPayMonth(db, actor, query.month);
  const coverage = startCoverage(db, actor, range, query.teamId);
  const { columns, series } = reportOutlines[kind];
  const names = [...new Set([...columns, ...series])];
  const [{ people }, { sumsOf, provisional }, daily, bankOf] = await Promise.all([
    coverage.whole,
    coverage.days.then((days) => sumDays(db, days, 'employeeId', sumsAmong(names))),
    coverage.days.then((days) => sumDays(db, days, 'date', sumsAmong(series))),
    kind === 'bank' ? coverage.whole.then((whole) => loadBankFigures(db, actor, whole)) : undefined,
  ]);

  const rows = people.map((person): ReportRow => {
    const sums = sumsOf(person.employeeId);
    const own = figuresOf(names, (name) => sums?.[name]);
    return Object.assign(own, bankOf?.(person.employeeId, own), ratesOf(kind, own), person);
  });
  const totals = figuresOf(names, (name) => sumBy(rows, (row) => row[name] ?? 0));
  return {
    kind,
    month,
    ...range,
    provisional,
    totals: { ...totals, ...ratesOf(kind, totals) },
    series: datesIn(range).map((date) => ({
      date,
      ...figuresOf(series, (name) => daily.sumsOf(date)?.[name]),
    })),
    rows,
  };
}
