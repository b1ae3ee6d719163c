import { PASSWORD } from '../../support/company';
import { correction, foundTeam } from '../../support/requests';
import { startServer } from '../../support/server';
import prepareTemplate from '../../support/template-database';

const dropTemplate = await prepareTemplate();
const server = await startServer().finally(dropTemplate);
process.once('disconnect', () => void server.stop().finally(() => process.exit()));
server.setTime('2027-04-05 10:00');

async function openCompany() {
  const { company, admin, ana, marcos, ask } = await foundTeam(server);
  await company.punch(ana, '2027-04-01', '08:20 13:00 17:00');
  const [punch] = await company.punch(ana, '2027-04-02', '08:03 12:00 13:00 17:30');
  await ask(correction('2027-04-01', '12:00'));
  await company.addEmployee({ name: 'João Araújo', nfcTagId: '04A1B2C3' });
  const leaver = await company.addEmployee();
  await admin.patch(`/employees/${leaver.id}`, { active: false, terminatedOn: '2027-04-02' });
  const { credential } = await admin.post('/terminals', { name: 'Portaria', adminPin: '7531' });
  const clock = await admin.post('/clocks', { name: 'Fábrica', serial: '4000' });
  const emails = { admin: company.adminEmail, manager: marcos.email, employee: ana.email };
  return { origin: server.origin, password: PASSWORD, emails, credential, punch, leaver, clock };
}

// The two presets run side by side, so each has its own company.
process.send({ ios: await openCompany(), android: await openCompany() });
