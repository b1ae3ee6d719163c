import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { download, pagesOf } from '../../support/documents';
import { useServer } from '../../support/use-server';
import { fullySetUp } from '../inspection/operator';
import { tamper } from '../inspection/tamper';
import { approve } from '../inspection/treatments';

const server = await useServer(fullySetUp);

async function onePunch() {
  const company = await foundCompany(server);
  const maria = await company.addUser({ cpf: '52998224725' });
  const [punch] = await company.punch(maria, '2027-04-01', '08:03:41');
  const path = `/punches/${punch.id}/receipt`;
  const code = (await maria.client.get(path)).checkUrl.split('/').at(-1);
  return { company, maria, punch, path, code };
}

const check = (code) => server.anonymous.get(`/receipt-checks/${code}`);

test('a punch is mailed once, with the legal contents in the text and in the PDF', async () => {
  const { maria, punch } = await onePunch();
  const [mail, ...others] = await server.mailTo(maria.email);
  const [page] = await pagesOf(mail.attachments[0].content);

  expect(others).toEqual([]);
  for (const words of [
    'Comprovante de Registro de Ponto do Trabalhador',
    'Padaria São João Ltda.',
    'Rua das Flores, 100',
    'Maria Conceição',
    '529.982.247-25',
    '01/04/2027',
    '08:03:41',
    '5120270003141',
    punch.fiscalHash,
  ]) {
    expect(mail.subject + mail.text).toContain(words);
    expect(page).toContain(words);
  }
  expect(mail.text).toContain('NSR: 3');
  expect(page).toContain('NSR 000000003');
  expect(mail.attachments[0].content.includes('/ETSI.CAdES.detached')).toBe(true);
});

test.each([
  'Łukasz Wałęsa',
  'Nguyễn Thị Đào',
  'Conceição D’Ávila',
  'Ângela (Müller) Ibáñez \\ Ørsted',
  'Pedro de Alcântara Francisco Antônio João Carlos Xavier de Paula Miguel Rafael Joaquim',
])('a receipt prints the name %s', async (name) => {
  const company = await foundCompany(server);
  const [punch] = await company.punch(await company.addEmployee({ name }), '2027-04-01', '08:00');
  const { bytes } = await download(company.admin, `/punches/${punch.id}/receipt/pdf`);
  expect((await pagesOf(bytes))[0]).toContain(name);
});

test('a receipt keeps the names that stood when the punch was made', async () => {
  const { company, maria, path } = await onePunch();
  await company.admin.patch('/company', { name: 'Outra Razão Ltda.', address: 'Rua Nova, 1' });
  await company.admin.patch(`/employees/${maria.id}`, { name: 'Maria Silva', cpf: '39053344705' });
  expect(await maria.client.get(path)).toMatchObject({
    employer: { name: 'Padaria São João Ltda.', address: 'Rua das Flores, 100, São Paulo/SP' },
    employee: { name: 'Maria Conceição', cpf: '52998224725' },
  });
});

test('a copy goes to the employee, whoever asks, and only a few times an hour', async () => {
  const { company, maria, path } = await onePunch();
  for (let copy = 0; copy < 5; copy++) {
    expect(await company.admin.post(`${path}/mail`)).toEqual({ email: maria.email });
  }
  await expect(maria.client.post(`${path}/mail`)).rejects.toMatchObject({ status: 429 });
  expect(await server.mailTo(maria.email)).toHaveLength(6);
});

test('without an e-mail address there is still the PDF, and a correction has no receipt', async () => {
  const company = await foundCompany(server);
  const { admin } = company;
  const ana = await company.addEmployee();
  await company.punch(ana, '2027-04-01', '08:00');
  await approve(company, ana, { date: '2027-04-01', times: ['12:00'] });
  const [punch, correction] = (await admin.get('/punches?month=2027-04')).items;

  expect((await download(admin, `/punches/${punch.id}/receipt/pdf`)).name).toBe(
    'comprovante-2027-04-01-nsr-3.pdf',
  );
  await expect(admin.post(`/punches/${punch.id}/receipt/mail`)).rejects.toMatchObject({
    code: 'receipt_has_no_address',
  });
  await expect(admin.get(`/punches/${correction.id}/receipt`)).rejects.toMatchObject({
    code: 'correction_has_no_receipt',
  });
});

test('the public check shows no more than NSR, time, employer and first name', async () => {
  expect(await check((await onePunch()).code)).toEqual({
    nsr: 3,
    lostNsrs: [],
    date: '2027-04-01',
    time: '08:03:41',
    utcOffset: '-03:00',
    employerName: 'Padaria São João Ltda.',
    firstName: 'Maria',
    annulledAt: null,
  });
});

test.each([
  `at = at - interval '1 hour'`,
  `at = at - interval '1 second'`,
  `at = at - interval '1 hour', fiscal_record = replace(fiscal_record, 'T08:03', 'T07:03')`,
  `fiscal_hash = hash`,
])('a receipt printed after "%s" is not confirmed', async (change) => {
  const { company, punch, path } = await onePunch();
  await tamper(server, `update punches set ${change} where id = '${punch.id}'`);
  const code = (await company.admin.get(path)).checkUrl.split('/').at(-1);
  await expect(check(code)).rejects.toMatchObject({ code: 'receipt_not_confirmed' });
});

test('the receipt of an annulled punch is confirmed, and says when it was annulled', async () => {
  const { company, maria } = await onePunch();
  await approve(company, maria, { date: '2027-04-01', times: ['12:00'] });
  const [{ id }] = await company.punch(maria, '2027-04-01', '13:00');
  await company.admin.post(`/punches/${id}/annul`, { reason: 'Not at work' });
  const code = (await company.admin.get(`/punches/${id}/receipt`)).checkUrl.split('/').at(-1);
  expect(await check(code)).toMatchObject({
    time: '13:00:00',
    annulledAt: expect.stringMatching(/^2027-04-05T13:0/),
  });
});

test('a punch’s id, a cut link or an altered row confirms nothing', async () => {
  const { punch, code } = await onePunch();
  const unconfirmed = { status: 404, code: 'receipt_not_confirmed' };
  for (const guess of [punch.id, code.slice(0, 22), code.slice(0, 22).padEnd(44, 'A')]) {
    await expect(check(guess)).rejects.toMatchObject(unconfirmed);
  }
  await tamper(server, `update punches set at = at - interval '1 hour' where id = '${punch.id}'`);
  await expect(check(code)).rejects.toMatchObject(unconfirmed);
});

test('a certificate warns in its last month, and signs nothing once it has expired', async () => {
  const { company, path } = await onePunch();
  const certificate = async () => (await company.admin.get('/compliance')).certificate;
  expect(await certificate()).toMatchObject({ status: 'valid', icpBrasil: false });
  server.setTime('2028-03-21 10:00');
  expect(await certificate()).toMatchObject({ status: 'expiring', daysLeft: 10 });
  server.setTime('2028-04-01 10:00');
  expect(await certificate()).toMatchObject({ status: 'out_of_date' });
  expect(await company.admin.get(path)).toMatchObject({ signed: false });
});
