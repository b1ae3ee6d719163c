import { hash, randomUUID } from 'node:crypto';
import { crcOf } from '@prumo/backend/services/inspection/layouts/afd';
import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { download, linesOf, pagesOf, unzip } from '../../support/documents';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';
import { fullySetUp } from './operator';
import { approve, MARCH, sendLate } from './treatments';

const server = await useServer(fullySetUp);

server.setTime('2027-03-01 07:00');
const company = await foundCompany(server, { cnpj: '12.ABC.345/01DE-35', adminCpf: '11144477735' });
const maria = await company.addEmployee({
  cpf: '52998224725',
  pis: '12034567899',
  registration: '1',
});
const office = await company.addTeam();
const zeca = await company.addEmployee({
  name: 'Zé 😀 |\nCarioca',
  cpf: '39053344705',
  registration: '../2',
  teamId: office.id,
});
const [entry, exit] = await company.punch(maria, '2027-03-01', '08:03:41 17:00');
await company.punch(zeca, '2027-03-02', '09:00');
server.setTime('2027-03-03 09:00');
await approve(company, maria, { date: '2027-03-01', times: ['12:00'], annulPunchIds: [exit.id] });

const fileOf = async (path, client = company.admin) =>
  linesOf((await download(client, path)).bytes);

/** Cuts a line into fields of these widths, without their padding. Nothing may be left over. */
function fieldsOf(line, ...widths) {
  let end = 0;
  const fields = widths.map((width) => line.slice(end, (end += width)).trimEnd());
  expect(line).toHaveLength(end);
  return fields.join('|');
}

const withCrc = (fields, line) => `${fields}|${crcOf(line.slice(0, -4))}`;

const numbersAndTypes = (lines) =>
  lines
    .slice(1, -2)
    .map((line) => `${Number(line.slice(0, 9))}:${line[9]}`)
    .join(' ');

test('the AFD follows layout 004 field by field', async () => {
  const { name, bytes } = await download(company.admin, `/exports/afd?${MARCH}`);
  const [header, employer, employee, odd, punch, , , trailer, signature] = linesOf(bytes);

  expect(name).toBe('AFD512027000314112ABC34501DE35REP_P.txt');
  expect(fieldsOf(header, 9, 1, 1, 14, 14, 150, 17, 10, 10, 24, 3, 1, 14, 30, 4)).toBe(
    withCrc(
      '000000000|1|1|12ABC34501DE35||Padaria São João Ltda.|5120270003141|2027-03-01|2027-03-31|2027-04-05T10:00:00-0300|004|1|11222333000181|',
      header,
    ),
  );
  expect(fieldsOf(employer, 9, 1, 24, 14, 1, 14, 14, 150, 100, 4)).toBe(
    withCrc(
      '000000001|2|2027-03-01T07:00:00-0300|11144477735|1|12ABC34501DE35||Padaria São João Ltda.|Rua das Flores, 100, São Paulo/SP',
      employer,
    ),
  );
  expect(fieldsOf(employee, 9, 1, 24, 1, 12, 52, 4, 11, 4)).toBe(
    withCrc(
      '000000002|5|2027-03-01T07:00:00-0300|I|052998224725|Maria Conceição||11144477735',
      employee,
    ),
  );
  expect(fieldsOf(odd, 47, 52, 19)).toContain('|Zé ? | Carioca|');
  expect(fieldsOf(punch, 9, 1, 24, 12, 24, 2, 1, 64)).toBe(
    `000000004|7|2027-03-01T08:03:00-0300|052998224725|2027-03-01T08:03:00-0300|04|0|${entry.fiscalHash}`,
  );
  expect(fieldsOf(trailer, 9, 9, 9, 9, 9, 9, 9, 1)).toBe(
    '999999999|000000001|000000000|000000000|000000002|000000000|000000003|9',
  );
  expect(fieldsOf(signature, 100)).toBe('ASSINATURA_DIGITAL_EM_ARQUIVO_P7S');
});

