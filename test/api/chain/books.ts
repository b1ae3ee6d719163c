import { payOfDays } from '@prumo/core/rules/payroll/pay-of-days';
import { payFor } from '@prumo/core/rules/hours/bank/movements';
import { reportKinds } from '@prumo/core/rules/reports/kinds';
import { isWithin } from '@prumo/core/time/calendar';
import { keyBy, pickBy, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { download, linesOf } from '../../support/documents';

const MONTHS = ['2027-03', '2027-04'];

const byPerson = (rows) => keyBy(rows, ({ employeeId }) => employeeId);
const withoutZeros = (figures) => pickBy(figures, Boolean);
const minutesIn = (lines) => sumBy(lines, ({ minutes }) => minutes);

async function monthOf({ admin }, month) {
  const rowsOf = async (kind) => (await admin.get(`/reports/${kind}?month=${month}`)).rows;
  const { people, leaves } = await admin.get(`/payroll/totals?month=${month}`);
  const books = { leaves, pay: {} };
  for (const { employeeId, totals } of people) books.pay[employeeId] = withoutZeros(totals);
  for (const kind of reportKinds) books[kind] = byPerson(await rowsOf(kind));
  return books;
}

/** Every report and the payroll of these shops, for March and April. */
const booksOf = (shops) =>
  Promise.all(shops.flatMap((shop) => MONTHS.map((month) => monthOf(shop, month))));

/** `slip` makes a mistake, and answers the function that undoes it. */
export async function expectUndone(shops, slip) {
  const before = await booksOf(shops);
  const undo = await slip();
  expect(await booksOf(shops)).not.toEqual(before);
  await undo();
  expect(await booksOf(shops)).toEqual(before);
}

/** What a preview speaks of, by `employeeId figure`. */
async function figuresOf(shops) {
  const figures = {};
  const add = (id, more) => {
    for (const [name, value] of Object.entries(more))
      figures[`${id} ${name}`] = (figures[`${id} ${name}`] ?? 0) + value;
  };
  for (const { admin } of shops) {
    for (const month of MONTHS) {
      for (const { employeeId, totals } of (await admin.get(`/payroll/totals?month=${month}`))
        .people)
        add(employeeId, totals);
      for (const { employeeId, balanceMin, absentDays, incompleteDays } of (
        await admin.get(`/reports/attendance?month=${month}`)
      ).rows)
        add(employeeId, { balanceMin, absentDays, incompleteDays });
    }
    for (const row of (await admin.get(`/reports/bank?month=${MONTHS.at(-1)}`)).rows)
      add(row.employeeId, { bankMin: row.balanceMin, bankDueMin: row.dueMin });
  }
  return figures;
}

/** Previews a change and saves it, which must do exactly what was shown. `send` takes a query. */
export async function asPreviewed(shops, send) {
  const before = await figuresOf(shops);
  const { effect, id: draftId } = await send('?dryRun=true');
  const answer = await send('?dryRun=false');
  const after = await figuresOf(shops);
  const done = Object.keys({ ...before, ...after }).map((key) => [
    key,
    (after[key] ?? 0) - (before[key] ?? 0),
  ]);
  const shown = effect.people.flatMap(
    ({ employeeId, name, workedMin, expectedMin, comingLeaveMin, payItems, ...figures }) =>
      Object.entries({ ...figures, ...payItems }).map(([key, by]) => [
        `${employeeId === draftId ? answer.id : employeeId} ${key}`,
        by,
      ]),
  );
  expect(shown).not.toEqual([]);
  expect(withoutZeros(Object.fromEntries(done))).toEqual(withoutZeros(Object.fromEntries(shown)));
  return answer;
}

async function loadAej(admin, { from, to }) {
  const { bytes } = await download(admin, `/exports/aej?from=${from}&to=${to}`);
  const records = linesOf(bytes).map((line) => line.split('|'));
  const numbersWith = (type, value) =>
    records.flatMap((record) => (record[0] === type && record[2] === value ? record[1] : []));
  return ({ cpf, registration }) => {
    const [number] = [...numbersWith('06', registration), ...numbersWith('03', cpf)];
    const theirs = (wanted) => records.filter(([type, id]) => type === wanted && id === number);
    return {
      marks: theirs('05').flatMap((record) => (record[4] === 'D' ? [] : Date.parse(record[2]))),
      bankMin: sumBy(theirs('07'), ([, , kind, , minutes, sign]) =>
        kind === '3' ? minutes * (sign === '1' ? 1 : -1) : 0,
      ),
    };
  };
}

async function loadSeals(server, shop, month) {
  const rows = await server.sql(
    `select seals.employee_id as "employeeId", summary::json, days::json from seals
      join period_members on seal_id = seals.id where seals.company_id = $1 and seals.month = $2`,
    [shop.id, month],
  );
  return byPerson(rows);
}

/** Each person's mirror, reports, bank, payroll totals, AEJ and seal agree, and the audit is intact. */
export async function expectAgreement(server, shop, month) {
  const { admin } = shop;
  const books = await monthOf(shop, month);
  const payroll = await admin.get(`/payroll/totals?month=${month}`);
  const aejOf = await loadAej(admin, payroll);
  const seals = await loadSeals(server, shop, month);
  expect(Object.keys(books.attendance).sort()).toEqual(Object.keys(books.pay).sort());
  if (!payroll.provisional)
    expect(Object.keys(seals).sort()).toEqual(Object.keys(books.pay).sort());

  for (const person of payroll.people) {
    const { employeeId: id, name } = person;
    const { days, totals, ...mirror } = await admin.get(`/employees/${id}/mirror?month=${month}`);
    const statement = (await admin.get(`/employees/${id}/bank?limit=500`)).items;
    const lines = statement.filter(({ date }) => isWithin(date, mirror));
    const ofOrigin = (wanted) => lines.filter(({ origin }) => origin === wanted);
    const [attendance, overtime, absences, bank, performance] = reportKinds.map(
      (kind) => books[kind][id],
    );
    const { deficitMin, payrollAbsenceMin, payrollNightMin, onCallMin, bankMin, ...reported } =
      totals;
    expect({ ...attendance, ...overtime, ...absences, ...performance }, name).toMatchObject(
      reported,
    );

    expect(bank, name).toMatchObject({
      openingMin: mirror.bankOpeningMin,
      balanceMin: mirror.bankClosingMin,
      creditMin: bank.debitMin + bankMin,
    });
    expect(minutesIn(ofOrigin('daily')), name).toBe(bankMin);
    expect(minutesIn(lines), name).toBe(mirror.bankClosingMin - mirror.bankOpeningMin);

    const { bank: _, ...earned } = payOfDays(days, mirror, attendance);
    for (const { percent, minutes } of payFor(ofOrigin('payout').flatMap(({ rates }) => rates)))
      earned[`bankPayout${percent}`] = minutes;
    earned.bankDeduction = minutesIn(ofOrigin('deduction'));
    expect(books.pay[id], name).toEqual(withoutZeros(earned));

    expect(aejOf(person), name).toEqual({
      marks: days.flatMap(({ marks }) => marks.map(({ at }) => at)),
      // The AEJ has no code for a payout.
      bankMin: minutesIn(lines) + bank.paidMin,
    });

    if (!seals[id]) continue;
    const { summary, days: sealedDays } = seals[id];
    expect(days, name).toMatchObject(sealedDays);
    expect(withoutZeros(summary.pay.totals), name).toEqual(books.pay[id]);
    expect(summary, name).toMatchObject({
      bankOpeningMin: bank.openingMin,
      bank: { balanceMin: bank.balanceMin, dueMin: bank.dueMin },
    });
  }
  expect((await admin.get('/reports/audit')).breaks).toEqual([]);
}
