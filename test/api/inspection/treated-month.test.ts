import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { expect, test } from 'vitest';
import { foundCompany, phonePunch, STANDARD_SHIFT } from '../../support/company';
import { download, linesOf, pagesOf } from '../../support/documents';
import { NIGHT_SHIFT } from '../../support/requests';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';
import { fullySetUp } from './operator';
import { approve, closeMarch, MARCH, sendLate } from './treatments';

const server = await useServer(fullySetUp);
const company = await foundCompany(server, { cnpj: '12ABC34501DE35' });
const { admin } = company;

const onShift = async (shift, person) =>
  company.addUser({ ...person, shiftId: (await company.addShift(shift)).id });

const baker = await admin.post('/positions', { title: 'Padeira' });
const ana = await onShift(STANDARD_SHIFT, {
  name: 'Ana | Conceição',
  cpf: '52998224725',
  registration: '0042',
  positionId: baker.id,
});
const guard = await onShift(NIGHT_SHIFT, { name: 'Bento Vigia', cpf: '39053344705' });
const clara = await onShift(
  { ...STANDARD_SHIFT, breakMode: 'preassigned' },
  { name: 'Clara Luz', cpf: '11144477735' },
);
await company.addEmployee({ name: 'Davi, who has not started' });

await company.punch(ana, '2027-03-25', '08:03 12:00 13:00 17:30');
const [, twice] = await company.punch(ana, '2027-03-26', '08:00 08:02 13:00 17:00');
await company.punch(ana, '2027-03-27', '09:00 11:00');
await company.punch(ana, '2027-03-31', '08:00');
await company.punch(guard, '2027-03-31', '19:00 01:00 02:00 07:00');
await company.punch(clara, '2027-03-31', '08:00 17:00');
await clara.client.post('/punches', phonePunch(server, { at: saoPaulo('2027-03-31 18:00') }));
await admin.post(`/punches/${twice.id}/annul`, { reason: 'Marcação\nem | duplicidade' });
await approve(company, ana, { date: '2027-03-26', times: ['12:00'] });
await approve(company, ana, { date: '2027-03-30', type: 'absence', reasonCode: 'medical' });
await admin.post(`/employees/${ana.id}/bank`, {
  origin: 'adjustment',
  date: '2027-03-31',
  minutes: 45,
  reason: 'Acordo',
});

const aejOf = async (range) => linesOf((await download(admin, `/exports/aej?${range}`)).bytes);

const mirrorOf = async ({ id }) =>
  pagesOf((await download(admin, `/employees/${id}/mirror/pdf?month=2027-03`)).bytes);

test('the AEJ follows layout 002 line by line', async () => {
  expect(await aejOf(MARCH)).toEqual([
    '01|1|12ABC34501DE35|||Padaria São João Ltda.|2027-03-01|2027-03-31|2027-04-05T10:00:00-0300|002',
    '02|1|3|00005120270003141',
    '03|1|52998224725|Ana Conceição',
    '03|2|39053344705|Bento Vigia',
    '03|3|11144477735|Clara Luz',
    '04|H1|711|1900|0100|0200|0700',
    '04|H2|480|0800|1200|1300|1700',
    '04|H3|0|0000|0000||',
    '05|1|2027-03-25T08:03:00-0300|1|E|001|O|H2|',
    '05|1|2027-03-25T12:00:00-0300|1|S|001|O||',
    '05|1|2027-03-25T13:00:00-0300|1|E|002|O||',
    '05|1|2027-03-25T17:30:00-0300|1|S|002|O||',
    '05|1|2027-03-26T08:00:00-0300|1|E|001|O|H2|',
    '05|1|2027-03-26T08:02:00-0300|1|D|000|O||Marcação anulada pelo gestor',
    '05|1|2027-03-26T12:00:00-0300||S|001|I||Esquecimento',
    '05|1|2027-03-26T13:00:00-0300|1|E|002|O||',
    '05|1|2027-03-26T17:00:00-0300|1|S|002|O||',
    '05|1|2027-03-27T09:00:00-0300|1|E|001|O|H3|',
    '05|1|2027-03-27T11:00:00-0300|1|S|001|O||',
    '05|1|2027-03-31T08:00:00-0300|1|E|001|O|H2|',
    '05|2|2027-03-31T19:00:00-0300|1|E|001|O|H1|',
    '05|2|2027-04-01T01:00:00-0300|1|S|001|O||',
    '05|2|2027-04-01T02:00:00-0300|1|E|002|O||',
    '05|2|2027-04-01T07:00:00-0300|1|S|002|O||',
    '05|3|2027-03-31T08:00:00-0300|1|E|001|O|H2|',
    '05|3|2027-03-31T12:00:00-0300||S|001|P||',
    '05|3|2027-03-31T13:00:00-0300||E|002|P||',
    '05|3|2027-03-31T17:00:00-0300|1|S|002|O||',
    '05|3|2027-03-31T18:00:00-0300|1|D|000|O||Relógio do aparelho divergente, sem aceite do gestor',
    '07|1|3|2027-03-25|27|1',
    '07|1|3|2027-03-27|120|1',
    '07|1|1|2027-03-28||',
    '07|1|3|2027-03-29|480|2',
    '07|1|3|2027-03-31|45|1',
    expect.stringMatching(
      /^08\|Prumo\|[\d.]{5,8}\|1\|11222333000181\|Prumo Sistemas Ltda.\|suporte@example.com$/,
    ),
    '99|1|1|3|3|21|0|5|1',
    'ASSINATURA_DIGITAL_EM_ARQUIVO_P7S'.padEnd(100),
  ]);
});

