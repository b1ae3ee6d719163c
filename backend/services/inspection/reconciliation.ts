import { formatNsr } from '@prumo/core/rules/punches/chains';
import { dayFirst, isWithin, rangeText } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { localDateOf, localTimeOf } from '@prumo/core/time/zone';
import { and, between, eq, not, sql } from 'drizzle-orm';
import { employees } from '../../models/employees';
import { punches } from '../../models/ledger';
import { settledDateOfPunch } from '../hours/day-of-punch';
import { pagesOf, type Run } from './afd-run';
import type { ExportFile, SettledOrder } from './export-order';
import { plainText } from './packaging';
import { findClocksInUse } from './recorders';

const selectOthers = (
  { db, actor }: SettledOrder,
  run: Run,
  { first, last }: Pick<Run, 'first' | 'last'>,
) =>
  db
    .select({
      nsr: sql<number>`${punches.nsr}`,
      at: punches.at,
      receivedAt: punches.receivedAt,
      name: employees.name,
      workday: sql<LocalDate | null>`${settledDateOfPunch(db)}::text`,
    })
    .from(punches)
    .innerJoin(employees, eq(employees.id, punches.employeeId))
    .where(
      and(
        eq(punches.companyId, actor.companyId),
        between(punches.nsr, first, last),
        not(run.isOfRangeWorkday),
      ),
    )
    .orderBy(punches.nsr);

type OtherPunch = Awaited<ReturnType<typeof selectOthers>>[number];

const momentText = (at: number, { actor: { zone } }: SettledOrder) =>
  `${dayFirst(localDateOf(at, zone))} ${localTimeOf(at, zone)}`;

function whyInAfd({ at, receivedAt }: OtherPunch, { actor, range }: SettledOrder) {
  const isInRange = (moment: Date) => isWithin(localDateOf(moment.getTime(), actor.zone), range);
  if (isInRange(at)) return 'foi feita em data do período';
  return isInRange(receivedAt)
    ? 'foi gravada no período'
    : 'a sequência de NSR não pode ter lacunas';
}

const lineOf = (punch: OtherPunch, order: SettledOrder) =>
  [
    `NSR ${formatNsr(punch.nsr)}`,
    momentText(punch.at.getTime(), order),
    punch.name,
    punch.workday ? `jornada de ${dayFirst(punch.workday)}` : 'jornada fora do período',
    `está no AFD porque ${whyInAfd(punch, order)}`,
  ].join(' | ');

const introduction = (order: SettledOrder) => [
  `Conferência do AFD com o AEJ e os espelhos, ${rangeText(order.range)}`,
  '',
  'O AEJ e os espelhos trazem as jornadas iniciadas no período, cada uma até o fim, mesmo depois da meia-noite.',
  'O AFD traz todas as marcações dessas jornadas feitas neste REP-P, e também as listadas abaixo.',
  `Uma marcação gravada depois de ${momentText(order.facts.madeAt, order)} pode constar só do AFD.`,
  '',
  'Marcações do AFD que pertencem a jornadas de fora do período:',
];

async function* write(order: SettledOrder, run: Run) {
  yield plainText(introduction(order));
  let count = 0;
  for (const page of pagesOf(run)) {
    const others = await selectOthers(order, run, page);
    count += others.length;
    yield plainText(others.map((punch) => lineOf(punch, order)));
  }
  if (count === 0) yield plainText(['Nenhuma.']);

  const clocks = await findClocksInUse(order);
  if (clocks.length === 0) return;
  yield plainText([
    '',
    'As marcações destes relógios estão no AEJ e nos espelhos. O AFD delas é o que cada relógio emite:',
    ...clocks.map(({ serial, name }) => `REP ${serial} | ${name}`),
  ]);
}

/** Tells an inspector why each punch that is in only some of a pack's files is so. */
export const reconciliationFile = (order: SettledOrder, run: Run): ExportFile => ({
  name: 'CONFERENCIA.txt',
  content: write(order, run),
});
