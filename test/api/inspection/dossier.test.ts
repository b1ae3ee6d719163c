import { expect, test } from 'vitest';
import { STANDARD_SHIFT } from '../../support/company';
import { download, pagesOf } from '../../support/documents';
import { correction, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, shift, marcos, approve, close } = await foundTeam(server);
const rui = await company.addUser({
  name: 'Rui Dias',
  shiftId: shift.id,
  hiredOn: '2012-05-02',
  trackedFrom: '2026-12-01',
});
const path = `/employees/${rui.id}`;
const nights = await company.addShift({ ...NIGHT_SHIFT, name: 'Noturno' });
await admin.patch(path, { shiftId: nights.id, effectiveFrom: '2027-03-29' });

await company.punch(rui, '2027-03-01', '08:00 12:00 13:00');
await approve(await rui.client.post('/requests', correction('2027-03-01', '18:00')));
const [stray] = await company.punch(rui, '2027-03-02', '06:10 08:00 12:00 13:00 17:00');
await marcos.client.post(`/punches/${stray.id}/annul`, { reason: 'Came to fetch medicine' });
await admin.request('PUT', `${path}/plans/2027-03-03`, { times: null, reason: 'Folga combinada' });
const post = (date, minutes) =>
  admin.post(`${path}/bank`, { origin: 'adjustment', date, minutes, reason: 'Agreed with HR' });
await post('2027-03-10', 45);

const { id: periodId } = await close();
const sign = (objection) => rui.client.post(`/periods/${periodId}/sign`, { objection });
const voided = await sign('Falta a hora extra do dia 4.');
await admin.post(`/periods/${periodId}/reopen`, { reason: 'Rui was right.' });
await approve(
  await rui.client.post('/requests', correction('2027-03-04', '08:00 12:00 13:00 18:00')),
);
await close();
const standing = await sign('Ainda falta o dia 5.');
await admin.patch(path, { active: false, terminatedOn: '2027-03-31' });
await post('2027-04-02', 75);

const read = async (query = '', client = admin) =>
  pagesOf((await download(client, `${path}/dossier${query}`)).bytes);
const pages = await read();
const pageOf = (title) => pages[Number(new RegExp(`${title} (\\d+)`).exec(pages[0])[1]) - 1];

test('a leaver’s whole employment is one PDF, whose contents lead to the very mirrors', async () => {
  expect(pages[0]).toContain('Desligamento 31/03/2027');
  expect(pageOf('Espelhos de ponto de 2026')).toContain('01/12/2026 a 31/12/2026');
  expect(pageOf('Espelhos de ponto de 2027')).toContain('01/01/2027 a 31/01/2027');
  expect(pageOf('Resumo')).toContain('01/03/2027 – 31/03/2027 Assinado com ressalva');
  const [march] = await pagesOf((await download(admin, `${path}/mirror/pdf?month=2027-03`)).bytes);
  expect(pages.at(-1)).toContain(march.replace(/página 1 de 1.*/, ''));
});

test('it lists voided signatures too, each with its hash and objection', () => {
  expect(voided.mirrorHash).not.toBe(standing.mirrorHash);
  expect(pageOf('Assinaturas')).toMatch(
    new RegExp(
      `Sem efeito: reaberto.*extra do dia 4.*${voided.mirrorHash}.*Em vigor.*o dia 5.*${standing.mirrorHash}`,
    ),
  );
});

test('it tells of the bank, the schedules, the corrections and the annulments', () => {
  expect(pageOf('Banco de horas')).toMatch(
    /10\/03\/2027 Ajuste.*\+00:45 02\/04\/2027 Ajuste.*\+01:15/,
  );
  expect(pageOf('Escalas e suas mudanças')).toMatch(
    /02\/05\/2012 – 28\/03\/2027.*08:00–12:00.*29\/03\/2027 – 31\/03\/2027 Noturno.*03\/2027 03 Folga.*Folga combinada/,
  );
  expect(pageOf('Correções e anulações')).toMatch(
    /Incluir 18:00 Esquecimento.*Aprovada Marcos Tavares.*02\/03\/2027 às 06:10.*anulada pelo gestor Marcos Tavares/,
  );
  expect(pages.join()).not.toMatch(/medicine|with HR|was right|I forgot/);
});

test('the accountant’s copy has nobody’s own words', async () => {
  const copy = (await read('', await company.addOutsider('accountant'))).join();
  expect(copy).toContain(voided.mirrorHash);
  expect(copy).not.toMatch(/dia 4|dia 5|combinada/);
});

test('dates choose whole periods, and dates outside the employment are refused', async () => {
  const year = (await read('?from=2026-01-01&to=2026-12-15')).slice(1).join();
  expect(year).toContain('01/12/2026 a 31/12/2026');
  expect(year).not.toContain('/03/2027');
  await expect(admin.get(`${path}/dossier?to=2011-12-31`)).rejects.toMatchObject({
    code: 'nobody_in_range',
  });
});

test('a voided signature that only the log keeps is listed with the others', async () => {
  const facts = {
    signedAt: '2027-02-02T12:00:00.000Z',
    mirrorHash: 'ab'.repeat(32),
    objection: 'Faltou o dia 9.',
  };
  const changes = Object.fromEntries(
    Object.entries(facts).map(([name, to]) => [name, { from: null, to }]),
  );
  await server.sql(`
    insert into change_log (company_id, at, author_name, subject, action, subject_id, employee_id,
      from_date, to_date, changes, reason, own_hours)
    select company_id, '2027-02-03T12:00Z', 'Helena', 'signature', 'voided', gen_random_uuid(), id,
      '2027-01-01', '2027-01-31', '${JSON.stringify(changes)}', 'For admins', false
    from employees where id = '${rui.id}'`);
  const text = (await read()).join();
  expect(text).toMatch(
    /em 02\/02\/2027 às 09:00.*reaberto em 03\/02\/2027.*dia 9.*(ab){32}.*extra do dia 4/,
  );
  expect(text).not.toContain('For admins');
});

test('a rotating shift is told with the person’s own days off', async () => {
  const { id: shiftId } = await company.addShift({
    ...STANDARD_SHIFT,
    name: 'Loja',
    weekDays: [0, 1, 2, 3, 4, 5, 6],
    rotation: {
      startsOn: '2027-03-01',
      daysOff: [
        [6, 0],
        [1, 2],
      ],
    },
  });
  const { id } = await company.addEmployee({ shiftId, startingWeek: 2, hiredOn: '2027-04-01' });
  const text = (await pagesOf((await download(admin, `/employees/${id}/dossier`)).bytes)).join();
  expect(text).toMatch(/revezamento, desde 22\/02\/2027: Semana 1: sáb, dom Semana 2: seg, ter/i);
});
