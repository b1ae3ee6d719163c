import { randomUUID } from 'node:crypto';
import { addDays, isWithin } from '@prumo/core/time/calendar';
import { formWith } from '@prumo/dev/server/api-client';
import { fileOf, headerLine, punchLine } from '@prumo/dev/server/clock-files';
import { openBranch } from '../../support/branches';
import { foundCompany, SITE, STANDARD_SHIFT } from '../../support/company';
import { NIGHT_SHIFT } from '../../support/requests';
import { saoPaulo } from '../../support/server';
import { cpfNumbered, csvOf, importInto } from '../../support/staff-sheets';

export const band = (days, afterMin, percent, to) => ({ days, per: 'day', afterMin, percent, to });

const AGREEMENTS = [
  {
    name: 'Comércio',
    bankEnabled: false,
    overtime: [band(['work'], 0, 60, 'payroll'), band(['work'], 120, 80, 'payroll')],
  },
  { name: 'Apoio', bankExpiryDays: 20, overtime: [band(['work'], 0, 70, 'bank')] },
];

const SHIFTS = [
  { name: 'Loja', ...STANDARD_SHIFT, weekDays: [1, 2, 3, 4, 5, 6], end: '16:00' },
  { name: 'Noite', ...NIGHT_SHIFT },
  { name: 'Depósito', ...STANDARD_SHIFT },
];

const HEADINGS = 'Nome;Equipe;Escala;Acordo;Saldo;CNPJ;CPF;Matrícula;Admissão;Início do controle';

const STAFF = {
  centre: ['Ana;Caixa;Loja;Comércio;', 'Bia;Caixa;Loja;Comércio;', 'Davi;Apoio;Noite;Apoio;05:00'],
  suburb: [
    'Caio;Apoio;Noite;Apoio;-30:00',
    'Gil;Apoio;Depósito;Apoio;10:00',
    'Iara;Apoio;Depósito;Apoio;12:00',
  ],
};

const SERIAL = '4000';

/** Minutes past the planned end, in turn. */
const STAYS = [0, 3, 45, 0, -20, 150, 0];

const later = (time, minutes) =>
  new Date(Date.parse(`${time}Z`) + minutes * 60_000).toISOString().slice(0, 16).replace('T', ' ');

function marksOf({ date, times: { start, breakStart, breakEnd, end } }, turn) {
  const marks = [start, breakStart, breakEnd, end].map(
    (time) => `${time < start ? addDays(date, 1) : date} ${time}`,
  );
  return marks.with(3, later(marks[3], STAYS[turn % STAYS.length]));
}

/** A head office with a terminal and a branch with a hardware clock, staffed from one sheet. */
export async function openShops(server) {
  const centre = await foundCompany(server, { nickname: 'Centro' });
  const { admin } = centre;
  const site = await admin.post('/sites', { name: 'Centro', ...SITE, radiusM: 150 });
  for (const shift of SHIFTS) await centre.addShift({ ...shift, siteIds: [site.id] });
  for (const agreement of AGREEMENTS) await admin.post('/agreements', agreement);
  await admin.post('/holidays', { date: '2027-03-26', name: 'Paixão', scope: 'national' });
  const suburb = await openBranch(centre, {
    nickname: 'Bairro',
    copyFrom: { companyId: centre.id, holidays: true, agreements: true },
  });

  const shops = { centre, suburb };
  const rows = Object.entries(STAFF)
    .flatMap(([shop, people]) => people.map((person) => [person, shops[shop].cnpj]))
    .map((cells, row) => [...cells, cpfNumbered(row), row + 1, '06/01/2020', '01/03/2027']);
  for (const shop of [centre, suburb]) {
    shop.importStaff = () => importInto(shop, csvOf([[HEADINGS], ...rows]));
    shop.find = async (list, wanted) =>
      (await shop.admin.get(`/${list}`)).items.find(({ name }) => name === wanted);
    await shop.importStaff();
  }

  const gate = await centre.addTerminal();
  centre.record = ({ id: employeeId }, time) => {
    server.setTime(time);
    const punch = { id: randomUUID(), at: saoPaulo(time), method: 'qr', employeeId };
    return gate.client.post('/punches', punch);
  };

  const clock = await suburb.admin.post('/clocks', { name: 'Parede', serial: SERIAL });
  const memory = [];
  suburb.record = ({ cpf: worker }, time) =>
    memory.push(punchLine('671', { nsr: memory.length + 1, time, worker }));
  suburb.readClock = (madeAt, query = '', cnpj = suburb.cnpj) =>
    suburb.admin.post(
      `/clocks/${clock.id}/import${query}`,
      formWith(fileOf([headerLine('671', { cnpj, serial: SERIAL, madeAt }), ...memory])),
    );
  return shops;
}

/** Works the planned days in a range. `kept` says, by date, how many of the four punches are made. */
export async function work(shop, person, from, to, kept = {}) {
  const { days } = await shop.admin.get(`/employees/${person.id}/mirror?month=${from.slice(0, 7)}`);
  const planned = days.filter(({ date, times }) => times && isWithin(date, { from, to }));
  for (const [turn, day] of planned.entries()) {
    for (const time of marksOf(day, turn).slice(0, kept[day.date])) await shop.record(person, time);
  }
}
