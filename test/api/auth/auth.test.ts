import { ApiClient } from '@prumo/dev/server/api-client';
import { describe, expect, test } from 'vitest';
import { foundCompany, freshEmail, PASSWORD } from '../../support/company';
import { tokenIn } from '../../support/inbox';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { anonymous } = server;

const register = (email = freshEmail()) =>
  anonymous.post('/auth/register', { name: 'Rui', email, password: PASSWORD });
const statusOfMe = async (tokens) =>
  (await new ApiClient(server.origin, tokens).send('GET', '/me')).status;
const refresh = ({ refreshToken }) => anonymous.post('/auth/refresh', { refreshToken });

describe('signing in', () => {
  test('an unknown address and a wrong password get the same answer', async () => {
    const email = freshEmail();
    await register(email);
    const tryAs = (address) =>
      anonymous.send('POST', '/auth/login', { email: address, password: 'wrong' });
    const [known, unknown] = [await tryAs(email), await tryAs(freshEmail())];
    expect([known.status, known.body]).toEqual([401, unknown.body]);
    expect(
      await statusOfMe(
        await anonymous.post('/auth/login', { email: email.toUpperCase(), password: PASSWORD }),
      ),
    ).toBe(200);
  });

  test('guessing at one account is stopped without locking out the rest of the office', async () => {
    const [target, colleague] = [freshEmail(), freshEmail()];
    await register(colleague);
    const guess = () => anonymous.send('POST', '/auth/login', { email: target, password: 'wrong' });
    const replies = await Promise.all(Array.from({ length: 14 }, guess));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(4);
    await expect(
      anonymous.post('/auth/login', { email: colleague, password: PASSWORD }),
    ).resolves.toHaveProperty('accessToken');
  });

  test('a finished password reset lifts the lock that wrong guesses had put on', async () => {
    const email = freshEmail();
    await register(email);
    const signIn = (password) => anonymous.send('POST', '/auth/login', { email, password });
    await Promise.all(Array.from({ length: 10 }, () => signIn('wrong')));
    expect((await signIn(PASSWORD)).status).toBe(429);

    await anonymous.post('/auth/forgot-password', { email });
    const password = 'another long password';
    await anonymous.post('/auth/reset-password', {
      token: await server.lastTokenOf(email),
      password,
    });
    expect((await signIn(password)).status).toBe(200);
  });

  test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
    const asBrowser = { 'x-cookie-session': '1' };
    const account = { name: 'Rui', email: freshEmail(), password: PASSWORD };
    const { body, headers } = await anonymous.send('POST', '/auth/register', account, asBrowser);
    expect(body).not.toHaveProperty('refreshToken');
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);

    const cookie = headers.get('set-cookie').split(';')[0];
    expect((await anonymous.send('POST', '/auth/refresh', {}, { cookie })).status).toBe(401);
    expect(
      (await anonymous.send('POST', '/auth/refresh', {}, { cookie, ...asBrowser })).status,
    ).toBe(200);
  });
});

describe('sessions', () => {
  test('an access token expires, and the refresh token renews it', async () => {
    const tokens = await register();
    server.setTime('2027-04-05 10:16');
    expect(await statusOfMe(tokens)).toBe(401);
    expect(await statusOfMe(await refresh(tokens))).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated, but an older token ends the session', async () => {
    const first = await register();
    const second = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    server.setTime('2027-04-08 10:00');
    expect((await refresh(first)).refreshToken).toBe(second.refreshToken);

    const third = await refresh(second);
    await expect(refresh(first)).rejects.toMatchObject({ status: 401 });
    expect(await statusOfMe(third)).toBe(401);
  });

  test('a session that is unused for sixty days ends', async () => {
    const first = await register();
    const second = await refresh(first);
    server.setTime('2027-06-05 10:00');
    for (const tokens of [first, second])
      await expect(refresh(tokens)).rejects.toMatchObject({ status: 401 });
  });

  test('signing out ends both tokens at once', async () => {
    const tokens = await register();
    await anonymous.post('/auth/logout', tokens);
    expect(await statusOfMe(tokens)).toBe(401);
    await expect(refresh(tokens)).rejects.toMatchObject({ status: 401 });
  });
});

