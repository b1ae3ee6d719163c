import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { formatCnpj, formatCpf } from '@prumo/core/rules/tax-ids';
import { delimited, person as paidPerson } from '@prumo/core/rules/payroll/payroll.fixtures';
import { defaultPayrollSettings } from '@prumo/core/rules/payroll/settings';
import { writePayroll } from '@prumo/core/rules/payroll/write-payroll';
import { expect, test } from 'vitest';
import { companyDetails, foundCompany } from '../../support/company';
import { download, pagesOf } from '../../support/documents';
import { useServer } from '../../support/use-server';

const server = await useServer();

const CAEPF = '29311861000184';
const CNO = '111130137368';

async function documentsOf(company) {
  const { admin } = company;
  const worker = await company.addEmployee();
  const [punch] = await company.punch(worker, '2027-03-01', '08:00 12:00');
  const [period] = (await admin.get('/periods?month=2027-03')).items;
  await admin.post(`/periods/${period.id}/close`, { acknowledged: true });
  const textOf = async (path) => (await pagesOf((await download(admin, path)).bytes)).join(' ');
  async function linesOf(layout) {
    const { bytes } = await download(admin, `/exports/${layout}?from=2027-03-01&to=2027-04-05`);
    return bytes.toString('latin1').split('\r\n');
  }
  return {
    printed: [
      await textOf(`/punches/${punch.id}/receipt/pdf`),
      await textOf(`/employees/${worker.id}/mirror/pdf?month=2027-03`),
    ],
    afd: await linesOf('afd'),
    afd1510: await linesOf('afd1510'),
    aej: await linesOf('aej'),
    payroll: await admin.get('/payroll/totals?month=2027-03'),
    audit: await admin.get('/reports/audit'),
  };
}

test('a farmer’s CPF and CAEPF are on every document', async () => {
  const cpf = generateCpf();
  const farm = await foundCompany(server, { cnpj: undefined, cpf, caepf: '293.118.610/001-84' });
  const { printed, afd, afd1510, aej, payroll, audit } = await documentsOf(farm);
  for (const text of printed) {
    expect(text).toContain(formatCpf(cpf));
    expect(text).toContain('293.118.610/001-84');
    expect(text).not.toContain('CNPJ');
  }
  expect([afd[0].length, afd[1].length, afd1510[0].length]).toEqual([302, 331, 232]);
  expect(afd[0].slice(10, 39)).toBe(`2${cpf}   ${CAEPF}`);
  expect(afd[1].slice(48, 77)).toBe(`2${cpf}   ${CAEPF}`);
  expect(afd1510[0].slice(10, 37)).toBe(`2000${cpf}000000000000`);
  expect(aej[0].split('|').slice(0, 5)).toEqual(['01', '2', cpf, CAEPF, '']);
  expect(payroll).toMatchObject({ cnpj: null, cpf, caepfOrCno: CAEPF });
  const layout = delimited(['cnpj']);
  const settings = { ...defaultPayrollSettings, items: { night: { code: '1', sent: true } } };
  const run = { ...payroll, people: [paidPerson({ night: 60 })] };
  expect(writePayroll({ layout, settings, run }).lines).toEqual([[cpf]]);
  expect(audit.intact).toBe(true);
  await expect(
    farm.admin.post('/companies', companyDetails({ cnpj: null, cpf })),
  ).rejects.toMatchObject({ code: 'employer_cpf_taken' });
});

test('a building site’s CNO is beside its CNPJ', async () => {
  const works = await foundCompany(server, { cno: CNO });
  const { printed, afd, afd1510, aej } = await documentsOf(works);
  for (const text of printed) {
    expect(text).toContain(formatCnpj(works.cnpj));
    expect(text).toContain('11.113.01373/68');
  }
  expect(afd[0].slice(10, 39)).toBe(`1${works.cnpj}${CNO}  `);
  expect(afd1510[0].slice(10, 37)).toBe(`1${works.cnpj}${CNO}`);
  expect(aej[0].split('|').slice(0, 5)).toEqual(['01', '1', works.cnpj, '', CNO]);
});

test('a later CNO takes an NSR and leaves earlier receipts alone, and a nickname takes none', async () => {
  const company = await foundCompany(server);
  const worker = await company.addEmployee();
  const [before] = await company.punch(worker, '2027-04-01', '08:00');
  await company.admin.patch('/company', { nickname: 'Centro' });
  await company.admin.patch('/company', { cno: CNO });
  const [after] = await company.punch(worker, '2027-04-01', '12:00');
  const employerOn = async ({ id }) => (await company.admin.get(`/punches/${id}/receipt`)).employer;
  expect(after.nsr).toBe(before.nsr + 2);
  expect(await employerOn(before)).toMatchObject({ cno: null });
  expect(await employerOn(after)).toMatchObject({ cno: CNO, name: company.name });
  expect((await company.admin.get('/me')).companies).toMatchObject([{ nickname: 'Centro' }]);
});

test('ids that do not go together are refused at their field', async () => {
  const { admin } = await foundCompany(server);
  const person = { cnpj: undefined, cpf: generateCpf() };
  for (const [details, field] of [
    [{ cnpj: undefined }, 'cnpj'],
    [{ cpf: generateCpf() }, 'cpf'],
    [{ caepf: CAEPF }, 'caepf'],
    [{ cno: '111130137369' }, 'cno'],
    [{ ...person, caepf: '29311861000185' }, 'caepf'],
    [{ ...person, caepf: CAEPF, cno: CNO }, 'cno'],
  ]) {
    await expect(admin.post('/companies', companyDetails(details))).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  }
});
