import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();

test('an enrolled terminal punches for an employee', async () => {
  const company = await foundCompany(server);
  const [punch] = await company.punch(await company.addEmployee(), '2027-03-01', '08:00');
  expect(punch).toMatchObject({ source: 'terminal', method: 'qr' });
});
