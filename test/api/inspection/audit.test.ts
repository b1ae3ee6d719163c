import { expect, test } from 'vitest';
import { foundCompany, phonePunch } from '../../support/company';
import { useServer } from '../../support/use-server';
import { tamper } from './tamper';
import { approve } from './treatments';

const server = await useServer();

/** NSR 1 is the company, 2 is Maria, and 3 to 6 are her punches; a correction follows NSR 4. */
async function smallLedger() {
  const company = await foundCompany(server);
  const maria = await company.addEmployee();
  await company.punch(maria, '2027-03-01', '08:00 12:00');
  await approve(company, maria, { date: '2027-03-01', times: ['13:00'] });
  await company.punch(maria, '2027-03-02', '08:00 12:00');
  return { company, maria, audit: () => company.admin.get('/reports/audit') };
}

test('an untouched ledger is intact, also after a CPF is corrected', async () => {
  const { company, maria, audit } = await smallLedger();
  await company.admin.patch(`/employees/${maria.id}`, { cpf: '52998224725' });
  const { client } = await company.addUser();
  const last = await client.post('/punches', phonePunch(server, { fromBrowser: true }));
  expect(await audit()).toMatchObject({
    intact: true,
    firstBreak: null,
    punchCount: 5,
    correctionCount: 1,
    changeCount: 5,
    lastNsr: 10,
    lastFiscalHash: last.fiscalHash,
  });
});

test.each([
  [`update punches set at = at + '1 second' where nsr = 4`, 'hash_chain altered 4'],
  [`update punches set method = 'nfc' where nsr >= 5`, 'hash_chain altered 5'],
  [`update punches set at = at + '1 hour' where nsr is null`, 'hash_chain altered null'],
  [`update punches set received_at = at + '1 hour' where nsr = 4`, 'fiscal_records altered 4'],
  [
    `update punches set fiscal_record = replace(fiscal_record, 'T08', 'T07') where nsr = 5`,
    'fiscal_records altered 5',
  ],
  [`update punches set fiscal_hash = hash where nsr = 6`, 'fiscal_chain altered 6'],
  [`delete from punches where nsr = 4`, 'nsr_run missing 4'],
  [`delete from punches where nsr is null`, 'hash_chain missing null'],
  [`delete from punches where nsr >= 5`, 'nsr_run tail_cut 5'],
  [`delete from punches where true`, 'nsr_run tail_cut 3'],
  [`delete from ledger_records where nsr = 1`, 'nsr_run missing 1'],
  [
    `insert into ledger_records select company_id, 3, recorded_at, author_cpf, content from ledger_records where nsr = 2`,
    'nsr_run repeated 3',
  ],
  [
    `insert into ledger_records select company_id, 7, recorded_at, author_cpf, content from ledger_records where nsr = 2`,
    'nsr_run past_head 7',
  ],
])('%s is found: %s', async (statement, found) => {
  const { company, audit } = await smallLedger();
  await tamper(server, `${statement} and company_id = '${company.id}'`);
  const { intact, firstBreak } = await audit();
  expect(intact).toBe(false);
  expect(`${firstBreak.check} ${firstBreak.fault} ${firstBreak.nsr}`).toBe(found);
  expect(firstBreak.employeeName).toBe(firstBreak.fault === 'altered' ? 'Maria Conceição' : null);
});

test('a correction cut off the end is missed, though it has no NSR', async () => {
  const { company, maria, audit } = await smallLedger();
  await approve(company, maria, { date: '2027-03-02', times: ['13:00'] });
  await tamper(server, `delete from punches where sequence = 6 and company_id = '${company.id}'`);
  expect((await audit()).breaks).toMatchObject([
    { check: 'hash_chain', fault: 'tail_cut', sequence: 6 },
  ]);
});
