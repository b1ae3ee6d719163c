import { STANDARD_SHIFT } from '../../support/company';

export const NOW = '2027-01-08 10:00';
export const DAY_OFF = { times: null };
const { weekDays: _, ...times } = STANDARD_SHIFT;
export const WORKDAY = { times };

export const feb = (day) => `2027-02-${String(day).padStart(2, '0')}`;

/** A new team of the company, and its roster for February 2027. */
export async function openShop(server, company) {
  const { admin } = company;
  const team = await company.addTeam();
  const path = `/rosters/${team.id}/2027-02`;
  const read = () => admin.get(path);
  const cellOf = async ({ id }, date) =>
    (await read()).people
      .find(({ employeeId }) => employeeId === id)
      .days.find((day) => day.date === date);
  return {
    team,
    path,
    read,
    cellOf,
    need: (byWeekday, more = {}) =>
      admin.request('PUT', path, { needs: [{ byWeekday }], sundayOffEveryWeeks: 3, ...more }),
    async solve(client = admin) {
      await client.post(`${path}/solve`);
      await server.runJobs();
      return read();
    },
    publish: (client = admin) => client.post(`${path}/publish`),
    async paint(person, dates, to) {
      const cells = await Promise.all(
        dates.map(async (date) => {
          const { plan: from } = await cellOf(person, date);
          return { employeeId: person.id, date, from, to };
        }),
      );
      return admin.patch(`${path}/cells`, { cells });
    },
  };
}