test('an annulled punch stays in the AFD, and a correction stays out', async () => {
  expect(numbersAndTypes(await fileOf(`/exports/afd?${MARCH}`))).toBe('1:2 2:5 3:5 4:7 5:7 6:7');
});

test('the 1510 AFD names people by PIS, or by 9 and the CPF', async () => {
  const [header, employer, employee, , ...rest] = await fileOf(`/exports/afd1510?${MARCH}`);
  expect(fieldsOf(header, 10, 1, 14, 12, 150, 17, 8, 8, 8, 4)).toBe(
    '0000000001|1|12ABC34501DE35|000000000000|Padaria Sao Joao Ltda.|99999999999999999|01032027|31032027|05042027|1000',
  );
  expect(fieldsOf(employer, 9, 1, 8, 4, 1, 14, 12, 150, 100)).toBe(
    '000000001|2|01032027|0700|1|12ABC34501DE35|000000000000|Padaria Sao Joao Ltda.|Rua das Flores, 100, Sao Paulo/SP',
  );
  expect(fieldsOf(employee, 9, 1, 8, 4, 1, 12, 52)).toBe(
    '000000002|5|01032027|0700|I|012034567899|Maria Conceicao',
  );
  expect(rest.slice(0, -1).map((line) => fieldsOf(line, 9, 1, 8, 4, 12))).toEqual([
    '000000004|3|01032027|0803|012034567899',
    '000000005|3|01032027|1700|012034567899',
    '000000006|3|02032027|0900|939053344705',
  ]);
  expect(fieldsOf(rest.at(-1), 9, 9, 9, 9, 9, 1)).toBe(
    '999999999|000000001|000000003|000000000|000000002|9',
  );
});

test('a range with no records gives a whole, empty file', async () => {
  const lines = await fileOf('/exports/afd?from=2026-01-01&to=2026-01-31');
  expect(lines.map(({ length }) => length)).toEqual([302, 64, 100]);
});

test.each([
  ['from=2027-03-02&to=2027-03-01', { to: 'The end cannot be before the start.' }],
  ['from=2020-01-01&to=2027-03-01', { to: 'Choose a period of up to 6 years.' }],
  ['from=2027-02-30&to=2027-03-01', { from: 'Enter a valid date.' }],
])('%s is refused at its field', async (range, fields) => {
  await expect(company.admin.get(`/exports/afd?${range}`)).rejects.toMatchObject({ fields });
});

test('a punch that arrives late brings the run up to it, unbroken', async () => {
  server.setTime('2027-02-01 09:00');
  const other = await foundCompany(server);
  const ana = await other.addEmployee();
  await other.punch(ana, '2027-02-26', '08:00');
  await other.punch(ana, '2027-03-31', '08:00');
  await other.punch(ana, '2027-04-01', '08:00');
  server.setTime('2027-04-02 09:00');
  await sendLate(other, ana, saoPaulo('2027-03-31 17:00'));

  const runOf = async (range) =>
    numbersAndTypes(await fileOf(`/exports/afd?${range}`, other.admin));
  expect(await runOf(MARCH)).toBe('4:7 5:7 6:7');
  expect(await runOf('from=2027-04-02&to=2027-04-02')).toBe('6:7');
});

