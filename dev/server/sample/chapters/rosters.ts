import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { solveDraft } from '@prumo/backend/services/rosters/solve';
import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { askForPlan } from '@prumo/core/contracts/rosters/requests';
import { publishRoster, putRoster } from '@prumo/core/contracts/rosters/rosters';
import { addMonths, monthOf } from '@prumo/core/time/calendar';
import { sampleCompany } from '../cast';
import type { Sample, SampleChapter } from '../sample';

const newcomers = [
  ['Bianca Teixeira', 'female', 'camila'],
  ['Gustavo Paiva', 'male', 'camila'],
  ['Otávio Mendes', 'male', 'camila'],
  ['Priscila Rocha', 'female', 'camila'],
  ['Fábio Queiroz', 'male', 'luana'],
  ['Iara Monteiro', 'female', 'luana'],
  ['Wesley Duarte', 'male', 'luana'],
] as const;

/** Each gets the team, shift and position of someone who is there already. */
async function hireNewcomers({ admin, people, today }: Sample) {
  for (const [index, [name, sex, peer]] of newcomers.entries()) {
    const { teamId, shiftId, positionId } = people[peer].employee;
    const person = { name, sex, cpf: generateCpf(), registration: String(2001 + index) };
    await admin.call(employeeEndpoints.create, {
      body: { ...person, role: 'employee', hiredOn: today, teamId, shiftId, positionId },
    });
  }
}

/** The shop takes on seven people, to open every day from next month. */
export const rostersChapter: SampleChapter = {
  async afterPunches(sample) {
    const { context, company, today } = sample;
    const { camila, luana, marcos } = sample.people;
    await hireNewcomers(sample);
    const params = { teamId: camila.employee.teamId, month: addMonths(monthOf(today), 1) };
    const needs = [
      { positionId: camila.employee.positionId, byWeekday: [3, 3, 4, 4, 4, 5, 5] },
      { positionId: luana.employee.positionId, byWeekday: [2, 2, 2, 2, 3, 3, 3] },
    ];
    const { version } = await marcos.client.call(putRoster, { params, body: { needs } });
    // The server that builds the sample runs no jobs.
    await solveDraft.run(context, {
      key: params,
      version,
      mode: 'generate',
      companyId: company.id,
      zone: sampleCompany.timezone,
      authorName: marcos.employee.name,
      barredIds: [],
    });
    const { people } = await marcos.client.call(publishRoster, { params, body: {} });
    const { days = [] } = people.find(({ employeeId }) => employeeId === camila.employee.id) ?? {};
    const date = days.findLast(({ kind }) => kind === 'work')?.date;
    if (date) await camila.client.call(askForPlan, { body: { kind: 'day_off', date } });
  },
};
