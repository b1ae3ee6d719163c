import { readdirSync } from 'node:fs';
import { sweepUnfinishedFiles } from '@prumo/backend/services/files/save';
import { formWith } from '@prumo/dev/server/api-client';
import { expect, test, vi } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer({ environment: { LOG_LEVEL: 'silent' } });
const { fileStore, settings } = server.context;

const countFiles = () =>
  readdirSync(settings.FILES_DIR, { recursive: true }).filter((name) => name.endsWith('.full'))
    .length;

test('bytes whose row was not saved are removed at once, or else by the sweep', async () => {
  const { admin } = await foundCompany(server);
  const upload = async () =>
    (await admin.send('POST', '/files?purpose=document', formWith('%PDF-1.7'))).status;
  expect(await upload()).toBe(201);
  await server.sql('alter table files add check (false) not valid');
  expect([await upload(), countFiles()]).toEqual([500, 1]);

  const remove = vi.spyOn(fileStore, 'remove').mockRejectedValue(new Error('Away'));
  expect([await upload(), countFiles()]).toEqual([500, 2]);
  remove.mockRestore();
  await sweepUnfinishedFiles.run(server.context);
  expect(countFiles(), 'an upload may still be under way').toBe(2);
  await server.sql(`update unfinished_files set started_at = now() - interval '61 minutes'`);
  await sweepUnfinishedFiles.run(server.context);
  expect(countFiles()).toBe(1);
});