test('over several pages, the chain can be checked from the file alone', async () => {
  const other = await foundCompany(server);
  const ana = await other.addEmployee();
  const { client } = await other.addTerminal();
  const start = Date.parse(saoPaulo('2027-04-04 12:00'));
  const punchAt = (minute) =>
    client.post('/punches', {
      id: randomUUID(),
      at: new Date(start + minute * 60_000),
      method: 'qr',
      employeeId: ana.id,
    });
  for (let first = 0; first < 520; first += 40) {
    await Promise.all(Array.from({ length: 40 }, (_, index) => punchAt(first + index)));
  }

  const records = (await fileOf('/exports/afd?from=2027-04-01&to=2027-04-30', other.admin)).slice(
    1,
    -2,
  );
  expect(records.map((line) => Number(line.slice(0, 9)))).toEqual(
    Array.from({ length: 522 }, (_, index) => index + 1),
  );
  let previous = '';
  for (const line of records.slice(2)) {
    previous = hash('sha256', line.slice(0, 73) + previous);
    expect(line.slice(73)).toBe(previous);
  }
  expect(await other.admin.get('/reports/audit')).toMatchObject({
    intact: true,
    punchCount: 520,
    lastFiscalHash: previous,
  });
});

test('an extract holds only the punches of a manager’s teams, and says what it is', async () => {
  const manager = await company.addManager(office.id);
  const { name, bytes } = await download(manager.client, `/exports/afd-extract?${MARCH}`);
  expect(name).toBe('EXTRATO_AFD_12ABC34501DE35_2027-03-01_2027-03-31.txt');
  expect(numbersAndTypes(linesOf(bytes))).toBe('6:7');
  expect(
    numbersAndTypes(await fileOf(`/exports/afd-extract?${MARCH}&teamId=${company.team.id}`)),
  ).toBe('4:7 5:7');
  const mirrors = unzip((await download(manager.client, `/exports/mirrors?${MARCH}`)).bytes);
  expect(Object.keys(mirrors)).toEqual(['1_espelho_ze-carioca_2_2027-03-01_2027-03-31.pdf']);
});

test('the inspection pack holds both files, their signatures and every mirror', async () => {
  const progressId = randomUUID();
  const { bytes } = await download(
    company.admin,
    `/exports/inspection-pack?${MARCH}&progressId=${progressId}`,
  );
  const files = unzip(bytes);
  expect(Object.keys(files)).toEqual([
    'AEJ_12ABC34501DE35_2027-03-01_2027-03-31.txt',
    'AEJ_12ABC34501DE35_2027-03-01_2027-03-31.txt.p7s',
    'AFD512027000314112ABC34501DE35REP_P.txt',
    'AFD512027000314112ABC34501DE35REP_P.txt.p7s',
    'CONFERENCIA.txt',
    'espelhos/1_espelho_maria-conceicao_1_2027-03-01_2027-03-31.pdf',
    'espelhos/2_espelho_ze-carioca_2_2027-03-01_2027-03-31.pdf',
    'AVISO.txt',
  ]);
  const [afd, signature] = Object.values(files).slice(2);
  expect(linesOf(afd).slice(1)).toEqual((await fileOf(`/exports/afd?${MARCH}`)).slice(1));
  expect(signature.includes(hash('sha256', afd, 'buffer'))).toBe(true);
  expect(await company.admin.get(`/export-progress/${progressId}`)).toEqual({ percent: 100 });
});

test('in Manaus, a punch at 12:00Z is 08:00 in every document', async () => {
  const manaus = await foundCompany(server, { timezone: 'America/Manaus' });
  const ana = await manaus.addEmployee();
  const [punch] = await manaus.punch(ana, '2027-03-01', '09:00');
  const wordsOf = async (path) => (await pagesOf((await download(manaus.admin, path)).bytes))[0];
  const textOf = async (layout) =>
    (await fileOf(`/exports/${layout}?${MARCH}`, manaus.admin)).join();

  expect(await wordsOf(`/punches/${punch.id}/receipt/pdf`)).toContain(
    '08:00:00 01/03/2027 (UTC-04:00)',
  );
  expect(await wordsOf(`/employees/${ana.id}/mirror/pdf?month=2027-03`)).toContain(
    '01/03 seg 08:00',
  );
  expect(await textOf('afd')).toContain('72027-03-01T08:00:00-0400');
  expect(await textOf('aej')).toContain('05|1|2027-03-01T08:00:00-0400');
  expect(await textOf('afd1510')).toContain('3010320270800');
});
