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
    { check: 'corrections', fault: 'missing', date: '2027-03-02' },
  ]);
});

const listed = ({ breaks }) => breaks.map(({ check, fault, nsr }) => `${check} ${fault} ${nsr}`);

test('every altered punch is listed, and none of those between or after them', async () => {
  const { company, audit } = await smallLedger();
  await tamper(
    server,
    `update punches set at = at - interval '1 hour', received_at = received_at - interval '1 hour',
      fiscal_record = replace(fiscal_record, 'T08', 'T07')
    where nsr in (3, 5) and company_id = '${company.id}'`,
  );
  expect(listed(await audit())).toEqual([
    'hash_chain altered 3',
    'fiscal_chain altered 3',
    'hash_chain altered 5',
    'fiscal_chain altered 5',
  ]);
});

test.each([
  [`update annulments set reason = 'Other words' where punch_id in (OURS)`, 'annulments altered 6'],
  [`delete from annulments where punch_id in (OURS)`, 'annulments missing 6'],
  [
    `insert into annulments (punch_id, account_id, created_at, reason)
      select id, id, now(), 'Forged' from (OURS and nsr = 3) punch`,
    'annulments unlogged 3',
  ],
  [
    `update punches set reason = 'Other words' where id in (OURS and nsr is null)`,
    'corrections altered null',
  ],
  [
    `update requests set reason_code = 'other' where id in (select request_id from punches where id in (OURS))`,
    'corrections altered null',
  ],
])('%s is found: %s', async (statement, found) => {
  const { company, maria, audit } = await smallLedger();
  const { items } = await company.admin.get(`/punches?month=2027-03&employeeId=${maria.id}`);
  const last = items.find(({ nsr }) => nsr === 6);
  await company.admin.post(`/punches/${last.id}/annul`, { reason: 'Not at work' });
  expect(listed(await audit())).toEqual([]);
  const ours = `select id from punches where company_id = '${company.id}'`;
  await tamper(server, statement.replace('OURS', ours));
  expect(listed(await audit())).toEqual([found]);
});