describe('passwords', () => {
  test('a reset link works once, and ends the old sessions', async () => {
    const email = freshEmail();
    const old = await register(email);
    await anonymous.post('/auth/forgot-password', { email });
    const reset = { token: await server.lastTokenOf(email), password: 'another long password' };
    expect(await statusOfMe(await anonymous.post('/auth/reset-password', reset))).toBe(200);
    expect(await statusOfMe(old)).toBe(401);
    await expect(anonymous.post('/auth/reset-password', reset)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('a reset link expires after an hour, and an unknown address gets no mail', async () => {
    const [email, unknown] = [freshEmail(), freshEmail()];
    await register(email);
    await anonymous.post('/auth/forgot-password', { email });
    await anonymous.post('/auth/forgot-password', { email: unknown });
    const token = await server.lastTokenOf(email);
    server.setTime('2027-04-05 11:05');
    await expect(
      anonymous.post('/auth/reset-password', { token, password: PASSWORD }),
    ).rejects.toMatchObject({ code: 'invalid_code' });
    expect(await server.mailTo(unknown)).toEqual([]);
  });

  test('changing it takes the current one, and keeps only this session', async () => {
    const email = freshEmail();
    const elsewhere = await register(email);
    const here = new ApiClient(
      server.origin,
      await anonymous.post('/auth/login', { email, password: PASSWORD }),
    );
    const change = (currentPassword) =>
      here.post('/me/password', { currentPassword, newPassword: 'another long password' });
    await expect(change('wrong')).rejects.toHaveProperty('fields.currentPassword');
    await change(PASSWORD);
    expect([await statusOfMe(here.tokens), await statusOfMe(elsewhere)]).toEqual([200, 401]);
  });
});

describe('invites', () => {
  const accept = async (email, password = PASSWORD) =>
    new ApiClient(
      server.origin,
      await anonymous.post('/auth/accept-invite', {
        token: await server.lastTokenOf(email),
        password,
      }),
    );

  test('the mail links the employment, and a name stays text in it', async () => {
    const company = await foundCompany(server);
    const employee = await company.addEmployee({ email: freshEmail(), name: '<b>Ana</b>' });
    const [mail] = await server.mailTo(employee.email);
    expect(mail.html).toContain('&lt;b&gt;Ana');
    expect(JSON.stringify(await server.sql('select * from one_time_codes'))).not.toContain(
      tokenIn(mail),
    );
    const { membership } = await (await accept(employee.email)).get('/me');
    expect(membership).toMatchObject({
      employeeId: employee.id,
      role: 'employee',
      utcOffset: '-03:00',
    });
  });

  test('whoever only claimed the address at sign-up loses the account', async () => {
    const email = freshEmail();
    const squatter = await register(email);
    await (await foundCompany(server)).addEmployee({ email });
    await accept(email, 'the real owner’s password');
    expect(await statusOfMe(squatter)).toBe(401);
    await expect(
      anonymous.post('/auth/login', { email, password: PASSWORD }),
    ).rejects.toMatchObject({ status: 401 });
  });

  test('a proven account accepts with its own password, and then has both companies', async () => {
    const { email } = await (await foundCompany(server)).addUser();
    await (await foundCompany(server)).addEmployee({ email });
    await expect(accept(email, 'not the password')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    expect((await (await accept(email)).get('/me')).companies).toHaveLength(2);
  });

  test('correcting the address withdraws the link that went to the wrong one', async () => {
    const company = await foundCompany(server);
    const { id, email } = await company.addEmployee({ email: freshEmail() });
    await server.runJobs();
    const corrected = await company.admin.patch(`/employees/${id}`, { email: freshEmail() });
    await expect(accept(email)).rejects.toMatchObject({ code: 'invalid_code' });
    expect((await (await accept(corrected.email)).get('/me')).membership.employeeId).toBe(id);
  });

  test('a founder who adds themself as an employee stays an admin', async () => {
    const company = await foundCompany(server);
    const { id, email } = await company.addEmployee({ email: company.adminEmail });
    expect((await (await accept(email)).get('/me')).membership).toMatchObject({
      employeeId: id,
      role: 'admin',
    });
  });
});
