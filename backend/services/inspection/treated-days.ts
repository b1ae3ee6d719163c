import { closedMonthOn } from '@prumo/core/rules/hours/plan/closed-months';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import type { Mark } from '@prumo/core/rules/hours/settled-day';
import { isWithin } from '@prumo/core/time/calendar';
import type { Instant, LocalDate } from '@prumo/core/time/units';
import { and, eq, getTableColumns, not, or, sql } from 'drizzle-orm';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import { isAnyOf } from '../../data/bulk';
import { fallsOn } from '../../data/local-days';
import { awaitsAcceptance, isInSomeDay } from '../../data/punch-status';
import { settledDays } from '../../models/hours';
import { annulments, punches } from '../../models/ledger';
import { isDayOf, type StoredDay } from '../hours/stored-days';
import { loadTimesheets } from '../hours/timesheets';
import type { ExportOrder } from './export-order';

export interface TreatedMark {
  at: Instant;
  source: 'recorder' | 'manual' | 'preassigned';
  disregarded: boolean;
  /** Why it was disregarded, or else why it was added by hand. */
  reason: string | null;
}

export interface TreatedDay {
  date: LocalDate;
  /** Null on an untracked date, whose only punches are disregarded ones. */
  settled: Omit<StoredDay, 'explanation' | 'marks' | 'frozen'> | null;
  marks: TreatedMark[];
}

const { explanation, ...dayColumns } = getTableColumns(settledDays);

/** The few punches of which a settled day does not tell all: manual ones, and those it leaves out. */
const loadExceptions = ({ context, actor, range }: ExportOrder, employeeIds: string[]) =>
  context.db
    .select({
      id: punches.id,
      employeeId: punches.employeeId,
      at: punches.at,
      isManual: sql<boolean>`${punches.source} = 'manual'`,
      reason: punches.reason,
      annulmentReason: annulments.reason,
      awaitsAcceptance,
      isInSomeDay,
    })
    .from(punches)
    .leftJoin(annulments, eq(annulments.punchId, punches.id))
    .where(
      and(
        isAnyOf(punches.employeeId, employeeIds),
        fallsOn(punches.at, datesReachedBy(range), actor.zone),
        or(eq(punches.source, 'manual'), not(isInSomeDay)),
      ),
    );

type Exception = Awaited<ReturnType<typeof loadExceptions>>[number];

/** Null for a punch that has arrived since the export began, which the next one will count. */
function whyDisregarded(punch: Exception, closed: boolean): string | null {
  if (punch.annulmentReason !== null) return punch.annulmentReason;
  if (punch.awaitsAcceptance) return 'Relógio do aparelho divergente, sem aceite do gestor';
  return closed ? 'Atribuída ao dia após o fechamento do período' : null;
}

async function addDisregarded(
  order: ExportOrder,
  days: Map<string, TreatedDay[]>,
  leftOut: Exception[],
) {
  const { context, actor, range } = order;
  const owners = [...new Set(leftOut.map(({ employeeId }) => employeeId))];
  const ranges = owners.map((employeeId) => ({ employeeId, ...range }));

  for (const [employeeId, timesheet] of await loadTimesheets(context.db, actor, ranges)) {
    const own = days.get(employeeId) ?? [];
    for (const punch of leftOut.filter((one) => one.employeeId === employeeId)) {
      const at = punch.at.getTime();
      const date = workdayAt(timesheet, at);
      const day = own.find((one) => one.date === date) ?? { date, settled: null, marks: [] };
      const reason = whyDisregarded(punch, Boolean(closedMonthOn(timesheet, date)));
      if (reason === null || !isWithin(date, range)) continue;
      if (!own.includes(day)) own.push(day);
      day.marks.push({
        at,
        source: punch.isManual ? 'manual' : 'recorder',
        disregarded: true,
        reason,
      });
      day.marks.sort((a, b) => a.at - b.at);
    }
    own.sort((a, b) => (a.date < b.date ? -1 : 1));
  }
}

/**
 * Each person's stored workdays, by employee id and in order, with every punch and what was done
 * to it. Call `ensureSettled` first.
 */
export async function loadTreatedDays(order: ExportOrder, people: { id: string }[]) {
  const employeeIds = people.map(({ id }) => id);
  const stored = await order.context.db
    .select(dayColumns)
    .from(settledDays)
    .where(isDayOf(employeeIds, order.range))
    .orderBy(settledDays.date);
  const exceptions = await loadExceptions(order, employeeIds);
  const manual = new Map(
    exceptions.filter(({ isManual }) => isManual).map((punch) => [punch.id, punch]),
  );

  const treat = ({ at, punchId }: Mark): TreatedMark => {
    if (punchId === null) return { at, source: 'preassigned', disregarded: false, reason: null };
    const added = manual.get(punchId);
    return {
      at,
      source: added ? 'manual' : 'recorder',
      disregarded: false,
      reason: added?.reason ?? null,
    };
  };
  const days = new Map(employeeIds.map((id): [string, TreatedDay[]] => [id, []]));
  for (const { marks, ...settled } of stored) {
    days.get(settled.employeeId)?.push({ date: settled.date, settled, marks: marks.map(treat) });
  }
  await addDisregarded(
    order,
    days,
    exceptions.filter((punch) => !punch.isInSomeDay),
  );
  return days;
}
