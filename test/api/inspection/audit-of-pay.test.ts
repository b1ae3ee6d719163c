import { expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { dateOf, openCases, STANDARD } from '../hours/worked-cases';
import { tamper } from './tamper';

const server = await useServer();

/** A punch moved there and back, two entries, a settlement that was undone and one that stands. */
async function treatedMonth() {
  const { admin, work, move, post } = await openCases(server);
  const person = await work(STANDARD, { 1: '08:00 12:00 13:00 17:00', 2: null });
  await move(person.punches[3], 2);
  await move(person.punches[3], 1);
  await post(person, 'opening', dateOf(1), 7001);
  await post(person, 'adjustment', dateOf(2), -31);
  const order = { month: '2027-03', pay: 'due', debts: 'carry', reason: 'On leaving' };
  const slip = await admin.post('/bank/settlements', order);
  await admin.post(`/bank/settlements/${slip.id}/undo`, { reason: 'A slip' });
  await admin.post('/bank/settlements', order);
  const breaks = async () =>
    (await admin.get('/reports/audit')).breaks.map(({ check, fault }) => `${check} ${fault}`);
  return { person, breaks };
}

test.each([
  [`update punch_moves set workday = '2027-03-02' where HERS`, 'annulments altered'],
  [`delete from punch_moves where HERS and workday = '2027-03-01'`, 'annulments altered'],
  ['delete from punch_moves where HERS', 'annulments missing'],
  ['update bank_entries set minutes = 31 where HERS and minutes = -31', 'bank_entries altered'],
  [
    `update bank_entries set rates = jsonb_set(rates, '{0,percent}', '0')
      where HERS and origin = 'opening'`,
    'bank_entries altered',
  ],
  [
    `update bank_entries set expires_on = '2037-01-01' where HERS and origin = 'opening'`,
    'bank_entries altered',
  ],
  [`delete from bank_entries where HERS and origin = 'opening'`, 'bank_entries missing'],
  [
    `delete from undone_settlements
      where settlement_id in (select settlement_id from bank_entries where HERS)`,
    'bank_entries missing',
  ],
  [
    `insert into undone_settlements select settlement_id, company_id, reason, author_name, created_at
      from counted_bank_entries where HERS and origin = 'payout'`,
    'bank_entries unlogged',
  ],
])('the audit finds, in an open month, %s', async (statement, found) => {
  const { person, breaks } = await treatedMonth();
  expect(await breaks()).toEqual([]);
  await tamper(server, statement.replaceAll('HERS', `employee_id = '${person.id}'`));
  expect(await breaks()).toEqual([found]);
});
