import { enrolEmployee } from '@prumo/dev/server/enrol';
import { describe, expect, test } from 'vitest';
import { foundCompany, freshEmail, PASSWORD } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const { admin } = company;

const pathOf = ({ id }) => `/employees/${id}`;

async function withLastDay(terminatedOn, details) {
  return admin.patch(pathOf(await company.addEmployee(details)), { active: false, terminatedOn });
}

describe.each(['2027-04-05', '2027-04-30'])('someone whose last day is %s', (lastDay) => {
  test('is listed, and gets a code, a badge, a PIN and a vacation', async () => {
    const person = await withLastDay(lastDay);
    const { id } = person;
    expect((await admin.get('/employees?active=true')).items).toContainEqual(
      expect.objectContaining({ id, employed: true }),
    );
    expect(await admin.post(`${pathOf(person)}/activation-code`)).toHaveProperty('code');
    expect(await admin.attempt('POST', '/badges', { employeeIds: [id] })).toMatchObject({
      status: 200,
    });
    expect(await admin.patch(pathOf(person), { pin: '0042' })).toMatchObject({
      hasPin: true,
      terminatedOn: lastDay,
    });
    const vacation = { employeeId: id, start: lastDay, end: lastDay, status: 'approved' };
    expect(await admin.post('/vacations', vacation)).toMatchObject(vacation);
  });

  test('can be invited, and their access ends with a corrected last day', async () => {
    const person = await withLastDay(lastDay, { email: freshEmail() });
    await admin.post(`${pathOf(person)}/invite`);
    const client = await enrolEmployee(server.context, server.origin, person, PASSWORD);
    expect(await client.get(pathOf(person))).toMatchObject({ employed: true });
    const [membership] = await server.sql(
      'select ends_at from memberships where employee_id = $1',
      [person.id],
    );
    expect(membership.ends_at).not.toBeNull();

    expect(await admin.patch(pathOf(person), { terminatedOn: '2027-04-02' })).toMatchObject({
      employed: false,
    });
    await expect(client.get(pathOf(person))).rejects.toThrow();
  });
});

test('a login linked to the wrong person is shown to admins, and unlinking it frees both', async () => {
  const wrong = await company.addUser();
  const { client: manager } = await company.addManager();
  expect((await admin.get(pathOf(wrong))).login).toMatchObject({ email: wrong.email });
  expect((await manager.get(pathOf(wrong))).login).toBeNull();

  expect(await admin.request('DELETE', `${pathOf(wrong)}/login`)).toMatchObject({
    login: null,
    email: null,
    signIn: 'none',
  });
  // The client signs in again once its session is gone, and is then in no company.
  await expect(wrong.client.get(pathOf(wrong))).rejects.toMatchObject({ status: 403 });

  const corrected = await admin.patch(pathOf(wrong), { email: freshEmail() });
  const owner = await enrolEmployee(server.context, server.origin, corrected, PASSWORD);
  expect(await owner.get(pathOf(wrong))).toMatchObject({ id: wrong.id });
  const theirOwn = await company.addUser({ email: wrong.email });
  await expect(theirOwn.client.get(pathOf(wrong))).rejects.toMatchObject({ status: 403 });
});
