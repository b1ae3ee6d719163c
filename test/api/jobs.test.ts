import { releaseAbandonedJobs } from '@prumo/backend/jobs/abandoned';
import { expect, test } from 'vitest';
import { foundCompany, freshEmail } from '../support/company';
import { useServer } from '../support/use-server';

const server = await useServer();

test('mail that a killed process was sending goes out after ten minutes', async () => {
  const { email } = await (await foundCompany(server)).addEmployee({ email: freshEmail() });
  const abandonedFor = async (duration) => {
    await server.sql(
      `update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() - $1::interval`,
      [duration],
    );
    await releaseAbandonedJobs.run(server.context);
    return server.mailTo(email);
  };
  expect(await abandonedFor('9 minutes')).toHaveLength(0);
  expect(await abandonedFor('11 minutes')).toHaveLength(1);
});
