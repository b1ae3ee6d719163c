import { randomUUID } from 'node:crypto';
import { foundCompany, STANDARD_SHIFT } from './company';
import { saoPaulo } from './server';

export const NIGHT_SHIFT = {
  cycle: { workDays: 1, restDays: 1, startsOn: '2027-03-01' },
  start: '19:00',
  breakStart: '01:00',
  breakEnd: '02:00',
  end: '07:00',
};

export const SMALL_PDF =
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';

export const correction = (date, times, details = {}) => ({
  id: randomUUID(),
  type: 'correction',
  date,
  times: times ? times.split(' ') : [],
  reasonCode: 'forgot_punch',
  text: 'I forgot to punch at that time.',
  ...details,
});

export const absence = (date, times = '', details = {}) =>
  correction(date, times, {
    type: 'absence',
    reasonCode: 'medical',
    text: 'I was at the doctor’s.',
    ...details,
  });

/** A company in which Ana works a shift and Marcos manages her team. */
export async function foundTeam(server, shiftDetails = STANDARD_SHIFT) {
  const company = await foundCompany(server);
  const shift = await company.addShift(shiftDetails);
  const ana = await company.addUser({ name: 'Ana Lima', shiftId: shift.id });
  const marcos = await company.addManager();
  const mirror = (month = '2027-03', person = ana) =>
    company.admin.get(`/employees/${person.id}/mirror?month=${month}`);
  const period = async (month = '2027-03', team = company.team) =>
    (await company.admin.get(`/periods?month=${month}&teamId=${team.id}`)).items[0];
  let returningTerminal;
  return {
    company,
    admin: company.admin,
    shift,
    ana,
    marcos,
    mirror,
    period,
    day: (date, person = ana) => company.admin.get(`/employees/${person.id}/days/${date}`),
    ask: (draft) => ana.client.post('/requests', draft),
    approve: ({ id }) => marcos.client.post(`/requests/${id}/review`, { decision: 'approved' }),
    close: async (month = '2027-03', team = company.team) =>
      company.admin.post(`/periods/${(await period(month, team)).id}/close`, {
        acknowledged: true,
      }),

    /** A punch that a terminal kept through an outage and sends now. */
    async sendLate(localTime, person = ana) {
      const { client } = await (returningTerminal ??= company.addTerminal());
      const punch = { id: randomUUID(), at: saoPaulo(localTime), method: 'qr' };
      return client.post('/punches', { ...punch, employeeId: person.id });
    },
  };
}

/** Drops the waiting jobs, since drawing a receipt for each punch of the set-up takes seconds. */
export const dropWaitingJobs = (server) =>
  server.sql('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
