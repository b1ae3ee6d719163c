import { taxIdOf } from '@prumo/core/rules/tax-ids';
import { and, between, eq, gt, isNotNull, ne, or } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isAnyOf } from '../../data/bulk';
import { bankEntries } from '../../models/hours';
import { dayColumns, daysIn } from '../hours/settled-days';
import { storedDaysWith } from '../hours/stored-days';
import { treatDays } from '../hours/treated-days';
import { findDaysInLieu, isUnexcusedAbsence, selectOutcomes } from './days-off';
import {
  settleOrder,
  stepOf,
  type ExportFile,
  type ExportOrder,
  type SettledOrder,
} from './export-order';
import * as aej from './layouts/aej';
import { encodeLines, SIGNATURE_LINE } from './layouts/fields';
import { hasRecordsIn, inBatches, loadPeople, type InspectedEmployee } from './people';
import { loadRecorders, type Recorders } from './recorders';
import { createScheduleCodes } from './schedule-codes';

type Employment = InspectedEmployee & { number: number };

const schedulesInUse = ({ db, actor, range }: SettledOrder) =>
  db
    .selectDistinct({ times: dayColumns.times, plannedMin: dayColumns.plannedMin })
    .from(daysIn(db))
    .where(
      and(
        eq(dayColumns.companyId, actor.companyId),
        between(dayColumns.date, range.from, range.to),
        or(isNotNull(dayColumns.times), gt(dayColumns.markCount, 0)),
      ),
    )
    .orderBy(dayColumns.times, dayColumns.plannedMin);

const loadDays = storedDaysWith(['marks', 'times', 'plannedMin']);

async function* schedulesAndMarks(order: SettledOrder, people: Employment[], recorders: Recorders) {
  const { db, actor, range } = order;
  const schedules = createScheduleCodes();
  for (const schedule of await schedulesInUse(order)) schedules.codeOf(schedule);
  let declared = 0;

  const batches = inBatches(order, people, async (batch) => {
    const ids = batch.map(({ id }) => id);
    const days = await treatDays(db, actor, range, await loadDays(db, ids, range));
    return { batch, days, recorderOf: await recorders.forPunchesOf(ids) };
  });
  for await (const { batch, days, recorderOf } of batches) {
    const lines = batch.flatMap(({ id, number }) =>
      (days.get(id) ?? []).flatMap(({ settled, marks }) => {
        const opensPair = settled && marks.some(({ disregarded }) => !disregarded);
        const code = opensPair ? schedules.codeOf(settled) : '';
        return aej.workday(number, marks, code, actor.zone, recorderOf);
      }),
    );
    // All come before the first mark, unless a shift is edited while the file is being written.
    const undeclared = schedules.list().slice(declared);
    declared += undeclared.length;
    yield [...undeclared.map(aej.schedule), ...lines];
  }
}

/** Someone who was hired again has two employments, which their registrations tell apart. */
function registrations(people: Employment[]) {
  const employments = new Map<string, number>();
  for (const { cpf } of people) employments.set(cpf, (employments.get(cpf) ?? 0) + 1);
  return people
    .filter(({ cpf }) => employments.get(cpf) !== 1)
    .map(({ number, registration }) => aej.registration(number, registration));
}

async function absencesAndBank(order: SettledOrder, batch: Employment[]) {
  const { db, range } = order;
  const ids = batch.map(({ id }) => id);
  const days = groupBy(await selectOutcomes(order, ids), ({ day }) => day.employeeId);
  const inLieu = await findDaysInLieu(order, ids);
  // The layout has no code for a payout.
  const posted = await db
    .select()
    .from(bankEntries)
    .where(
      and(
        isAnyOf(bankEntries.employeeId, ids),
        between(bankEntries.date, range.from, range.to),
        ne(bankEntries.origin, 'payout'),
      ),
    )
    .orderBy(bankEntries.date, bankEntries.position);

  return batch.flatMap(({ id, number }) => {
    const lines = [];
    for (const { day, isRested } of days[id] ?? []) {
      if (isRested) lines.push(aej.weeklyRest(number, day.date));
      if (isUnexcusedAbsence(day)) lines.push(aej.absence(number, day.date));
      if (inLieu.some(({ employeeId, date }) => employeeId === id && date === day.date))
        lines.push(aej.dayInLieu(number, day.date));
      if (day.bankMin !== 0) lines.push(aej.bankMovement(number, day.date, day.bankMin));
    }
    for (const entry of posted.filter((one) => one.employeeId === id)) {
      lines.push(aej.bankMovement(number, entry.date, entry.minutes));
    }
    return lines;
  });
}

async function* records(placed: ExportOrder) {
  const order = await settleOrder(placed);
  const found = await loadPeople(order, hasRecordsIn(order));
  const people = found.map((person, index) => ({ ...person, number: index + 1 }));
  const recorders = await loadRecorders(order);
  yield [aej.header(order.facts)];
  yield recorders.list.map((recorder, index) => aej.recorder(index + 1, recorder));
  yield people.map((person) => aej.employment(person.number, person));
  yield* schedulesAndMarks(stepOf(order, 0, 0.8), people, recorders);
  yield registrations(people);
  yield* inBatches(stepOf(order, 0.8, 1), people, (batch) => absencesAndBank(order, batch));
  yield [aej.program(order.facts)];
}

async function* write(order: ExportOrder) {
  const counts = new Map<string, number>();
  for await (const lines of records(order)) {
    for (const type of lines.map((line) => line.slice(0, 2))) {
      counts.set(type, (counts.get(type) ?? 0) + 1);
    }
    yield encodeLines(lines);
  }
  yield encodeLines([aej.trailer(counts), SIGNATURE_LINE]);
}

export function aejFile(order: ExportOrder) {
  const { employer, from, to } = order.facts;
  return {
    name: `AEJ_${taxIdOf(employer)}_${from}_${to}.txt`,
    content: write(order),
  } satisfies ExportFile;
}
