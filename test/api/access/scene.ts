import { routes } from '@prumo/backend/controllers/index';
import { foundCompany } from '../../support/company';

/**
 * Each file in cases/ maps `METHOD /path` to `{ allowed, input?, refusedWith? }`. `input(scene, caller)`
 * is run anew for each caller and gives `params`, `query` and `body`. An allowed caller must
 * succeed, or get the refusal code `refusedWith` where success would disturb the scene. `notByKey` says
 * that an admin's API key is denied what the admin is allowed.
 */
export const cases = Object.assign(
  {},
  ...Object.values(import.meta.glob('./cases/*.ts', { eager: true, import: 'default' })),
);

export const namedEndpoints = routes.map(({ endpoint }) => [
  `${endpoint.method} ${endpoint.path}`,
  endpoint,
]);

export async function setScene(server) {
  const company = await foundCompany(server);
  const shift = await company.addShift();
  const self = await company.addUser({ name: 'Zuleica Sigilosa', shiftId: shift.id });
  const colleague = await company.addUser();
  const ownManager = await company.addManager();
  const otherManager = await company.addManager((await company.addTeam()).id);
  const terminal = await company.addTerminal();
  const otherCompany = await foundCompany(server);
  const [punch] = await company.punch(self, '2027-04-01', '08:00 12:00 13:00 17:00');

  const scene = {
    server,
    company,
    otherCompany,
    shift,
    self,
    colleague,
    ownManager,
    otherManager,
    terminal,
    punch,
  };

  const clients = {
    self: self.client,
    colleague: colleague.client,
    ownManager: ownManager.client,
    otherManager: otherManager.client,
    admin: company.admin,
    accountant: await company.addOutsider('accountant'),
    accountantKey: (await company.addKey('accountant')).client,
    adminKey: (await company.addKey('admin')).client,
    terminal: terminal.client,
    otherCompany: otherCompany.admin,
    nobody: server.anonymous,
  };

  return { scene, clients };
}
