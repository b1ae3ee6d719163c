import { randomUUID } from 'node:crypto';
import { proofOf } from '@prumo/backend/services/ledger/proofs';
import { expect, test } from 'vitest';
import { foundCompany, phonePunch } from '../../support/company';
import { pagesOf } from '../../support/documents';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
await company.admin.patch('/parameters', { photoRequired: false, effectiveFrom: '2027-01-01' });

/** A punch of three days ago that was answered with NSR 900, and that the database has no trace of. */
async function lostPunch() {
  const { id: employeeId, client } = await company.addUser();
  const draft = phonePunch(server, { at: saoPaulo('2027-04-02 08:00') });
  const at = new Date(draft.at);
  const record = { id: draft.id, employeeId, at, receivedAt: at, nsr: 900, fiscalHash: 'ab12' };
  return { client, draft: { ...draft, proofs: [proofOf(server.context, record)] } };
}

test('a punch that comes again with its proof is not late, and its receipt names both NSRs', async () => {
  const { client, draft } = await lostPunch();
  const missing = async () =>
    (await client.post('/punches/missing', { ids: [draft.id] })).missingIds;
  expect(await missing()).toEqual([draft.id]);
  expect(await client.post('/punches', draft)).toMatchObject({ events: [], counted: true });
  expect(await missing()).toEqual([]);

  const { bytes } = await client.attempt('GET', `/punches/${draft.id}/receipt/pdf`);
  expect(await pagesOf(bytes)).toEqual([expect.stringMatching(/NSR antes da restauração\s+900/i)]);
});

test.each([
  ['time', { at: saoPaulo('2027-04-02 07:00') }],
  ['punch', { id: randomUUID() }],
])('a proof vouches for no other %s', async (_name, change) => {
  const { client, draft } = await lostPunch();
  const { id, counted } = await client.post('/punches', { ...draft, ...change });
  expect(counted).toBe(false);
  expect(await client.get(`/punches/${id}/receipt`)).toMatchObject({ lostNsrs: [] });
});
