import { formWith } from '@prumo/dev/server/api-client';
import { describe, expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { download, pagesOf, unzip } from '../../support/documents';
import { foundTeam, SMALL_PDF } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, shift, ana, marcos, close, mirror } = await foundTeam(server);
const pin = '0042';
const hire = (name) => company.addEmployee({ name, pin, shiftId: shift.id });
const [rui, bia, lia] = [await hire('Rui Dias'), await hire('Bia Nunes'), await hire('Lia Reis')];
await company.punch(rui, '2027-03-31', '08:00 12:00 13:00 18:00');
await admin.patch(`/employees/${lia.id}`, { active: false, terminatedOn: '2027-03-31' });
await close('2027-02');
const { id: periodId } = await close();

const printed = async ({ id }) =>
  (
    await pagesOf((await download(admin, `/employees/${id}/mirror/pdf?month=2027-03`)).bytes)
  ).join();

describe('on paper', () => {
  const path = `/periods/${periodId}/paper-signatures`;
  const upload = async (client) =>
    (await client.post('/files?purpose=document', formWith(SMALL_PDF))).id;

  test('a leader attaches the scan, which the person can open and gets with their data', async () => {
    const body = {
      employeeId: ana.id,
      scanFileId: await upload(marcos.client),
      objection: 'The 12th.',
    };
    await expect(
      marcos.client.post(path, { ...body, mirrorHash: '0'.repeat(64) }),
    ).rejects.toMatchObject({
      code: 'mirror_changed',
    });
    const signature = await marcos.client.post(path, body);
    expect(signature).toMatchObject({
      method: 'paper',
      recordedByName: 'Marcos Tavares',
      objection: 'The 12th.',
    });
    expect(await marcos.client.post(path, body)).toEqual(signature);
    await expect(
      admin.post(path, { ...body, scanFileId: await upload(admin) }),
    ).rejects.toMatchObject({
      code: 'already_signed',
    });

    const { url } = await ana.client.get(`${path}/${ana.id}`);
    expect(await (await fetch(url)).text()).toBe(SMALL_PDF);
    expect(await printed(ana)).toContain(
      'em papel; cópia anexada por Marcos Tavares em 05/04/2027',
    );
    const data = unzip((await download(ana.client, '/me/data')).bytes);
    expect(data[`documents/${body.scanFileId}.pdf`].toString()).toBe(SMALL_PDF);
  });

  test('somebody else’s upload is no scan', async () => {
    const body = { employeeId: lia.id, scanFileId: await upload(ana.client) };
    await expect(marcos.client.post(path, body)).rejects.toMatchObject({ code: 'scan_required' });
  });
});

describe('at a terminal', async () => {
  const { client } = await company.addTerminal('Portaria');
  const look = ({ id }, given = pin, at = client) =>
    at.post('/terminal/unsigned-month', { employeeId: id, pin: given });

  test('a PIN shows the latest unsigned mirror, and signs exactly that', async () => {
    const { unsigned, count } = await look(rui);
    expect([count, unsigned.mirror]).toEqual([2, await mirror('2027-03', rui)]);
    const body = { ...unsigned.member, pin };
    const sign = (changes = {}) => client.post('/terminal/signatures', { ...body, ...changes });
    await expect(sign({ pin: '4242' })).rejects.toMatchObject({ code: 'wrong_pin' });
    await expect(sign({ mirrorHash: '0'.repeat(64) })).rejects.toMatchObject({
      code: 'mirror_changed',
    });

    expect(await sign()).toEqual(await sign());
    expect(await printed(rui)).toContain('com seu PIN, no terminal Portaria, em 05/04/2027');
    expect((await admin.get('/change-log?subject=signature')).items[0].authorName).toBe('Rui Dias');
    expect(await look(rui)).toMatchObject({ count: 1, unsigned: { mirror: { month: '2027-02' } } });
    expect((await admin.get('/reports/audit')).breaks).toEqual([]);
  });

  test('five wrong PINs lock that person out, and nobody else', async () => {
    for (let tries = 0; tries < 5; tries++) {
      await expect(look(bia, '9999')).rejects.toMatchObject({ code: 'wrong_pin' });
    }
    await expect(look(bia)).rejects.toMatchObject({ code: 'too_many_attempts' });
    await look(rui);
  });

  test('someone with no PIN, a leaver, and another company’s terminal get nothing', async () => {
    await expect(look(marcos)).rejects.toMatchObject({ code: 'wrong_pin' });
    await expect(look(lia)).rejects.toMatchObject({ status: 403 });
    const other = await (await foundCompany(server)).addTerminal();
    await expect(look(rui, pin, other.client)).rejects.toMatchObject({ status: 403 });
  });
});
