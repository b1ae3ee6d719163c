import { randomUUID } from 'node:crypto';
import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { addDays } from '@prumo/core/time/calendar';
import { ApiClient } from '@prumo/dev/server/api-client';
import { enrolEmployee, enrolFounder, enrolTerminal } from '@prumo/dev/server/enrol';
import { saoPaulo } from './server';

export const PASSWORD = 'a long test password';

export const STANDARD_SHIFT = {
  weekDays: [1, 2, 3, 4, 5],
  start: '08:00',
  breakStart: '12:00',
  breakEnd: '13:00',
  end: '17:00',
};

export const SITE = { lat: -23.5662, lng: -46.6861 };

export const unique = (prefix) => `${prefix}${randomUUID().slice(0, 8)}`;

export const freshEmail = () => `${unique('person-')}@example.com`;

export const companyDetails = (details = {}) => ({
  name: 'Padaria São João Ltda.',
  cnpj: generateCnpj(),
  timezone: 'America/Sao_Paulo',
  address: 'Rua das Flores, 100, São Paulo/SP',
  adminCpf: generateCpf(),
  ...details,
});

export const employeeDetails = (details) => ({
  name: 'Maria Conceição',
  cpf: generateCpf(),
  registration: unique('R'),
  role: 'employee',
  hiredOn: '2020-01-06',
  ...details,
});

/** A new company, through the API, with an admin, one team and helpers to fill it. */
export async function foundCompany(server, details = {}) {
  const founder = { name: 'Helena Prado', email: freshEmail(), password: PASSWORD };
  const { admin, company } = await enrolFounder(server.origin, founder, companyDetails(details));
  const addTeam = (team = {}) => admin.post('/teams', { name: unique('Team '), ...team });
  const team = await addTeam({ name: 'Produção' });
  const addEmployee = (employee = {}) =>
    admin.post('/employees', employeeDetails({ teamId: team.id, ...employee }));
  let gate;

  return {
    ...company,
    admin,
    adminEmail: founder.email,
    team,
    addTeam,
    addEmployee,
    addShift: (shift = STANDARD_SHIFT) =>
      admin.post('/shifts', { name: unique('Shift '), ...shift }),
    addTerminal: (name = unique('Gate ')) => enrolTerminal(admin, name),

    /** An employee with an account; their session is `client`. */
    async addUser(user = {}) {
      const employee = await addEmployee({ email: freshEmail(), ...user });
      return {
        ...employee,
        client: await enrolEmployee(server.context, server.origin, employee, PASSWORD),
      };
    },

    /** The session of an invited admin or accountant. */
    async addOutsider(role, name = 'Otávio Nunes') {
      const person = { name, role, email: freshEmail(), cpf: generateCpf() };
      const invite = await admin.post('/admin-invites', person);
      return enrolEmployee(server.context, server.origin, invite, PASSWORD, 'admin_invite');
    },

    /** An API key; `client` calls with it. */
    async addKey(role, name = unique('Key ')) {
      const issued = await admin.post('/api-keys', { name, role });
      return { ...issued, client: new ApiClient(server.origin, { accessToken: issued.key }) };
    },

    async addManager(teamId = team.id, user = {}) {
      const manager = await this.addUser({
        name: 'Marcos Tavares',
        role: 'manager',
        teamId,
        ...user,
      });
      const { managerIds } = await admin.get(`/teams/${teamId}`);
      await admin.patch(`/teams/${teamId}`, { managerIds: [...managerIds, manager.id] });
      return manager;
    },

    /**
     * `punch(ana, '2027-03-01', '19:00 01:00 02:00 07:00')` at a terminal, each received on time. A
     * time before the previous one is on the next date.
     */
    async punch(employee, date, times) {
      const { client } = await (gate ??= this.addTerminal());
      const present = server.clock.now();
      const recorded = [];
      let previous = '';
      for (const time of times.split(' ')) {
        if (time < previous) date = addDays(date, 1);
        previous = time;
        const at = saoPaulo(`${date} ${time}`);
        server.clock.moveTo(Date.parse(at));
        const { proof, ...punch } = await client.post('/punches', {
          id: randomUUID(),
          at,
          method: 'qr',
          employeeId: employee.id,
        });
        recorded.push(punch);
      }
      server.clock.moveTo(present);
      return recorded;
    },
  };
}

/** The body of a personal punch at the site, at the server's present time. */
export const phonePunch = (server, details = {}) => ({
  id: randomUUID(),
  at: new Date(server.clock.now()).toISOString(),
  method: 'gps',
  ...SITE,
  accuracyM: 10,
  ...details,
});
