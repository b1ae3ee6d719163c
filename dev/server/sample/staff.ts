import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import type { Context } from '@prumo/backend/services/context';
import { updateProfile } from '@prumo/core/contracts/auth/auth';
import { teamEndpoints } from '@prumo/core/contracts/company/teams';
import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { addDays } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import type { ApiClient } from '../api-client';
import { enrolEmployee, enrolFounder, enrolTerminal } from '../enrol';
import { badgeOfCastMember } from './badges';
import {
  cast,
  emailOf,
  SAMPLE_PASSWORD,
  sampleCompany,
  sampleShifts,
  teamOfShift,
  type CastKey,
  type CastMember,
  type ShiftKey,
} from './cast';
import type { Sample } from './sample';

export const SAMPLE_PIN = '1234';

/** Creates a record the first time that it is asked for. */
function recordsOf(admin: ApiClient, firstDay: LocalDate) {
  const ids = new Map<string, string>();
  async function idOf(path: string, body: object) {
    const key = path + JSON.stringify(body);
    const id = ids.get(key) ?? (await admin.post<{ id: string }>(path, body)).id;
    ids.set(key, id);
    return id;
  }
  const cycle = { workDays: 1, restDays: 1, startsOn: firstDay };
  return {
    team: (shift: ShiftKey) => idOf('/teams', { name: teamOfShift[shift] }),
    position: (title: string) => idOf('/positions', { title }),
    shift: (shift: ShiftKey) =>
      idOf('/shifts', { ...sampleShifts[shift], ...(shift === 'guard' && { cycle }) }),
  };
}

export async function hireStaff(context: Context, origin: string, firstDay: LocalDate) {
  const founder = {
    name: cast.helena.name,
    email: emailOf(cast.helena.login),
    password: SAMPLE_PASSWORD,
  };
  const { admin, company } = await enrolFounder(origin, founder, sampleCompany);
  const terminal = await enrolTerminal(admin, 'Entrada de serviço');
  const records = recordsOf(admin, firstDay);
  const people = {} as Sample['people'];

  for (const [index, [key, member]] of Object.entries<CastMember>(cast).entries()) {
    const { name, position, shift, role = 'employee', login, manages = [] } = member;
    const employee = await admin.call(employeeEndpoints.create, {
      body: {
        name,
        role,
        cpf: role === 'admin' ? sampleCompany.adminCpf : generateCpf(),
        ...badgeOfCastMember(index),
        email: login && emailOf(login),
        pin: SAMPLE_PIN,
        hiredOn: addDays(firstDay, -90 - 130 * index),
        teamId: await records.team(shift),
        shiftId: await records.shift(shift),
        positionId: await records.position(position),
      },
    });
    const client = login
      ? await enrolEmployee(context, origin, employee, SAMPLE_PASSWORD)
      : terminal.client;
    client.language = 'pt';
    if (login) await client.call(updateProfile, { body: { language: 'pt' } });
    for (const managed of manages) {
      const params = { id: await records.team(managed) };
      await admin.call(teamEndpoints.update, { params, body: { managerIds: [employee.id] } });
    }
    people[key as CastKey] = { employee, shift, client };
  }
  return { admin, company, terminal, people };
}
