import { expect, test } from 'vitest';
import { startServer } from '../support/server';

test('a server stops while a look-up that nobody awaits is still under way', async () => {
  const server = await startServer();
  const text = 'select 1 as found from pg_sleep(0.5)';
  const lookUp = server.context.personDb.$client.query({ text });
  await expect
    .poll(() => server.sql('select from pg_stat_activity where query = $1', [text]))
    .not.toEqual([]);
  await server.stop();
  expect((await lookUp).rows).toEqual([{ found: 1 }]);
});
