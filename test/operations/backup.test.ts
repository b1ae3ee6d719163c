import { ApiClient, formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { expect, test } from 'vitest';
import { busyGate, install } from '../drills/installation';
import { backupCommands } from './backup-page';

test('the backup page’s own commands give a copy that passes the audit and carries on', async () => {
  const { backUp, restore } = backupCommands();
  const [original, copy] = [await install(), await install({ migrated: false })];

  const server = await original.start();
  const gate = await busyGate(server, 60);
  const [first] = gate.drafts;
  first.photoFileId = (await gate.client.post('/files', formWith(await drawPortrait(1)))).id;
  await Promise.all(gate.drafts.slice(0, 40).map((draft) => gate.send(server, draft)));
  backUp(original);
  await server.stop();

  restore(copy);
  const restored = await copy.start({ PORT: new URL(copy.environment.PUBLIC_URL).port });
  const database = await copy.connect();
  expect(await gate.expectNoneLost(database)).toBe(40);
  await gate.burst(restored);
  await gate.expectWholeLedger(restored);

  const { photoUrl } = await new ApiClient(restored.origin, gate.company.admin.tokens).get(
    `/punches/${first.id}`,
  );
  expect((await fetch(photoUrl)).headers.get('content-type')).toBe('image/jpeg');
  await expect(database.query('delete from punches')).rejects.toThrow('append-only');
});