test('a night that ends in April is not written again in April’s file', async () => {
  const lines = await aejOf('from=2027-04-01&to=2027-04-30');
  expect(lines.filter((line) => line.startsWith('05'))).toEqual([]);
});

test('the mirror has the legal contents on one page', async () => {
  const pages = await mirrorOf(ana);
  expect(pages).toHaveLength(1);
  for (const words of [
    'Espelho de Ponto Eletrônico 01/03/2027 a 31/03/2027 Emitido em 05/04/2027',
    'Padaria São João Ltda. CNPJ 12.ABC.345/01DE-35',
    'Ana | Conceição CPF 529.982.247-25 Matrícula 0042 Admissão 06/01/2020 Cargo Padeira',
    'H1: 08:00–12:00 e 13:00–17:00 (08:00)',
    '26/03 sex 08:00 08:02(D) 13:00 17:00 08:00 12:00(I) 13:00 17:00 H1 08:00 08:00 00:00',
    '08:02(D) Marcação anulada pelo gestor · 12:00(I) Esquecimento',
    '29/03 seg H1 Falta 08:00 00:00 −08:00 −08:00',
    'Abonado: 08:00',
    'Período em aberto',
    'com certificado que não é da ICP-Brasil',
  ]) {
    expect(pages[0]).toContain(words);
  }
});

test.each([ana, guard, clara])('the PDF and the screen agree on $name’s month', async (person) => {
  const { totals, bankClosingMin } = await admin.get(
    `/employees/${person.id}/mirror?month=2027-03`,
  );
  const [page] = await mirrorOf(person);
  expect(page).toContain(
    `Total ${formatDuration(totals.expectedMin)} ${formatDuration(totals.workedMin)}`,
  );
  expect(page).toContain(`Movimento dos dias ${formatBalance(totals.bankMin)}`);
  expect(page).toContain(`Saldo final ${formatBalance(bankClosingMin)}`);
});

test('a longer range gives a page for each period in which the person has records', async () => {
  const { bytes } = await download(
    admin,
    `/exports/mirrors?from=2027-01-01&to=2027-04-02&employeeId=${ana.id}`,
  );
  const pages = await pagesOf(bytes);
  expect(pages.map((page) => /\S+ a \S+/.exec(page)[0])).toEqual([
    '01/03/2027 a 31/03/2027',
    '01/04/2027 a 02/04/2027',
  ]);
  expect(pages[1]).toContain('saldo anterior −04:48');
  await expect(admin.get('/exports/mirrors?from=2026-01-01&to=2026-01-31')).rejects.toMatchObject({
    code: 'nobody_in_range',
  });
});

test('a closed month keeps its figures, and shows a late punch as disregarded', async () => {
  const period = await closeMarch(company);
  await ana.client.post(`/periods/${period.id}/sign`, { objection: 'No dia 29 eu vim.' });
  const before = await aejOf(MARCH);
  await sendLate(company, ana, saoPaulo('2027-03-31 17:00'));

  const added = (await aejOf(MARCH)).filter(
    (line) => /^0[2-8]/.test(line) && !before.includes(line),
  );
  expect(added).toEqual([
    '05|1|2027-03-31T17:00:00-0300|1|D|000|O||Atribuída ao dia após o fechamento do período',
  ]);
  const [page] = await mirrorOf(ana);
  expect(page).toContain('Dia incompleto aceito no fechamento por Helena Prado');
  expect(page).toContain('Ressalva do trabalhador: “No dia 29 eu vim.”');
});

test('the inspector gets the name of a correction’s reason, and none of its words', async () => {
  const other = await foundCompany(server);
  const { id } = await other.addEmployee();
  const [wrong] = await other.punch({ id }, '2027-03-01', '07:00 12:00');
  const text = 'Cheguei tarde da quimioterapia';
  const request = { date: '2027-03-01', times: ['08:00'], annulPunchIds: [wrong.id] };
  await approve(other, { id }, { ...request, reasonCode: 'wrong_punch', text });

  const aej = await download(other.admin, `/exports/aej?${MARCH}`);
  const pdf = await download(other.admin, `/employees/${id}/mirror/pdf?month=2027-03`);
  for (const written of [linesOf(aej.bytes).join(), (await pagesOf(pdf.bytes)).join()]) {
    expect(written.match(/Marcação indevida/g)).toHaveLength(2);
    expect(written).not.toContain('quimioterapia');
  }
});

test('someone hired again is told apart by registration', async () => {
  const other = await foundCompany(server);
  const first = await other.addEmployee({ registration: 'A1' });
  await other.punch(first, '2027-03-01', '08:00 12:00');
  await other.admin.patch(`/employees/${first.id}`, { active: false, terminatedOn: '2027-03-05' });
  const again = await other.addEmployee({
    registration: 'A2',
    cpf: first.cpf,
    hiredOn: '2027-03-22',
  });
  await other.punch(again, '2027-03-22', '08:00 12:00');

  const lines = linesOf((await download(other.admin, `/exports/aej?${MARCH}`)).bytes);
  const registrations = lines.filter((line) => line.startsWith('06')).map((line) => line.slice(5));
  expect(registrations.sort()).toEqual(['A1', 'A2']);
});
