import { sha256 } from '@prumo/backend/services/secrets';
import { expect, test } from 'vitest';
import { download, linesOf, pagesOf } from '../../support/documents';
import { foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';
import { tamper } from '../inspection/tamper';
import { MARCH } from '../inspection/treatments';

const server = await useServer();

/** Ana, a baker, has an hour of overtime and a late arrival in a March that she has signed. */
async function signedMarch() {
  const team = await foundTeam(server);
  const { company, admin, ana } = team;
  const position = await admin.post('/positions', { title: 'Padeira' });
  await admin.patch(`/employees/${ana.id}`, { positionId: position.id });
  await admin.patch('/parameters', { bankEnabled: false, effectiveFrom: '2027-01-01' });
  await company.punch(ana, '2027-03-26', '08:30 12:00 13:00 17:00');
  await company.punch(ana, '2027-03-31', '08:00 12:00 13:00 18:00');
  const { id } = await team.close();
  const { mirrorHash } = await ana.client.post(`/periods/${id}/sign`, { objection: 'The 29th.' });

  const shown = async () => ({
    mirror: await team.mirror(),
    marks: (await team.day('2027-03-31')).marks,
    payroll: (await admin.get('/payroll/totals?month=2027-03')).people,
    aej: linesOf((await download(admin, `/exports/aej?${MARCH}`)).bytes).slice(1),
    pdf: (
      await pagesOf((await download(admin, `/employees/${ana.id}/mirror/pdf?month=2027-03`)).bytes)
    )
      .join()
      .replace(/Emitido em \S+ às \S+/, ''),
  });
  const breaks = async () =>
    (await admin.get('/reports/audit')).breaks.map(({ check, fault, employeeName, month, date }) =>
      [check, fault, employeeName, date ?? month].join(' '),
    );
  const hers = (statement) => statement.replaceAll('HERS', `employee_id = '${ana.id}'`);
  return { ...team, position, periodId: id, mirrorHash, shown, breaks, hers };
}

const EARLIER_EXIT = `update settled_days set worked_min = 480, balance_min = 0, night_min = 5,
  marks = jsonb_set(marks::jsonb, '{3,at}', to_jsonb((marks #>> '{3,at}')::bigint - 3600000))::json
  where HERS and date = '2027-03-31'`;

test('the database refuses any change to a seal, its days or its signature', async () => {
  const { hers, mirrorHash } = await signedMarch();
  for (const statement of [
    EARLIER_EXIT,
    `delete from settled_days where HERS and date = '2027-03-31'`,
    'truncate settled_days',
    `update seals set days = '[]' where HERS`,
    'delete from seals where HERS',
    `update period_members set mirror_hash = '' where HERS`,
    'update signatures set objection = null where HERS',
    'delete from signatures where HERS',
  ]) {
    await expect(server.sql(hers(statement)), statement).rejects.toMatchObject({ code: '42501' });
  }
  const [{ summary, days }] = await server.sql(hers('select * from seals where HERS'));
  expect(sha256(`${summary}\n${days}`)).toBe(mirrorHash);
});

test('a day changed behind the trigger shows nowhere, the audit names it, and reopening mends it', async () => {
  const { admin, periodId, close, hers, shown, breaks } = await signedMarch();
  const signed = await shown();
  await tamper(server, hers(EARLIER_EXIT));
  expect(await shown()).toEqual(signed);
  expect(await breaks()).toEqual(['seals differs_from_seal Ana Lima 2027-03-31']);

  await admin.post(`/periods/${periodId}/reopen`, { reason: 'The audit found a changed day.' });
  await close();
  expect(await shown()).toMatchObject({
    marks: signed.marks,
    mirror: { totals: signed.mirror.totals },
  });
});

test('a signed month keeps the name, job title and employer that it was closed with', async () => {
  const { admin, ana, company, position, shown, breaks } = await signedMarch();
  const signed = await shown();
  await admin.patch(`/positions/${position.id}`, { title: 'Gerente' });
  await admin.patch(`/employees/${ana.id}`, { name: 'Ana Lima Prado' });
  await server.sql(`update companies set name = 'Outra Ltda.' where id = $1`, [company.id]);
  expect(await shown()).toEqual(signed);
  expect(signed.pdf).toContain('Cargo Padeira');
  expect((await admin.get('/reports/overtime?month=2027-03')).rows[0].name).toBe('Ana Lima');
  expect((await admin.get('/reports/overtime?month=2027-04')).rows[0].name).toBe('Ana Lima Prado');
  expect(await breaks()).toEqual([]);
});

const REWRITTEN = `replace(summary, 'Padeira', 'Gerente')`;

test.each([
  [`update seals set summary = ${REWRITTEN} where HERS`, 'seals altered'],
  [
    `update seals set summary = ${REWRITTEN},
      hash = encode(sha256(convert_to(${REWRITTEN} || chr(10) || days, 'UTF8')), 'hex') where HERS`,
    'seals altered',
  ],
  ['delete from period_members where HERS', 'seals unsealed'],
  [`update period_members set closed_by_name = 'Nobody' where HERS`, 'seals differs_from_seal'],
  ['update signatures set objection = null where HERS', 'signatures altered'],
  ['delete from signatures where HERS', 'signatures missing'],
])('the audit finds %s', async (statement, found) => {
  const { hers, breaks } = await signedMarch();
  await tamper(server, hers(statement));
  expect(await breaks()).toEqual([`${found} Ana Lima 2027-03`]);
});

test('the audit finds a bank entry that was slipped into a closed month', async () => {
  const { admin, ana, hers, breaks } = await signedMarch();
  await admin.post(`/employees/${ana.id}/bank`, {
    origin: 'adjustment',
    minutes: 60,
    reason: 'Agreed',
  });
  await tamper(server, hers(`update bank_entries set date = '2027-03-10' where HERS`));
  expect(await breaks()).toEqual([
    'bank_entries altered Ana Lima 2027-04-05',
    'seals differs_from_seal Ana Lima 2027-03',
  ]);
});

test('reopening and closing again keeps the first seal, and the audit intact', async () => {
  const { admin, periodId, close } = await signedMarch();
  await admin.post(`/periods/${periodId}/reopen`, { reason: 'A late certificate.' });
  await close();
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true, sealCount: 4 });
});
